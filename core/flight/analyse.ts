import { type Detector, type Outcome, flightAtEnd } from "./detector";
import type { Fix, TrackPoint } from "./track";
import { newTracker, trackFix } from "./tracker";

type Reading = Fix & { pressureHpa: number | null };

/** Both times are null without a take-off. */
export type Analysed = Outcome & { points: TrackPoint[] };

export type Analysis = { detector: Detector; add(reading: Reading): void; result(): Analysed };

/** Reads a finished recording as the recorder would have. Readings come oldest first. */
export const startAnalysis = (): Analysis => {
  const tracker = newTracker();
  const { detector } = tracker.state;
  const points: TrackPoint[] = [];
  return {
    detector,
    add: (reading) => {
      const point = trackFix(tracker, reading, reading.pressureHpa);
      if (point) points.push(point);
    },
    result: () => ({ points, ...flightAtEnd(detector, tracker.recent) }),
  };
};

export const analyseRecording = (readings: readonly Reading[]): Analysed => {
  const analysis = startAnalysis();
  [...readings].sort((a, b) => a.t - b.t).forEach(analysis.add);
  return analysis.result();
};
