import type { Control, FieldPath, FieldValues } from "react-hook-form";

/** `Output` is what the form's resolver makes of its `Values`. */
export type FieldProps<Values extends FieldValues, Output = Values> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
};
