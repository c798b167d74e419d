import type { Unit } from "@crownline/core/display/units";
import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Platform } from "react-native";
import { readTypedNumber } from "../../utils/typedNumbers";
import { OutlinedInput } from "./OutlinedInput";
import type { FieldProps } from "./types";

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  unit: Unit;
  hint?: string | undefined;
  /** Offers a keypad with a minus sign. */
  signed?: boolean;
};

const SIGNED_KEYPAD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

// Never three decimals, which would be read back as thousands.
const toText = (stored: number | null, { fromStored, decimals }: Unit) => {
  if (stored === null || Number.isNaN(stored)) return "";
  const shown = fromStored(stored);
  return String(
    Number(shown.toFixed(Math.abs(shown) >= 2000 ? decimals : Math.min(2, decimals + 1))),
  );
};

/**
 * Shows and takes `unit`, while the form holds the stored (metric) number: null when empty, NaN
 * when it is no number. A value that is not retyped therefore never changes with the units.
 */
export const NumberField = <Values extends FieldValues, Output>({
  control,
  name,
  unit,
  signed,
  ...input
}: Props<Values, Output>) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const stored: number | null = value ?? null;
  const [typed, setTyped] = useState<{ text: string; stored: number | null; unit: Unit }>();

  const type = (text: string) => {
    const shown = readTypedNumber(text);
    const next = shown === null ? null : unit.toStored(shown);
    setTyped({ text, stored: next, unit });
    onChange(next);
  };

  return (
    <OutlinedInput
      ref={ref}
      value={
        typed?.unit === unit && Object.is(typed.stored, stored) ? typed.text : toText(stored, unit)
      }
      onChangeText={type}
      onBlur={onBlur}
      keyboardType={signed ? SIGNED_KEYPAD : "decimal-pad"}
      unit={unit.symbol}
      error={fieldState.error?.message}
      {...input}
    />
  );
};
