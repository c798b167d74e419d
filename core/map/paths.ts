import type { Bounds } from "../flight/geo";
import { signedDegrees } from "../flight/geo";
import type { Position } from "../flight/track";
import { type Path, PATH_UNITS_PER_DEGREE } from "../records/overlay";

export const HALF_TURN = 180 * PATH_UNITS_PER_DEGREE;
export const FULL_TURN = 2 * HALF_TURN;

export const pathBounds = (path: Path): Bounds => {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let at = 0, end = path.length; at < end; at += 2) {
    const lon = path[at] ?? 0;
    const lat = path[at + 1] ?? 0;
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  const units = PATH_UNITS_PER_DEGREE;
  return [west / units, south / units, east / units, north / units];
};

export const positionsOf = (path: Path): Position[] => {
  const positions: Position[] = [];
  for (let at = 0; at < path.length; at += 2) {
    const lon = (path[at] ?? 0) / PATH_UNITS_PER_DEGREE;
    const lat = (path[at + 1] ?? 0) / PATH_UNITS_PER_DEGREE;
    positions.push({ lat, lon: lon > 180 ? signedDegrees(lon) : lon });
  }
  return positions;
};

/** The smallest box round several, which may cross the date line. */
export const joinBounds = (boxes: readonly Bounds[]): Bounds => {
  const join = (cutLon: number): Bounds => {
    const joined: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
    for (const box of boxes) {
      const shift = box[0] < cutLon ? 360 : 0;
      if (box[0] + shift < joined[0]) joined[0] = box[0] + shift;
      if (box[1] < joined[1]) joined[1] = box[1];
      if (box[2] + shift > joined[2]) joined[2] = box[2] + shift;
      if (box[3] > joined[3]) joined[3] = box[3];
    }
    return joined;
  };
  const width = (box: Bounds) => box[2] - box[0];
  const plain = join(-180);
  if (width(plain) <= 180) return plain;
  const across = join(0);
  return width(across) < width(plain) ? across : plain;
};
