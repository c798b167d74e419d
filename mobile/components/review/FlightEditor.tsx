import type { TrackPoint } from "@crownline/core/flight/track";
import { startingTimes } from "@crownline/core/logbook/times";
import type { Flight } from "@crownline/core/records/flight";
import { useSaveFlight } from "../../hooks/flights/useSaveFlight";
import { goBack } from "../../utils/navigation";
import { FlightForm } from "./FlightForm";

type Props = { flight: Flight; points: readonly TrackPoint[] };

export const FlightEditor = ({ flight, points }: Props) => {
  const saving = useSaveFlight(flight.id);
  return (
    <FlightForm
      title="Edit flight"
      flight={{ ...flight, ...startingTimes(flight, points, true) }}
      points={points}
      saveLabel="Save changes"
      isSaving={saving.isPending}
      onSave={(change, allowLeaving) =>
        saving.mutate(change, {
          onSuccess: () => {
            allowLeaving();
            goBack();
          },
        })
      }
    />
  );
};
