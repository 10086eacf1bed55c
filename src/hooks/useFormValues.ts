import { useState } from "react";

import { hasEffectiveChanges } from "@/lib/collections";

export type FormValues<Values> = {
  values: Values;
  changeValues: (changes: Partial<Values>) => void;
};

/** Holds the values of a form that lives only as long as its screen. */
export function useFormValues<Values extends object>(
  createInitialValues: () => Values,
): FormValues<Values> & { hasChanges: boolean } {
  const [initialValues] = useState(createInitialValues);
  const [values, setValues] = useState(initialValues);
  return {
    values,
    changeValues: (changes) => setValues((currentValues) => ({ ...currentValues, ...changes })),
    hasChanges: hasEffectiveChanges(initialValues, values),
  };
}
