import type { FlightFigures } from "../records/flight";
import { SECOND_MS } from "../time";
import { isLeap } from "./fixFilter";
import { distanceM } from "./geo";
import { blurOf } from "./motion";
import { indexAt, median } from "./series";
import type { TrackPoint } from "./track";

const OUTLINE_POINTS = 48;
const STRIDE_MS = 4.5 * SECOND_MS;
/** Distance is measured in legs longer than GPS jitter. */
const SHORTEST_LEG_M = 20;
/** A climb by GPS counts when this many strides in a row keep it up. */
const GPS_CLIMB_STRIDES = 4;
/** A GPS altitude this far above its neighbours' median is a spike. */
const SPIKE = { heightM: 20, withinMs: 15 * SECOND_MS };

/** The points from take-off to landing, both included. A null marker is that end of the recording. */
export const trimPoints = <Point extends { t: number }>(
  points: readonly Point[],
  takeoffAt: number | null,
  landingAt: number | null,
): Point[] =>
  points.slice(
    indexAt(points, takeoffAt ?? -Infinity),
    indexAt(points, Math.floor(landingAt ?? Infinity) + 1),
  );

/** Points a stride apart, and the last. */
const thin = (points: readonly TrackPoint[]) => {
  let dueAt = -Infinity;
  return points.filter(({ t }, index) => {
    if (t < dueAt && index < points.length - 1) return false;
    dueAt = t + STRIDE_MS;
    return true;
  });
};

const distanceAlongM = (points: readonly TrackPoint[]) => {
  let totalM = 0;
  let from = points[0];
  const last = points.at(-1);
  for (const to of points) {
    const legM = distanceM(from ?? to, to);
    if (legM < SHORTEST_LEG_M * blurOf(to) && to !== last) continue;
    if (!isLeap(from ?? to, to)) totalM += legM;
    from = to;
  }
  return totalM;
};

const highestM = (points: readonly TrackPoint[]) => {
  const isSound = ({ t, altM }: TrackPoint) => {
    const neighbours = trimPoints(points, t - SPIKE.withinMs, t + SPIKE.withinMs);
    return altM - median(neighbours.map((point) => point.altM)) <= SPIKE.heightM;
  };
  return [...points].sort((a, b) => b.altM - a.altM).find(isSound)?.altM ?? null;
};

/** The vertical speeds that GPS shows where the barometer gave none. */
const gpsClimbsMs = (strides: readonly TrackPoint[]) => {
  const climbs: number[] = [];
  const row: number[] = [];
  strides.forEach((to, index) => {
    const from = strides[index - 1];
    if (!from || to.vSpeedMs !== null) return void (row.length = 0);
    row.push(((to.altM - from.altM) * SECOND_MS) / (to.t - from.t));
    if (row.length < GPS_CLIMB_STRIDES) return;
    climbs.push(Math.max(0, Math.min(...row)) + Math.min(0, Math.max(...row)));
    row.shift();
  });
  return climbs;
};

const outlineOf = (points: readonly TrackPoint[]): FlightFigures["outline"] => {
  const every = Math.ceil(points.length / OUTLINE_POINTS);
  return points
    .filter((_, index) => index % every === 0 || index === points.length - 1)
    .map(({ lat, lon, altM }) => [
      Number(lat.toFixed(5)),
      Number(lon.toFixed(5)),
      Math.floor(altM),
    ]);
};

export const flightFigures = (
  points: readonly TrackPoint[],
  takeoffAt: number | null,
  landingAt: number | null,
): FlightFigures => {
  const flown = trimPoints(points, takeoffAt, landingAt);
  const strides = thin(flown);
  const climbs = gpsClimbsMs(strides);
  for (const { vSpeedMs } of flown) if (vSpeedMs !== null) climbs.push(vSpeedMs);
  const fastest = (sign: number) =>
    climbs.length > 0 ? climbs.reduce((most, climb) => Math.max(most, sign * climb), 0) : null;
  return {
    distanceM: distanceAlongM(strides),
    maxAltM: highestM(flown),
    maxClimbMs: fastest(1),
    maxSinkMs: fastest(-1),
    outline: outlineOf(strides),
  };
};
