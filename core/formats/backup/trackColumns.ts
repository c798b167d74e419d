import { z } from "zod";
import type { TrackPoint } from "../../flight/track";

// One check a column: a schema for each of a backup's millions of numbers would take minutes.
const numbers = z.custom<number[]>(
  (column) => Array.isArray(column) && column.every(Number.isFinite),
);
const numbersOrNulls = z.custom<(number | null)[]>(
  (column) =>
    Array.isArray(column) && column.every((value) => value === null || Number.isFinite(value)),
);

const columns = {
  t: numbers,
  lat: numbers,
  lon: numbers,
  altM: numbers,
  gpsAltM: numbers,
  baroAltM: numbersOrNulls,
  accuracyM: numbers,
  speedMs: numbers,
  headingDeg: numbers,
  vSpeedMs: numbersOrNulls,
} satisfies Record<keyof TrackPoint, unknown>;

export const TRACK_COLUMNS = Object.keys(columns) as (keyof TrackPoint)[];

/** A flight's points, with one array for each field. */
export const trackColumnsSchema = z
  .object({ flightId: z.string(), ...columns })
  .refine((track) => TRACK_COLUMNS.every((name) => track[name].length === track.t.length));

export type TrackColumns = z.infer<typeof trackColumnsSchema>;
