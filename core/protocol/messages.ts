// What passes over the WebSocket at /live. docs/server.md says when each is sent.
import { z } from "zod";
import {
  bandHeightSchema,
  flightStatusSchema,
  keySchema,
  pilotPointSchema,
  timeSchema,
} from "./fields";

/** Without `writeKey` it is the crew's. Sent again on the same socket, it replaces the last. */
const joinSchema = z.object({
  type: z.literal("join"),
  roomId: keySchema,
  writeKey: keySchema.optional(),
  groupCode: z.string().optional(),
  bandHeightM: bandHeightSchema.optional(),
  /** False shares with the group alone: the crew link shows nothing sent meanwhile. */
  withCrew: z.boolean().optional(),
});

const posSchema = pilotPointSchema.extend({ type: z.literal("pos"), roomId: keySchema });

const statusSchema = z.object({
  type: z.literal("status"),
  /** When the phone decided it. The latest stands. */
  t: timeSchema,
  status: flightStatusSchema,
  /** When it began, if that was before `t`: a landing is known some minutes after touchdown. */
  statusAt: timeSchema.optional(),
});

export const clientMessageSchema = z.discriminatedUnion("type", [
  joinSchema,
  posSchema.extend({ vSpeedMs: posSchema.shape.vSpeedMs.nullable() }),
  statusSchema,
  // A browser cannot see the WebSocket's own pings.
  z.object({ type: z.literal("ping") }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;
export type ClientMessageOf<Type> = Extract<ClientMessage, { type: Type }>;

export type ErrorCode =
  | "malformed"
  | "too_large"
  | "too_fast"
  | "not_joined"
  | "bad_key"
  | "bad_group_code"
  | "read_only"
  | "wrong_room"
  | "future_time"
  | "room_full"
  | "room_removed"
  | "not_found"
  | "unavailable";

const livePositionSchema = pilotPointSchema.extend({ status: flightStatusSchema });

const answeredSchema = z.enum(["pos", "status"]);

export const serverMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("joined"), serverTime: timeSchema }),
  z.object({ type: z.literal("pong"), serverTime: timeSchema }),
  z.object({
    type: z.literal("error"),
    /** An `ErrorCode`, or one that a later server adds. */
    code: z.string(),
    message: z.string(),
    /** With `t`, names the position or status that was refused. */
    of: answeredSchema.optional(),
    t: timeSchema.optional(),
  }),

  // To the pilot
  z.object({ type: z.literal("ack"), of: answeredSchema, t: timeSchema }),
  z.object({ type: z.literal("watchers"), count: z.int() }),
  z.object({
    type: z.literal("others"),
    serverTime: timeSchema,
    positions: z.array(livePositionSchema),
    /** Pilots who are no longer among the nearest, or whose track was removed. */
    outOfView: z.array(z.string()).optional(),
  }),

  // To the crew
  posSchema.extend({ serverTime: timeSchema }),
  statusSchema.extend({ statusAt: timeSchema, serverTime: timeSchema }),
  z.object({ type: z.literal("bands"), bandHeightM: bandHeightSchema }),
  z.object({ type: z.literal("removed") }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
export type ServerMessageOf<Type> = Extract<ServerMessage, { type: Type }>;
