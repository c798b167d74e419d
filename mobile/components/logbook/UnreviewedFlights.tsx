import { dotted, flightTitle } from "@crownline/core/logbook/wording";
import { useUnreviewedFlights } from "../../hooks/flights/useUnreviewedFlights";
import { formatShortDate, formatTime } from "../../utils/dates";
import { Words } from "../ui/Words";
import { FlightCard } from "./FlightCard";
import { ListHeading } from "./ListHeading";

export const UnreviewedFlights = () => {
  const flights = useUnreviewedFlights().data;
  if (!flights?.length) return null;
  return (
    <>
      <ListHeading>Waiting for review</ListHeading>
      {flights.map((flight) => (
        <FlightCard
          key={flight.id}
          flightId={flight.id}
          title={flightTitle(flight)}
          detail={dotted(formatShortDate(flight.startedAt), formatTime(flight.startedAt))}
        >
          <Words kind="strong" tone="primary">
            Review
          </Words>
        </FlightCard>
      ))}
    </>
  );
};
