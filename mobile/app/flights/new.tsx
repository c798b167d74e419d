import { blankFlight } from "@crownline/core/records/flight";
import { HOUR_MS } from "@crownline/core/time";
import { router } from "expo-router";
import { useState } from "react";
import { FlightForm } from "../../components/review/FlightForm";
import { useAddFlight } from "../../hooks/useAddFlight";
import { useRuntime } from "../../providers/RuntimeProvider";

const NewFlight = () => {
  const { clock, newId } = useRuntime();
  const adding = useAddFlight();
  const [flight] = useState(() => {
    const landingAt = new Date(clock.now()).setMinutes(0, 0, 0);
    const takeoffAt = landingAt - HOUR_MS;
    return { ...blankFlight(newId(), "saved", takeoffAt), takeoffAt, landingAt };
  });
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
