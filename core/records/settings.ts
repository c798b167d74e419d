import { z } from "zod";
import { BAND_HEIGHT_M } from "../flight/bands";

/** Each setting falls back to its default alone, so one unreadable value loses no other. */
export const settingsSchema = z.object({
  units: z.enum(["metric", "imperial"]).catch("metric"),
  speedInKnots: z.boolean().catch(false),
  bandHeightM: z.int().min(BAND_HEIGHT_M.min).max(BAND_HEIGHT_M.max).catch(BAND_HEIGHT_M.standard),
  mapType: z.enum(["open", "commercial"]).catch("open"),
  autoLanding: z.boolean().catch(true),
  autoTrim: z.boolean().catch(true),
  shareWithCrew: z.boolean().catch(false),
  groupCode: z.string().catch(""),
  displayName: z.string().catch(""),
  /** Null follows the first server that the app was built with. */
  serverUrl: z.string().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;
