import type { Feature, Path, Shape } from "../../records/overlay";

const eachCorner = (path: Path, visit: (lon: number, lat: number) => void) => {
  for (let at = 0; at < path.length; at += 2) visit(path[at] ?? 0, path[at + 1] ?? 0);
};

/**
 * Airspace comes as a solid of floor, ceiling and walls. On a map its walls only repeat the
 * outline, so they go. A wall that stands alone, such as a cable's curtain, stays as a line.
 */
export const withoutWalls = (features: Feature[], walls: readonly Shape[]): Feature[] => {
  if (walls.length === 0) return features;
  const freeLatsByLon = new Map<number, Set<number>>();
  for (const { path } of walls) {
    eachCorner(path, (lon, lat) =>
      freeLatsByLon.set(lon, (freeLatsByLon.get(lon) ?? new Set<number>()).add(lat)),
    );
  }
  for (const { kind, path } of features.flatMap(({ shapes }) => shapes)) {
    if (kind === "polygon") eachCorner(path, (lon, lat) => freeLatsByLon.get(lon)?.delete(lat));
  }
  const repeats = new Set(walls);
  for (const wall of walls) {
    eachCorner(wall.path, (lon, lat) => freeLatsByLon.get(lon)?.has(lat) && repeats.delete(wall));
  }
  return features
    .map((feature) => ({
      ...feature,
      shapes: feature.shapes.filter((shape) => !repeats.has(shape)),
    }))
    .filter(({ shapes }) => shapes.length > 0);
};
