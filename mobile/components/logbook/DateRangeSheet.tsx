import type { DateRange } from "@crownline/core/logbook/search";
import { useForm } from "react-hook-form";
import { useRuntime } from "../../providers/RuntimeProvider";
import { DateField } from "../form/DateField";
import { ActionButton } from "../ui/ActionButton";
import { Columns } from "../ui/Columns";
import { Sheet } from "../ui/Sheet";

const YEARS_BACK = [0, 1, 2];

type Props = { range: DateRange; onChoose: (range: DateRange) => void; onClose: () => void };

export const DateRangeSheet = ({ range, onChoose, onClose }: Props) => {
  const { clock } = useRuntime();
  const { control, handleSubmit } = useForm({ defaultValues: range });
  const choose = ({ from, to }: DateRange) => {
    onChoose(from !== null && to !== null && from > to ? { from: to, to: from } : { from, to });
    onClose();
  };
  return (
    <Sheet
      title="Date range"
      onClose={onClose}
      footer={<ActionButton label="Show flights" onPress={handleSubmit(choose)} />}
    >
      <Columns>
        {YEARS_BACK.map((back) => new Date(clock.now()).getFullYear() - back).map((year) => (
          <ActionButton
            key={year}
            label={String(year)}
            look="tint"
            compact
            onPress={() =>
              choose({ from: new Date(year, 0, 1).getTime(), to: new Date(year, 11, 31).getTime() })
            }
          />
        ))}
      </Columns>
      <Columns>
        <DateField
          control={control}
          name="from"
          label="From"
          mode="date"
          placeholder="First flight"
        />
        <DateField control={control} name="to" label="To" mode="date" placeholder="Today" />
      </Columns>
    </Sheet>
  );
};
