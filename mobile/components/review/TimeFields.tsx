import { DateField } from "../form/DateField";
import { Columns } from "../ui/Columns";
import type { FlightControl } from "./flightFields";

type Props = { control: FlightControl };

export const TimeFields = ({ control }: Props) => (
  <Columns>
    <DateField control={control} name="takeoffAt" label="Take-off time" mode="time" />
    <DateField control={control} name="landingAt" label="Landing time" mode="time" />
  </Columns>
);
