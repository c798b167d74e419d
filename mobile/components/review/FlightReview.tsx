import type { TrackPoint } from "@crownline/core/flight/track";
import { withReviewDefaults } from "@crownline/core/logbook/reviewDefaults";
import type { Flight } from "@crownline/core/records/flight";
import { useMemo } from "react";
import { useKeepDraft } from "../../hooks/flights/useKeepDraft";
import { useNamedPlaces } from "../../hooks/flights/useNamedPlaces";
import { useSaveFlight } from "../../hooks/flights/useSaveFlight";
import { useSettings } from "../../hooks/settings/useSettings";
import { RemoveFlightAction } from "../flight/RemoveFlightAction";
import { Loading } from "../ui/Loading";
import { Screen } from "../ui/Screen";
import { hasTrack } from "./flightFields";
import { FlightForm } from "./FlightForm";
import { ReviewNotices } from "./ReviewNotices";

type Props = { flight: Flight; points: readonly TrackPoint[] };

/** Once the flight is saved, or flies again, the gate around this leads on. */
export const FlightReview = ({ flight, points }: Props) => {
  const { autoTrim } = useSettings();
  const { data: places, isFetched } = useNamedPlaces();
  const saving = useSaveFlight(flight.id);
  const draft = useKeepDraft(flight.id);
  const suggested = useMemo(
    () => withReviewDefaults(flight, points, places ?? [], autoTrim),
    [flight, points, places, autoTrim],
  );

  // Not `isPending`: after a failure the form's own fields ask again, which would unmount it.
  if (!isFetched) {
    return (
      <Screen title="Review flight">
        <Loading />
      </Screen>
    );
  }
  return (
    <FlightForm
      title="Review flight"
      actions={(allowLeaving) => (
        <RemoveFlightAction flightId={flight.id} verb="Discard" beforeLeaving={allowLeaving} />
      )}
      notices={<ReviewNotices flight={flight} isTracked={hasTrack(points)} />}
      flight={suggested}
      points={points}
      saveLabel="Save to logbook"
      isSaving={saving.isPending}
      onSave={(change) => saving.mutate(change)}
      onDraft={draft.hasFailed ? undefined : draft.keep}
    />
  );
};
