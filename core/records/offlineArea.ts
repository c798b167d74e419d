import { z } from "zod";
import { countTiles } from "../map/tileGrid";
import { boundsSchema } from "./bounds";

export const AREA_ZOOM = { min: 8, max: 15 } as const;
export const MAX_AREA_TILES = 30_000;

const zoom = z.int().min(AREA_ZOOM.min).max(AREA_ZOOM.max);

export const offlineAreaSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    bounds: boundsSchema,
    minZoom: zoom,
    maxZoom: zoom,
    tileCount: z.int(),
    /** How many of its tiles are on the phone, and their size. */
    storedCount: z.int(),
    bytes: z.int(),
    status: z.enum(["downloading", "ready", "failed"]),
    /** Why it failed. */
    problem: z.enum(["cancelled", "missing", "refused", "noSpace"]).nullable(),
    createdAt: z.number(),
  })
  .refine((area) => area.minZoom <= area.maxZoom && countTiles(area) <= MAX_AREA_TILES);

export type OfflineArea = z.infer<typeof offlineAreaSchema>;
