import { useEffect, useMemo, useState, type RefCallback } from "react";

import { listErrorFields, omitRequiredErrors, type FieldErrors } from "@/domain/forms/fieldReader";
import type { FieldError } from "@/domain/limits";
import { memoizeByKey } from "@/lib/collections";

import type { FormValues } from "./useFormValues";

type FocusableInput = { focus(): void };

export type InputBinding = { error?: FieldError; ref?: RefCallback<FocusableInput> };

export type FieldBinding = InputBinding & { value: string; onChangeText: (text: string) => void };

type TextKey<Values> = {
  [Key in keyof Values]: Values[Key] extends string ? Key : never;
}[keyof Values];

export type FormController<Values, Field extends string> = FormValues<Values> & {
  /** The errors to display. A missing value is included only after a save attempt. */
  errors: FieldErrors<Field>;
  /** The first field whose text is invalid. It disables Save; a missing value does not. */
  invalidField: Field | undefined;
  /** Returns whether field has a valid value, whether or not its error is displayed yet. */
  isFieldValid: (field: Field) => boolean;
  /** Returns the props of an input whose text is values[field]. */
  bindField: (field: Field & TextKey<Values>) => FieldBinding;
  /** Returns the props of an input whose text the caller supplies. */
  bindInput: (field: Field) => InputBinding;
  /** Returns whether all fields are valid. If not, reveals all errors and focuses the first. */
  validateFields: () => boolean;
};

export function useFormController<Values, Field extends string>(
  { values, changeValues }: FormValues<Values>,
  allErrors: FieldErrors<Field>,
): FormController<Values, Field> {
  const [inputs] = useState(() => new Map<Field, FocusableInput | null>());
  const [failedAttempt, setFailedAttempt] = useState<{ field: Field } | null>(null);
  const invalidTextErrors = omitRequiredErrors(allErrors);
  const errors = failedAttempt ? allErrors : invalidTextErrors;

  // Stable callbacks let a memoized section skip the render after a keystroke in another one.
  const getCallbacks = useMemo(
    () =>
      memoizeByKey((field: Field) => ({
        ref: (input: FocusableInput | null) => void inputs.set(field, input),
        onChangeText: (text: string) => changeValues({ [field]: text } as Partial<Values>),
      })),
    [inputs, changeValues],
  );

  // Focusing waits for the render, because a failed attempt can reveal a hidden field.
  useEffect(() => {
    if (failedAttempt) inputs.get(failedAttempt.field)?.focus();
  }, [inputs, failedAttempt]);

  return {
    values,
    changeValues,
    errors,
    invalidField: listErrorFields(invalidTextErrors)[0],
    isFieldValid: (field) => allErrors[field] === undefined,
    bindInput: (field) => ({ ref: getCallbacks(field).ref, error: errors[field] }),
    bindField: (field) => ({
      ...getCallbacks(field),
      error: errors[field],
      value: values[field] as string,
    }),
    validateFields: () => {
      const [field] = listErrorFields(allErrors);
      if (field) setFailedAttempt({ field });
      return !field;
    },
  };
}
