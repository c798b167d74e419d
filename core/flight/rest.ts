// Whether a track has come to rest, and when it left or reached one.
import { SECOND_MS } from "../time";
import { GAP_MS } from "./colourRuns";
import { bearingDeg, distanceM, lonNear, signedDegrees } from "./geo";
import { blurOf, DRIFT_MS } from "./motion";
import { atOrBefore, indexAt, median } from "./series";
import type { TrackPoint, TrackSample } from "./track";

export const REST_MS = 120 * SECOND_MS;
const REST_PARTS = 4;
const SLOWEST_LOGGER_MS = 60 * SECOND_MS;
/** How far a phone at rest seems to wander. */
const WANDER_M = { across: 12, barometer: 4, gps: 10 };
/** How far from the basket a phone is carried after landing. */
const FIELD_M = 60;
/** The share of its path that a track makes good. */
const STRAIGHTNESS = { millingAbout: 0.5, drift: 0.85 };
/** The faintest movement that dates a take-off or a landing. */
const CREEP = { speedMs: DRIFT_MS, climbMs: 0.17, overMs: 30 * SECOND_MS };
/** A balloon holds its course. Somebody walking up to the basket does not. */
const SAME_COURSE_DEG = 60;
const WALKING_MS = 2;
/** A pause this soon after a climb is in the air. */
const LULL_MS = 90 * SECOND_MS;
/** The least stillness that shows a touchdown when the recording ends. */
const SHORTEST_HALT_MS = 8 * SECOND_MS;

const centreOf = (points: readonly TrackPoint[], near: TrackPoint): TrackSample => ({
  t: near.t,
  lat: median(points.map((point) => point.lat)),
  lon: median(points.map((point) => lonNear(point.lon, near.lon))),
  altM: median(points.map((point) => point.altM)),
});

const heightWanderM = (point: TrackPoint) =>
  point.baroAltM === null ? WANDER_M.gps * blurOf(point) : WANDER_M.barometer;

const creepBetween = (from: TrackPoint, to: TrackPoint) => {
  const seconds = (to.t - from.t) / SECOND_MS;
  const speedMs = distanceM(from, to) / seconds;
  const climbBlur = to.baroAltM === null ? blurOf(to) : 1;
  return {
    speedMs,
    drifts: speedMs > CREEP.speedMs * blurOf(to),
    climbs: Math.abs(to.altM - from.altM) / seconds > CREEP.climbMs * climbBlur,
  };
};

/** A gap is not stillness, but a logger that writes one point a minute has no gaps. */
const hasGap = (points: readonly TrackPoint[]) => {
  const pauses = points.slice(1).map((point, index) => point.t - (points[index] ?? point).t);
  return Math.max(...pauses) > GAP_MS + Math.min(median(pauses), SLOWEST_LOGGER_MS);
};

const staysInOnePlace = (points: readonly TrackPoint[], now: TrackPoint) => {
  const start = Math.min(indexAt(points, now.t - REST_MS + 1) - 1, points.length - REST_PARTS);
  const first = points[start];
  if (!first || distanceM(first, now) > FIELD_M) return false;
  const window = points.slice(start);
  if (hasGap(window)) return false;

  const size = window.length / REST_PARTS;
  const centres = Array.from({ length: REST_PARTS }, (_, part) =>
    centreOf(window.slice(part * size, (part + 1) * size), now),
  );
  const heights = centres.map((centre) => centre.altM);
  if (Math.max(...heights) - Math.min(...heights) > heightWanderM(now)) return false;

  const pathM = centres.reduce(
    (sum, centre, index) => sum + distanceM(centres[index - 1] ?? centre, centre),
    0,
  );
  const madeGoodM = distanceM(centres[0] ?? now, centres.at(-1) ?? now);
  const millsAbout = madeGoodM < STRAIGHTNESS.millingAbout * pathM && pathM < 2 * FIELD_M;
  const isStraight = madeGoodM > STRAIGHTNESS.drift * pathM;
  // A poor signal wanders further, but not in a straight line.
  return millsAbout || pathM < WANDER_M.across * (isStraight ? 1 : blurOf(now));
};

/** When the track first halted in the field where it now is. Null if it has not halted. */
export const haltedAt = (points: readonly TrackPoint[], now: TrackPoint): number | null => {
  const arrival = points.findLastIndex(
    (point) =>
      distanceM(point, now) > FIELD_M || Math.abs(point.altM - now.altM) > 2 * heightWanderM(point),
  );
  const halt = points.slice(arrival + 1).find((point) => {
    const later = points[indexAt(points, point.t + CREEP.overMs)] ?? now;
    if (later.t - point.t < SHORTEST_HALT_MS) return false;
    const { drifts, climbs } = creepBetween(point, later);
    return !drifts && !climbs;
  });
  return halt?.t ?? null;
};

/** When a rest began that has now lasted two minutes. Null if there is none. */
export const restingSince = (points: readonly TrackPoint[], now: TrackPoint): number | null => {
  const t = staysInOnePlace(points, now) ? haltedAt(points, now) : null;
  return t !== null && now.t - t >= REST_MS ? t : null;
};

/** When the movement that is under way began. */
export const movingSince = (points: readonly TrackPoint[], now: TrackPoint): number => {
  const start = points.findLast((point) => {
    const earlier = atOrBefore(points, point.t - CREEP.overMs) ?? points[0];
    const later = points[indexAt(points, point.t + CREEP.overMs)] ?? now;
    if (!earlier || earlier === point) return true;
    const beforeLull = atOrBefore(points, point.t - LULL_MS) ?? earlier;
    if (point === now || point.altM - beforeLull.altM > 2 * heightWanderM(point)) return false;
    const { speedMs, drifts, climbs } = creepBetween(earlier, point);
    const turnDeg = Math.abs(signedDegrees(bearingDeg(earlier, point) - bearingDeg(point, later)));
    return !(climbs || speedMs > WALKING_MS || (drifts && turnDeg < SAME_COURSE_DEG));
  });
  return (start ?? now).t;
};
