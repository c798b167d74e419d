import { formatDuration, formatQuantity } from "@crownline/core/display/figures";
import type { ListedFlight } from "@crownline/core/logbook/listedFlight";
import { loggedMs } from "@crownline/core/logbook/totals";
import { dotted, flightTitle } from "@crownline/core/logbook/wording";
import { memo } from "react";
import { useUnits } from "../../hooks/settings/useUnits";
import { formatDay } from "../../utils/dates";
import { Words } from "../ui/Words";
import { FlightCard } from "./FlightCard";

type Props = { flight: ListedFlight; excerpt: string | null };

const SavedCard = ({ flight, excerpt }: Props) => {
  const { distance } = useUnits();
  return (
    <FlightCard
      flightId={flight.id}
      title={flightTitle(flight)}
      detail={dotted(formatDay(flight.takeoffAt), flight.balloonName)}
      excerpt={excerpt}
    >
      <Words kind="figure" tone="primary">
        {formatDuration(loggedMs(flight))}
      </Words>
      {flight.distanceM > 0 && (
        <Words kind="small" tone="muted">
          {formatQuantity(flight.distanceM, distance)}
        </Words>
      )}
    </FlightCard>
  );
};

export const SavedFlightCard = memo(SavedCard);
