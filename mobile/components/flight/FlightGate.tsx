import type { TrackPoint } from "@crownline/core/flight/track";
import type { Flight } from "@crownline/core/records/flight";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useFliesAgain } from "../../hooks/flights/useFliesAgain";
import { useFlight } from "../../hooks/flights/useFlight";
import { useFlightPoints } from "../../hooks/flights/useFlightPoints";
import { ActionButton } from "../ui/ActionButton";
import { Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { StateCard } from "../ui/StateCard";

type Props = {
  title: string;
  /** A flight in another status is sent on to its own screen. */
  status?: "saved" | "review";
  /** Draws the whole screen. `points` is the untrimmed recording, and may be empty. */
  children: (flight: Flight, points: TrackPoint[]) => ReactNode;
};

/** Opens the flight that the route names. */
export const FlightGate = ({ title, status = "saved", children }: Props) => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const flight = useFlight(id);
  const points = useFlightPoints(id);
  const fliesAgain = useFliesAgain(id);

  if (fliesAgain) return <Redirect href="/map" />;
  if (flight.data && (flight.data.status === "saved") !== (status === "saved")) {
    return <Redirect href={status === "saved" ? `/flights/${id}/review` : `/flights/${id}`} />;
  }
  if (flight.data && points.data) return children(flight.data, points.data);
  return (
    <Screen title={title}>
      <Loaded<unknown> query={flight.data ? points : flight} what="this flight">
        {() => (
          <StateCard
            icon="book-remove-outline"
            title="This flight was deleted"
            hint="It is no longer on this phone. Your other flights are in the logbook."
          >
            <ActionButton
              label="Open logbook"
              icon="book-open-variant"
              onPress={() => router.dismissTo("/logbook")}
            />
          </StateCard>
        )}
      </Loaded>
    </Screen>
  );
};
