import { z } from "zod";
import { keySchema } from "../protocol/fields";

const audienceSchema = z.object({ withCrew: z.boolean(), groupCode: z.string() });

/** The last word owed to those who were following, kept until the server has acknowledged it. */
const farewellSchema = audienceSchema.extend({
  status: z.enum(["landed", "ended"]),
  statusAt: z.number(),
  point: z
    .object({
      t: z.number(),
      lat: z.number(),
      lon: z.number(),
      altM: z.number(),
      vSpeedMs: z.number().nullable(),
    })
    .nullable(),
});

/** A flight's room on one server. */
export const shareSchema = audienceSchema.extend({
  writeKey: keySchema,
  flightId: z.string(),
  serverUrl: z.url({ protocol: /^https?$/ }),
  balloonName: z.string(),
  stage: z.enum(["sending", "resting", "removing"]),
  /** Oldest first. */
  farewells: z.array(farewellSchema),
});

export type Farewell = z.infer<typeof farewellSchema>;
export type Share = z.infer<typeof shareSchema>;
