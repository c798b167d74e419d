import { z } from "zod";
import { boundsSchema } from "./bounds";

/**
 * Longitude, latitude, longitude, latitude… in millionths of a degree (11 cm). Longitudes run on
 * past 180° where a shape crosses the date line.
 */
const pathSchema = z.custom<number[]>(
  (path) =>
    Array.isArray(path) && path.length > 0 && path.length % 2 === 0 && path.every(Number.isInteger),
);
export const PATH_UNITS_PER_DEGREE = 1e6;

const shapeSchema = z.object({
  kind: z.enum(["point", "line", "polygon"]),
  /** A polygon's ring does not repeat its first corner. */
  path: pathSchema,
  holes: z.array(pathSchema).optional(),
});

/** A placemark. Its description is plain text. */
const featureSchema = z.object({
  name: z.string(),
  description: z.string(),
  shapes: z.array(shapeSchema),
});

export const overlaySchema = z.object({
  id: z.string(),
  name: z.string(),
  fileName: z.string(),
  visible: z.boolean(),
  colour: z.string().regex(/^#[0-9A-F]{6}$/i),
  createdAt: z.number(),
  counts: z.object({ point: z.int(), line: z.int(), polygon: z.int() }),
  bounds: boundsSchema,
  /** A few of the shapes, much simplified, so that lists need not load them all. */
  preview: z.array(shapeSchema),
  /** What the file held that cannot be drawn. */
  leftOut: z.object({ links: z.int(), images: z.int(), models: z.int(), broken: z.int() }),
  features: z.array(featureSchema),
});

export type Path = z.infer<typeof pathSchema>;
export type Shape = z.infer<typeof shapeSchema>;
export type Feature = z.infer<typeof featureSchema>;
export type Overlay = z.infer<typeof overlaySchema>;
export type OverlaySummary = Omit<Overlay, "features">;
