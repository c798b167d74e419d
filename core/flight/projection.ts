import { MINUTE_MS, SECOND_MS } from "../time";
import { GAP_MS } from "./colourRuns";
import { directionOf, type Offset, offsetBetween, travel } from "./geo";
import type { Position, TrackSample } from "./track";

/** Where the air carries a balloon to. Forecasts give the opposite: where it comes from. */
export type Drift = { towardsDeg: number; speedMs: number };

export type ProjectionMark = { minutes: number; position: Position };

/** Below this speed a direction is mostly GPS noise. */
export const CALM_MS = 0.4;

const DRIFT_WINDOW_MS = 15 * SECOND_MS;
const MARK_MINUTES = [5, 10, 15];

export const driftOver = (offset: Offset, seconds: number): Drift => ({
  towardsDeg: directionOf(offset),
  speedMs: Math.hypot(offset.eastM, offset.northM) / seconds,
});

/** Reads only the end of the track. Null until two samples follow the latest gap. */
export const currentDrift = (samples: readonly TrackSample[]): Drift | null => {
  const latest = samples.at(-1);
  if (!latest) return null;
  let from = latest;
  for (let index = samples.length - 2; latest.t - from.t < DRIFT_WINDOW_MS; index--) {
    const earlier = samples[index];
    if (!earlier || from.t - earlier.t > GAP_MS) break;
    from = earlier;
  }
  if (from.t === latest.t) return null;
  return driftOver(offsetBetween(from, latest), (latest.t - from.t) / SECOND_MS);
};

/** Where the balloon will be in 5, 10 and 15 minutes if the drift holds. None in a calm. */
export const projectionMarks = (from: Position, drift: Drift | null): ProjectionMark[] =>
  drift && drift.speedMs >= CALM_MS
    ? MARK_MINUTES.map((minutes) => ({
        minutes,
        position: travel(from, drift.towardsDeg, (drift.speedMs * minutes * MINUTE_MS) / SECOND_MS),
      }))
    : [];
