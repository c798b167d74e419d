import { z } from "zod";
import { bandHeightSchema, flightStatusSchema, livePointSchema, timeSchema } from "./fields";
import type { ErrorCode } from "./messages";

/** `GET /rooms/:roomId` */
export const roomReplySchema = z.object({
  name: z.string(),
  status: flightStatusSchema,
  /** Null until the pilot has sent a status. */
  statusAt: timeSchema.nullable(),
  bandHeightM: bandHeightSchema,
  serverTime: timeSchema,
  points: z.array(livePointSchema),
});
export type RoomReply = z.infer<typeof roomReplySchema>;

/** `GET /config` */
export const configReplySchema = z.object({
  tileUrl: z.string(),
  attribution: z.string(),
  downloadable: z.boolean(),
  retentionDays: z.number(),
});
export type ConfigReply = z.infer<typeof configReplySchema>;

/** The body of a refusal. */
export type ErrorReply = { code: ErrorCode; message: string };
