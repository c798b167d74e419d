import { z } from "zod";

/** The place that the pilot steers to. */
export const targetSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  name: z.string(),
  setAt: z.number(),
});

export type Target = z.infer<typeof targetSchema>;
