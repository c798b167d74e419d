import type { Path, Shape } from "../../records/overlay";

const MAX_SHAPES = 150;
const MAX_CORNERS = 1500;

const evenPicks = (count: number, wanted: number): number[] =>
  Array.from({ length: Math.min(count, wanted) }, (_, pick) =>
    count <= wanted ? pick : Math.round((pick * (count - 1)) / (wanted - 1)),
  );

const thin = (path: Path, corners: number): Path =>
  evenPicks(path.length / 2, corners).flatMap((corner) => path.slice(2 * corner, 2 * corner + 2));

/** Enough of the shapes for a thumbnail. */
export const previewOf = (shapes: readonly Shape[]): Shape[] => {
  const picked = evenPicks(shapes.length, MAX_SHAPES).flatMap((index) => shapes[index] ?? []);
  const cornersEach = Math.floor(MAX_CORNERS / Math.max(picked.length, 10));
  return picked.map(({ kind, path }) => ({ kind, path: thin(path, cornersEach) }));
};
