import type { Flight } from "@crownline/core/records/flight";
import { useRecording } from "../../hooks/useRecording";
import { useWatched } from "../../hooks/useWatched";
import { useRuntime } from "../../providers/RuntimeProvider";
import { Notice } from "../ui/Notice";

type Props = { flight: Flight; isTracked: boolean };

export const ReviewNotices = ({ flight, isTracked }: Props) => {
  const isWatched = useRecording((recording) => recording?.flightId === flight.id);
  const owesLastPosition = useWatched(useRuntime().live.state, (live) => live.owesLastPosition);
  return (
    <>
      {owesLastPosition && (
        <Notice
          kind="warning"
          icon="signal-off"
          title="Your crew does not have your landing position yet"
          detail="Keep Crownline open. It is sent as soon as there is signal."
        />
      )}
      {isWatched && (
        <Notice
          icon="eye-outline"
          title="Watching for another take-off"
          detail="If you fly again before you save, this flight goes on."
        />
      )}
      {!isTracked && (
        <Notice
          kind="warning"
          title="No track was recorded"
          detail="GPS gave too few positions. Enter the times yourself, or discard the flight."
        />
      )}
      {isTracked && flight.takeoffAt === null && (
        <Notice
          kind="warning"
          title="No take-off was found"
          detail="This is the whole recording. Move the markers to the flight, or discard it."
        />
      )}
    </>
  );
};
