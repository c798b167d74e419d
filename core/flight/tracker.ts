import { MINUTE_MS, SECOND_MS } from "../time";
import { type Altimeter, type Altitude, newAltimeter, readAltimeter } from "./altimeter";
import { detect, type Detector, newDetector } from "./detector";
import { admitFix, fitsBetween, type FixFilter } from "./fixFilter";
import { bearingDeg, distanceM } from "./geo";
import { atOrBefore, indexAt } from "./series";
import type { Fix, TrackPoint } from "./track";

/** All the track that is ever looked at again, so a fix costs the same however long the flight. */
export const MEMORY_MS = 15 * MINUTE_MS;
const DETECT_EVERY_MS = 4 * SECOND_MS;
const COURSE_OVER_MS = 4 * SECOND_MS;

/** Small, and plain JSON. With the last `MEMORY_MS` of points it rebuilds a tracker. */
export type TrackerState = { filter: FixFilter; altimeter: Altimeter; detector: Detector };

export type Tracker = { state: TrackerState; recent: TrackPoint[] };

export const newTracker = (): Tracker => ({
  state: { filter: { leaptAt: null }, altimeter: newAltimeter(), detector: newDetector() },
  recent: [],
});

const known = (value: number | null) =>
  value !== null && value >= 0 && value < Infinity ? value : null;

const toPoint = (recent: readonly TrackPoint[], fix: Fix, altitude: Altitude): TrackPoint => {
  const t = Math.round(fix.t);
  const from = atOrBefore(recent, t - COURSE_OVER_MS) ?? recent[0];
  return {
    t,
    lat: fix.lat,
    lon: fix.lon,
    altM: altitude.altM,
    gpsAltM: altitude.gpsAltM,
    baroAltM: altitude.baroAltM,
    accuracyM: fix.accuracyM,
    speedMs: known(fix.speedMs) ?? (from ? (distanceM(from, fix) * SECOND_MS) / (t - from.t) : 0),
    headingDeg: known(fix.headingDeg) ?? (from ? bearingDeg(from, fix) : 0),
    vSpeedMs: altitude.vSpeedMs,
  };
};

/** Filter, altitude, then take-off and landing. Returns the point to log, if the fix makes one. */
export const trackFix = (
  { state, recent }: Tracker,
  fix: Fix,
  pressureHpa: number | null,
): TrackPoint | null => {
  const last = recent.at(-1);
  if (!admitFix(state.filter, fix, last)) return null;
  const altitude = readAltimeter(state.altimeter, fix, pressureHpa, last);
  if (!altitude) return null;

  const point = toPoint(recent, fix, altitude);
  recent.push(point);
  if (last && Math.floor(point.t / DETECT_EVERY_MS) > Math.floor(last.t / DETECT_EVERY_MS)) {
    recent.splice(0, indexAt(recent, last.t - MEMORY_MS));
    detect(state.detector, recent, point);
  }
  return point;
};

/** Returns the point to log for a fix that later ones overtook, if the track has a hole there. */
export const backfillFix = ({ recent }: Tracker, fix: Fix): TrackPoint | null => {
  const index = indexAt(recent, fix.t);
  const [before, after] = [recent[index - 1], recent[index]];
  if (
    !before ||
    !after ||
    fix.altM === null ||
    !Number.isFinite(fix.altM) ||
    !fitsBetween(before, fix, after)
  )
    return null;
  const altM = fix.altM + before.altM - before.gpsAltM;
  const point = toPoint(recent, fix, { altM, gpsAltM: fix.altM, baroAltM: null, vSpeedMs: null });
  recent.splice(index, 0, point);
  return point;
};
