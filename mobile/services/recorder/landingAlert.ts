import type { Watchable } from "../../types/system";
import type { Foundation } from "../foundation";
import { createQueue } from "../queue";
import type { Recording } from "./types";

const ALERT = {
  title: "Landing detected",
  body: "Recording stops in 60 s. Open Crownline to keep recording.",
};

const isCountingDown = (recording: Recording | null) => (recording?.stopsAt ?? null) !== null;

/** The countdown's banner is no use to a pilot whose screen is off. */
export const alertOnLanding = (
  { alerts, crashReports }: Pick<Foundation, "alerts" | "crashReports">,
  recording: Watchable<Recording | null>,
): void => {
  const enqueue = createQueue();
  recording.subscribe((next, previous) => {
    if (isCountingDown(next) === isCountingDown(previous)) return;
    enqueue(() => (isCountingDown(next) ? alerts.raise(ALERT) : alerts.clear())).catch(
      (error: unknown) => crashReports.report(error, "recorder"),
    );
  });
};
