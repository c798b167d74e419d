import { type FieldValues, useController } from "react-hook-form";
import { type InputOptions, OutlinedInput } from "./OutlinedInput";
import type { FieldProps } from "./types";

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & InputOptions;

export const TextField = <Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Props<Values, Output>) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <OutlinedInput
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...input}
    />
  );
};
