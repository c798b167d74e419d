import { formatValue } from "@crownline/core/display/figures";
import type { TrackPoint } from "@crownline/core/flight/track";
import type { Flight } from "@crownline/core/records/flight";
import { SECOND_MS } from "@crownline/core/time";
import { useUnits } from "../../hooks/settings/useUnits";
import { Card } from "../ui/Card";
import { Columns } from "../ui/Columns";
import { Figure } from "../ui/Figure";
import { AltitudeProfile } from "./AltitudeProfile";
import { BandScale } from "./BandScale";

type Props = { flight: Flight; track: readonly TrackPoint[] };

export const TrackCard = ({ flight, track }: Props) => {
  const { climb, speed } = useUnits();
  const trackedSeconds = ((track.at(-1)?.t ?? 0) - (track[0]?.t ?? 0)) / SECOND_MS;
  return (
    <Card>
      <AltitudeProfile track={track} height={96} />
      <BandScale track={track} />
      <Columns>
        <Figure
          label="Max climb"
          value={formatValue(flight.maxClimbMs, climb)}
          unit={climb.symbol}
          size={22}
        />
        <Figure
          label="Max sink"
          value={formatValue(flight.maxSinkMs, climb)}
          unit={climb.symbol}
          size={22}
        />
        <Figure
          label="Avg speed"
          value={formatValue(flight.distanceM / trackedSeconds, speed)}
          unit={speed.symbol}
          size={22}
        />
      </Columns>
    </Card>
  );
};
