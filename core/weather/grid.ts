import { type Bounds, RADIANS } from "../flight/geo";
import type { Position } from "../flight/track";
import { MAX_FIELD_PLACES } from "../protocol/forecast";
import { DAY_MS, HOUR_MS } from "../time";

/** How long a cell's forecast is used before it is fetched again. */
export const FRESH_FOR_MS = HOUR_MS;
/** After this a forecast has next to no hours left to show. */
export const USEFUL_FOR_MS = 2 * DAY_MS;

const CELLS_PER_DEGREE = 20;
const CELLS_ROUND_WORLD = 360 * CELLS_PER_DEGREE;

/** Arrows further apart than this (0.8°) say nothing about one flight, and would only cost quota. */
const WIDEST_ROW_STEP = 16;

// Adding 0 turns -0 into 0. Longitude 180 becomes -180.
const cellOf = (row: number, column: number): Position => ({
  lat: row / CELLS_PER_DEGREE + 0,
  lon: (column - CELLS_ROUND_WORLD * Math.round(column / CELLS_ROUND_WORLD)) / CELLS_PER_DEGREE + 0,
});

/** The nearest point of the fixed 0.05° forecast grid. */
export const cellAt = ({ lat, lon }: Position): Position =>
  cellOf(Math.round(lat * CELLS_PER_DEGREE), Math.round(lon * CELLS_PER_DEGREE));

export const cellKey = ({ lat, lon }: Position): string => `${lat},${lon}`;

const multiplesWithin = (fromDeg: number, toDeg: number, step: number): number[] => {
  const first = Math.ceil((fromDeg * CELLS_PER_DEGREE) / step);
  const last = Math.floor((toDeg * CELLS_PER_DEGREE) / step);
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
};

/**
 * The cells that carry arrows in a view, or null if it is too wide for any. They are every 1st, 2nd,
 * 4th… row and column of the world's grid, so other pilots, pans and zooms ask for the same ones.
 */
export const fieldCells = ([west, south, east, north]: Bounds): Position[] | null => {
  const columnWidth = Math.cos(((south + north) / 2) * RADIANS);
  let [rowStep, columnStep] = [1, 1];
  while (rowStep <= WIDEST_ROW_STEP) {
    const rows = multiplesWithin(Math.max(south, -90), Math.min(north, 90), rowStep);
    const columns = multiplesWithin(west, east, columnStep);
    const count = rows.length * columns.length;
    if (count <= 2 * MAX_FIELD_PLACES) {
      // Too many are halved like the squares of a chessboard.
      const isKept = (row: number, column: number) =>
        count <= MAX_FIELD_PLACES || (row / rowStep + column / columnStep) % 2 === 0;
      return rows.flatMap((row) =>
        columns.filter((column) => isKept(row, column)).map((column) => cellOf(row, column)),
      );
    }
    if (columnStep * columnWidth < rowStep) columnStep *= 2;
    else rowStep *= 2;
  }
  return null;
};
