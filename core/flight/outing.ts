// One recording from Start to its end: the countdown, the automatic stop and the watch after it.
import { HOUR_MS, MINUTE_MS } from "../time";
import { COUNTDOWN_MS, flightSoFar, isDrivingHome } from "./detector";
import { newTracker, type Tracker } from "./tracker";

/** After a drive alone, the pilot may be waiting for the weather at the launch field. */
const WATCH_MS = { afterFlight: 90 * MINUTE_MS, afterDrive: 4 * HOUR_MS };
const ABANDONED_AFTER_MS = 3 * HOUR_MS;

export type Outing = {
  flightId: string;
  startedAt: number;
  tracker: Tracker;
  /** When the countdown ends, while one runs. */
  stopsAt: number | null;
  /** The landing that gets no countdown, since the pilot wants to go on. */
  keptLandingAt: number | null;
  /** Set while the flight is in Review. Unless it has `ended`, it is watched and may resume. */
  stoppedAt: number | null;
  ended: boolean;
  /** What brings the receiver's times to the phone's clock. */
  dateShiftMs: number;
};

export const newOuting = (flightId: string, startedAt: number): Outing => ({
  flightId,
  startedAt,
  tracker: newTracker(),
  stopsAt: null,
  keptLandingAt: null,
  stoppedAt: null,
  ended: false,
  dateShiftMs: 0,
});

export const lastActiveAt = ({ tracker, startedAt }: Outing): number =>
  tracker.recent.at(-1)?.t ?? startedAt;

export const keepGoing = (outing: Outing): void => {
  outing.stopsAt = null;
  outing.keptLandingAt = flightSoFar(outing.tracker.state.detector).landingAt;
};

/** Acts on what the detector has found, and on the deadlines that have passed by `t`. */
export const advance = (outing: Outing, t: number, autoLanding: boolean): void => {
  if (outing.ended) return;
  const { detector } = outing.tracker.state;
  const { landingAt } = flightSoFar(detector);
  if (landingAt === null) {
    outing.stopsAt = null;
    outing.stoppedAt = null;
  } else if (!autoLanding) {
    keepGoing(outing);
  } else if (outing.stoppedAt === null && landingAt !== outing.keptLandingAt) {
    outing.stopsAt ??= t + COUNTDOWN_MS;
    if (t >= outing.stopsAt) {
      outing.stoppedAt = outing.stopsAt;
      outing.stopsAt = null;
    }
  }

  if (outing.stoppedAt !== null) {
    const watchMs = detector.best?.kind === "drive" ? WATCH_MS.afterDrive : WATCH_MS.afterFlight;
    outing.ended = isDrivingHome(detector) || t >= outing.stoppedAt + watchMs;
  } else if (t >= lastActiveAt(outing) + ABANDONED_AFTER_MS) {
    outing.stoppedAt = lastActiveAt(outing);
    outing.ended = true;
  }
};
