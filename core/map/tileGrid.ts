import type { Bounds } from "../flight/geo";
import { toWorld } from "./mercator";

export type Tile = { z: number; x: number; y: number };

export type Coverage = { bounds: Bounds; minZoom: number; maxZoom: number };

/** A block of tiles at one zoom. Its columns may run past the date line, and wrap round. */
type TileRange = { z: number; left: number; top: number; columns: number; rows: number };

export const wrapColumn = (x: number, z: number): number => ((x % 2 ** z) + 2 ** z) % 2 ** z;

const rangeAt = ([west, south, east, north]: Bounds, z: number): TileRange => {
  const across = 2 ** z;
  const from = toWorld({ lat: north, lon: west });
  const to = toWorld({ lat: south, lon: east });
  const left = Math.floor(from.x * across);
  const top = Math.floor(from.y * across);
  return {
    z,
    left,
    top,
    columns: Math.min(across, Math.max(1, Math.ceil(to.x * across) - left)),
    rows: Math.max(1, Math.ceil(to.y * across) - top),
  };
};

const rangesOf = ({ bounds, minZoom, maxZoom }: Coverage): TileRange[] =>
  Array.from({ length: maxZoom - minZoom + 1 }, (_, step) => rangeAt(bounds, minZoom + step));

export const countTiles = (coverage: Coverage): number =>
  rangesOf(coverage).reduce((count, { columns, rows }) => count + columns * rows, 0);

/** The coarsest zoom comes first, so that an unfinished download already covers the whole area. */
export const tilesOf = (coverage: Coverage): Tile[] =>
  rangesOf(coverage).flatMap(({ z, left, top, columns, rows }) =>
    Array.from({ length: columns * rows }, (_, index) => ({
      z,
      x: wrapColumn(left + Math.floor(index / rows), z),
      y: top + (index % rows),
    })),
  );

/** Tells whether a tile belongs to any of `coverages`. */
export const coveredBy = (coverages: readonly Coverage[]): ((tile: Tile) => boolean) => {
  const ranges = coverages.flatMap(rangesOf);
  return ({ z, x, y }) =>
    ranges.some(
      (range) =>
        range.z === z &&
        y >= range.top &&
        y < range.top + range.rows &&
        wrapColumn(x - range.left, z) < range.columns,
    );
};

export const tilePath = ({ z, x, y }: Tile): string => `${z}/${x}/${y}`;
