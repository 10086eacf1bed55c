import { TextField, type TextFieldProps } from "./TextField";

export function NumberField(props: TextFieldProps) {
  return <TextField isNumeric placeholder="0" {...props} />;
}
