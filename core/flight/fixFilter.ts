import { SECOND_MS } from "../time";
import { distanceM } from "./geo";
import type { Fix, Position, TrackPoint } from "./track";

const WORST_ACCURACY_M = 50;
const FAST_MS = 5;
const INTERVAL_MS = { slow: 2 * SECOND_MS, fast: SECOND_MS };
/** Receivers report about once a second, not exactly. */
const INTERVAL_SLACK_MS = 300;
const TOP_SPEED_MS = 100;
/** A leap that lasts this long was right, and the point before it wrong. */
const LEAP_BELIEVED_AFTER_MS = 15 * SECOND_MS;

export type FixFilter = { leaptAt: number | null };

type Place = Position & { t: number };

export const isLeap = (from: Place, to: Place): boolean =>
  distanceM(from, to) > (TOP_SPEED_MS * (to.t - from.t)) / SECOND_MS;

/** Receivers with no position report 0°, 0°. */
const isOnEarth = ({ lat, lon }: Position) =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);

const isUsable = (fix: Fix) =>
  Number.isFinite(fix.t) &&
  isOnEarth(fix) &&
  fix.accuracyM >= 0 &&
  fix.accuracyM <= WORST_ACCURACY_M;

const isDue = (from: Fix, to: Fix) => {
  const isFast = (to.speedMs ?? from.speedMs ?? 0) > FAST_MS;
  return to.t - from.t >= (isFast ? INTERVAL_MS.fast : INTERVAL_MS.slow) - INTERVAL_SLACK_MS;
};

/** Whether a fix that came out of order has a place between two points. */
export const fitsBetween = (before: TrackPoint, fix: Fix, after: TrackPoint): boolean =>
  isUsable(fix) && isDue(before, fix) && isDue(fix, after) && !isLeap(before, fix);

/** Whether to log a fix after the point `last`. */
export const admitFix = (filter: FixFilter, fix: Fix, last: TrackPoint | undefined): boolean => {
  if (!isUsable(fix)) return false;
  if (!last) return true;
  if (!isDue(last, fix)) return false;
  if (isLeap(last, fix)) {
    filter.leaptAt ??= fix.t;
    if (fix.t - filter.leaptAt < LEAP_BELIEVED_AFTER_MS) return false;
  }
  filter.leaptAt = null;
  return true;
};
