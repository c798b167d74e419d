import { MINUTE_MS, toIso } from "@crownline/core/time";
import { ActionButton } from "@crownline/mobile/components/ui/ActionButton";
import { Sheet } from "@crownline/mobile/components/ui/Sheet";
import type { DatePickerProps } from "@crownline/mobile/types/views";
import { useRef } from "react";

export const BrowserDatePicker = ({ mode, title, value, onPick, onCancel }: DatePickerProps) => {
  const input = useRef<HTMLInputElement>(null);
  const [date, time] = toIso(value - new Date(value).getTimezoneOffset() * MINUTE_MS)
    .slice(0, 16)
    .split("T");
  const parts = { date, time };
  const pick = () => {
    const picked = { ...parts, [mode]: input.current?.value || parts[mode] };
    onPick(new Date(`${picked.date}T${picked.time}`).getTime());
  };
  return (
    <Sheet title={title} onClose={onCancel} footer={<ActionButton label="OK" onPress={pick} />}>
      <input
        ref={input}
        className="date-input"
        type={mode}
        aria-label={`Pick a ${mode}`}
        defaultValue={parts[mode]}
      />
    </Sheet>
  );
};
