import type { TrackPoint } from "@crownline/core/flight/track";
import type { Flight } from "@crownline/core/records/flight";
import { useBalloons } from "../../hooks/balloons/useBalloons";
import { SelectField } from "../form/SelectField";
import { StepperField } from "../form/StepperField";
import { TextField } from "../form/TextField";
import { Card } from "../ui/Card";
import { type FlightControl, FORMER_BALLOON } from "./flightFields";
import { PlaceField } from "./PlaceField";

type Props = { control: FlightControl; flight: Flight; points: readonly TrackPoint[] };

export const DetailsCard = ({ control, flight, points }: Props) => {
  const balloons = useBalloons().data ?? [];
  const former = flight.balloonId === null && (flight.balloonName || flight.balloonRegistration);
  const options = [
    ...balloons.map(({ id, name, registration }) => ({
      value: id,
      label: name,
      detail: registration,
    })),
    ...(former
      ? [{ value: FORMER_BALLOON, label: former, detail: "Not among your balloons" }]
      : []),
    { value: null, label: "No balloon" },
  ];
  return (
    <Card>
      <PlaceField control={control} name="site" label="Launch site" points={points} />
      <SelectField control={control} name="balloonId" label="Balloon" options={options} />
      <StepperField control={control} name="passengers" label="Passengers" min={0} max={40} />
      <TextField control={control} name="notes" label="Notes" multiline />
    </Card>
  );
};
