import type { ReactNode } from "react";

import { useFieldErrorText } from "@/hooks/useFieldErrorText";
import type { FieldBinding } from "@/hooks/useFormController";

import { FieldFrame, type FieldCaption } from "./FieldFrame";
import { InputBox, type InputBoxProps } from "./InputBox";

export type TextFieldProps = FieldBinding &
  Omit<InputBoxProps, "isInvalid"> & { labelAction?: ReactNode; caption?: FieldCaption };

export function TextField({ labelAction, caption, error, ...inputProps }: TextFieldProps) {
  const errorText = useFieldErrorText(inputProps.label, error);
  return (
    <FieldFrame
      label={inputProps.label}
      labelAction={labelAction}
      caption={errorText ? { text: errorText, color: "danger" } : caption}
    >
      <InputBox
        {...inputProps}
        isInvalid={errorText !== null}
        accessibilityHint={errorText ?? undefined}
      />
    </FieldFrame>
  );
}
