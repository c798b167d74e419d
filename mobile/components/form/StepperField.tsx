import { type FieldValues, useController } from "react-hook-form";
import { Stepper, type StepperRange } from "../ui/Stepper";
import type { FieldProps } from "./types";

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & StepperRange;

export const StepperField = <Values extends FieldValues, Output>({
  control,
  name,
  ...stepper
}: Props<Values, Output>) => {
  const { value, onChange } = useController({ control, name }).field;
  return <Stepper value={value} onChange={onChange} {...stepper} />;
};
