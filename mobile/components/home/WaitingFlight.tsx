import { dotted } from "@crownline/core/logbook/wording";
import { router } from "expo-router";
import { useUnreviewedFlights } from "../../hooks/flights/useUnreviewedFlights";
import { formatDay, formatTime } from "../../utils/dates";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";

/** The newest one. The Logbook lists them all. */
export const WaitingFlight = () => {
  const flight = useUnreviewedFlights().data?.[0];
  if (!flight) return null;
  return (
    <Card>
      <ListRow
        icon="clipboard-edit-outline"
        title="Review your flight"
        detail={dotted(formatDay(flight.startedAt), formatTime(flight.startedAt), "Not saved yet")}
        onPress={() => router.navigate(`/flights/${flight.id}/review`)}
      />
    </Card>
  );
};
