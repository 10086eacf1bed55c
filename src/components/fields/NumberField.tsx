import { NUMBER_INPUT_PROPS } from "./InputBox";
import { TextField, type TextFieldProps } from "./TextField";

export function NumberField(props: TextFieldProps) {
  return <TextField {...NUMBER_INPUT_PROPS} placeholder="0" {...props} />;
}
