import { formatDuration, formatValue, NO_FIGURE } from "@crownline/core/display/figures";
import type { Flight } from "@crownline/core/records/flight";
import { useUnits } from "../../hooks/settings/useUnits";
import { Columns } from "../ui/Columns";
import { Figure } from "../ui/Figure";

type Props = { flight: Pick<Flight, "takeoffAt" | "landingAt" | "distanceM" | "maxAltM"> };

export const FlightHeadline = ({ flight: { takeoffAt, landingAt, distanceM, maxAltM } }: Props) => {
  const { distance, altitude } = useUnits();
  const duration =
    takeoffAt === null || landingAt === null ? NO_FIGURE : formatDuration(landingAt - takeoffAt);
  return (
    <Columns>
      <Figure label="Duration" value={duration} unit="h" />
      <Figure
        label="Distance"
        value={formatValue(distanceM || null, distance)}
        unit={distance.symbol}
      />
      <Figure label="Highest" value={formatValue(maxAltM, altitude)} unit={altitude.symbol} />
    </Columns>
  );
};
