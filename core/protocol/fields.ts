import { z } from "zod";
import { BAND_HEIGHT_M } from "../flight/bands";
import { KEY_PATTERN, MAX_NAME_LENGTH } from "./limits";

export const keySchema = z.string().regex(KEY_PATTERN, "Expected 32 lower-case hex digits");
/** Many languages write UTC as "+00:00". */
export const timeSchema = z.iso.datetime({ offset: true });
export const bandHeightSchema = z.int().min(BAND_HEIGHT_M.min).max(BAND_HEIGHT_M.max);

export const flightStatusSchema = z.enum(["waiting", "flying", "landed", "ended"]);
export type FlightStatus = z.infer<typeof flightStatusSchema>;

export const livePointSchema = z.object({
  t: timeSchema,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  altM: z.number().min(-2000).max(50_000),
  vSpeedMs: z.number().min(-1000).max(1000).optional(),
});
export type LivePoint = z.infer<typeof livePointSchema>;

export const pilotPointSchema = livePointSchema.extend({
  pilotId: z.string().length(16),
  name: z.string().max(MAX_NAME_LENGTH),
});
