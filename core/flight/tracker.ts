import { MINUTE_MS, SECOND_MS } from "../time";
import { pressureAltitudeM } from "./atmosphere";
import { bearingDeg, distanceM } from "./geo";
import { climbMs, indexAt, since } from "./series";
import type { Fix, TrackPoint } from "./track";

export type Detection = { takeoffAt: number | null; landingAt: number | null; landings: number };
export type TrackerState = { offsetM: number | null; detector: Detection };
export type Tracker = { state: TrackerState; recent: TrackPoint[] };

export const MEMORY_MS = 10 * MINUTE_MS;

export const newTracker = (): Tracker => ({
  state: { offsetM: null, detector: { takeoffAt: null, landingAt: null, landings: 0 } },
  recent: [],
});

export const trackFix = (
  { state, recent }: Tracker,
  fix: Fix,
  pressureHpa: number | null,
): TrackPoint | null => {
  const last = recent.at(-1);
  if (fix.accuracyM > 50 || fix.altM === null) return null;
  if (last && fix.t - last.t < (last.speedMs > 5 ? 750 : 1750)) return null;
  const { t, lat, lon, accuracyM } = fix;
  let baroAltM = null;
  if (pressureHpa !== null) {
    state.offsetM ??= fix.altM - pressureAltitudeM(pressureHpa);
    baroAltM = pressureAltitudeM(pressureHpa) + state.offsetM;
  }
  const altM = baroAltM ?? fix.altM;
  const lately = since(recent, t - 5 * SECOND_MS);
  const from = lately[0] ?? last;
  const point: TrackPoint = {
    t,
    lat,
    lon,
    altM,
    gpsAltM: fix.altM,
    baroAltM,
    accuracyM,
    speedMs: fix.speedMs ?? (from ? (distanceM(from, fix) * SECOND_MS) / (t - from.t) : 0),
    headingDeg: fix.headingDeg ?? (from ? bearingDeg(from, fix) : 0),
    vSpeedMs: baroAltM === null ? null : climbMs([...lately, { t, altM }]),
  };
  recent.push(point);
  recent.splice(0, indexAt(recent, t - MEMORY_MS));

  const { detector } = state;
  const flying = detector.takeoffAt !== null && detector.landingAt === null;
  const seconds = flying ? 120 : 20;
  const window = since(recent, t - seconds * SECOND_MS);
  const first = window[0] ?? point;
  if (flying) {
    if (
      t - first.t > 110 * SECOND_MS &&
      window.every((each) => distanceM(each, point) < 20 && Math.abs(each.altM - altM) < 15)
    )
      state.detector = { ...detector, landingAt: first.t, landings: detector.landings + 1 };
  } else if (distanceM(first, point) > 40 || altM - first.altM > 12) {
    state.detector = { ...detector, takeoffAt: detector.takeoffAt ?? first.t, landingAt: null };
  }
  return point;
};

export const conclude = ({ state: { detector }, recent }: Tracker): Detection =>
  detector.takeoffAt === null || detector.landingAt !== null
    ? detector
    : { ...detector, landingAt: recent.at(-1)?.t ?? null, landings: detector.landings + 1 };
