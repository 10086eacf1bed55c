import { useCallback, useState } from "react";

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
  const changeValues = useCallback(
    (changes: Partial<Values>) => setValues((currentValues) => ({ ...currentValues, ...changes })),
    [],
  );
  return {
    values,
    changeValues,
    hasChanges: hasEffectiveChanges(initialValues, values),
  };
}
