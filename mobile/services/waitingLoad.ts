import { DAY_MS } from "@crownline/core/time";
import type { Foundation } from "./foundation";
import type { Recorder } from "./recorder/types";
import { claimWaitingLoad } from "./storage/loads";

type Parts = Pick<Foundation, "database" | "crashReports"> & { recorder: Recorder };

/** A load is worked out before its flight exists, so it waits a day for the next recording. */
export const passLoadToNextFlight = ({ recorder, database, crashReports }: Parts): void => {
  recorder.recording.subscribe((recording, earlier) => {
    if (!recording || recording.flightId === earlier?.flightId) return;
    claimWaitingLoad(database, recording.flightId, recording.startedAt - DAY_MS).catch(
      (error: unknown) => crashReports.report(error, "storage"),
    );
  });
};
