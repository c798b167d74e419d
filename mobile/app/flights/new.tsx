import { blankFlight } from "@crownline/core/records/flight";
import { HOUR_MS } from "@crownline/core/time";
import { router } from "expo-router";
import { useState } from "react";
import { balloonChange } from "../../components/review/flightFields";
import { FlightForm } from "../../components/review/FlightForm";
import { useAddFlight } from "../../hooks/flights/useAddFlight";
import { useBalloons } from "../../hooks/balloons/useBalloons";
import { useLatestFlight } from "../../hooks/flights/useLatestFlight";
import { useRuntime } from "../../providers/RuntimeProvider";

const NewFlight = () => {
  const { clock, newId } = useRuntime();
  const adding = useAddFlight();
  const balloons = useBalloons();
  const lastFlight = useLatestFlight("saved");
  const [blank] = useState(() => {
    const landingAt = new Date(clock.now()).setMinutes(0, 0, 0);
    const takeoffAt = landingAt - HOUR_MS;
    return { ...blankFlight(newId(), "saved", takeoffAt), takeoffAt, landingAt };
  });
  if (!balloons.isFetched || lastFlight.isPending) return null;
  const usualId = balloons.data?.length === 1 ? balloons.data[0]?.id : lastFlight.data?.balloonId;
  const flight = { ...blank, ...balloonChange(usualId ?? null, blank, balloons.data) };
  return (
    <FlightForm
      title="Add flight"
      flight={flight}
      points={[]}
      saveLabel="Save to logbook"
      isSaving={adding.isPending}
      onSave={(change, allowLeaving) =>
        adding.mutate(
          { ...flight, ...change, startedAt: change.takeoffAt, stoppedAt: change.landingAt },
          {
            onSuccess: () => {
              allowLeaving();
              router.replace(`/flights/${flight.id}`);
            },
          },
        )
      }
    />
  );
};

export default NewFlight;
