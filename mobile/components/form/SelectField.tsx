import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { RadioRow } from "../ui/RadioRow";
import type { Option } from "../ui/Segments";
import { Sheet } from "../ui/Sheet";
import { PickerButton } from "./PickerButton";
import type { FieldProps } from "./types";

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  options: readonly Option<string | null>[];
  /** Shown while the value is none of the options. */
  placeholder?: string;
};

export const SelectField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  placeholder = "Choose",
}: Props<Values, Output>) => {
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const show = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const choose = (chosen: string | null) => {
    onChange(chosen);
    onBlur();
    setOpen(false);
  };
  return (
    <>
      <PickerButton
        label={label}
        value={options.find((option) => option.value === value)?.label ?? placeholder}
        icon="chevron-down"
        error={fieldState.error?.message}
        onPress={show}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <RadioRow
                key={String(option.value)}
                title={option.label}
                detail={option.detail}
                chosen={option.value === value}
                onPress={() => choose(option.value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
};
