import { type FieldValues, useController } from "react-hook-form";
import type { RowText } from "../ui/ListRow";
import { SwitchRow } from "../ui/SwitchRow";
import type { FieldProps } from "./types";

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<RowText, "title">;

export const SwitchField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...row
}: Props<Values, Output>) => {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow title={label} value={value} onChange={onChange} {...row} />;
};
