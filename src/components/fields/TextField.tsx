import type { ReactNode } from "react";

import { useFieldErrorText } from "@/hooks/useFieldErrorText";
import type { FieldBinding } from "@/hooks/useFormController";

import { FieldFrame, type FieldCaption } from "./FieldFrame";
import { InputBox, type InputBoxProps } from "./InputBox";
import { NumberInputBox } from "./NumberInputBox";

export type TextFieldProps = FieldBinding &
  Omit<InputBoxProps, "isInvalid"> & {
    labelAction?: ReactNode;
    caption?: FieldCaption;
    isNumeric?: boolean;
  };

export function TextField({
  labelAction,
  caption,
  error,
  isNumeric,
  ...inputProps
}: TextFieldProps) {
  const errorText = useFieldErrorText(inputProps.label, error);
  const Input = isNumeric ? NumberInputBox : InputBox;
  return (
    <FieldFrame
      label={inputProps.label}
      labelAction={labelAction}
      caption={errorText ? { text: errorText, color: "danger" } : caption}
    >
      <Input
        {...inputProps}
        isInvalid={errorText !== null}
        accessibilityHint={errorText ?? undefined}
      />
    </FieldFrame>
  );
}
