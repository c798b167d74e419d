import { type Outcome, flightAtEnd } from "./detector";
import type { Fix, TrackPoint } from "./track";
import { newTracker, trackFix } from "./tracker";

/** Reads a finished recording as the recorder would have. Both times are null without a take-off. */
export const analyseRecording = (
  readings: readonly (Fix & { pressureHpa: number | null })[],
): Outcome & { points: TrackPoint[] } => {
  const tracker = newTracker();
  const points: TrackPoint[] = [];
  for (const reading of [...readings].sort((a, b) => a.t - b.t)) {
    const point = trackFix(tracker, reading, reading.pressureHpa);
    if (point) points.push(point);
  }
  return { points, ...flightAtEnd(tracker.state.detector, tracker.recent) };
};
