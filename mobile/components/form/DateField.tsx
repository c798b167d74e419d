import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useNativeViews } from "../../providers/NativeViewsProvider";
import { useRuntime } from "../../providers/RuntimeProvider";
import { formatShortDate, formatTime } from "../../utils/dates";
import { PickerButton } from "./PickerButton";
import type { FieldProps } from "./types";

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  mode: "date" | "time";
  /** Shown while the value is null. */
  placeholder?: string;
};

export const DateField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  mode,
  placeholder = "Choose",
}: Props<Values, Output>) => {
  const { DatePicker } = useNativeViews();
  const { clock } = useRuntime();
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const t: number | null = value ?? null;
  const [openAt, setOpenAt] = useState<number | null>(null);
  const pick = (picked: number) => {
    setOpenAt(null);
    onChange(picked);
    onBlur();
  };
  return (
    <>
      <PickerButton
        label={label}
        value={t === null ? placeholder : (mode === "date" ? formatShortDate : formatTime)(t)}
        icon={mode === "date" ? "calendar-blank-outline" : "clock-outline"}
        error={fieldState.error?.message}
        onPress={() => setOpenAt(t ?? clock.now())}
      />
      {openAt !== null && (
        <DatePicker
          mode={mode}
          title={label}
          value={openAt}
          onPick={pick}
          onCancel={() => setOpenAt(null)}
        />
      )}
    </>
  );
};
