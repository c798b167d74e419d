import type { Position } from "./track";

/** West, south, east, north. East exceeds 180 when the box crosses the date line. */
export type Bounds = [west: number, south: number, east: number, north: number];

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** An angle as -180 to 180. */
export const signedDegrees = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);

/** An angle as 0 to 360. */
export const compassDegrees = (degrees: number): number => ((degrees % 360) + 360) % 360;

export const distanceM = (from: Position, to: Position): number => {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const haversine =
    north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

export type Offset = { eastM: number; northM: number };

/** Flat-earth, which is ample over the length of a balloon flight. */
export const offsetBetween = (from: Position, to: Position): Offset => ({
  eastM:
    signedDegrees(to.lon - from.lon) *
    METRES_PER_DEGREE *
    Math.cos(((from.lat + to.lat) / 2) * RADIANS),
  northM: (to.lat - from.lat) * METRES_PER_DEGREE,
});

export const moveBy = (from: Position, { eastM, northM }: Offset): Position => {
  const lat = from.lat + northM / METRES_PER_DEGREE;
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(((from.lat + lat) / 2) * RADIANS);
  return { lat, lon: signedDegrees(from.lon + eastM / metresPerDegreeEast) };
};

export const directionOf = ({ eastM, northM }: Offset): number =>
  compassDegrees(Math.atan2(eastM, northM) / RADIANS);

export const bearingDeg = (from: Position, to: Position): number =>
  directionOf(offsetBetween(from, to));

export const travel = (from: Position, towardsDeg: number, metres: number): Position =>
  moveBy(from, {
    eastM: metres * Math.sin(towardsDeg * RADIANS),
    northM: metres * Math.cos(towardsDeg * RADIANS),
  });

/** The same meridian, written as close as possible to `nearLon`, so lines cross the date line. */
export const lonNear = (lon: number, nearLon: number): number =>
  lon - 360 * Math.round((lon - nearLon) / 360);

/** The box round a track, or null for an empty one. */
export const boundsOf = (positions: readonly Position[]): Bounds | null => {
  const first = positions[0];
  if (!first) return null;
  let [west, south, east, north] = [first.lon, first.lat, first.lon, first.lat];
  for (const position of positions) {
    const lon = lonNear(position.lon, first.lon);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, position.lat);
    north = Math.max(north, position.lat);
  }
  return west < -180 ? [west + 360, south, east + 360, north] : [west, south, east, north];
};
