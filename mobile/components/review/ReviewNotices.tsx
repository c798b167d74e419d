import type { Flight } from "@crownline/core/records/flight";
import { useRecording } from "../../hooks/recording/useRecording";
import { UnsentLandingNotice } from "../flight/UnsentLandingNotice";
import { Notice } from "../ui/Notice";

type Props = { flight: Flight; isTracked: boolean };

export const ReviewNotices = ({ flight, isTracked }: Props) => {
  const isWatched = useRecording((recording) => recording?.flightId === flight.id);
  return (
    <>
      <UnsentLandingNotice />
      {isWatched && (
        <Notice
          icon="eye-outline"
          title="Watching for another take-off"
          detail="Until you save, this flight can go on."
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
