import { MAX_MESSAGE_BYTES } from "@crownline/core/protocol/limits";
import { clientMessageSchema, type ClientMessage } from "@crownline/core/protocol/messages";
import type { ErrorReply } from "@crownline/core/protocol/replies";
import { z } from "zod";
import { refusal } from "../refusals";

type Unreadable = { type: "unreadable"; reason: ErrorReply; isJoin: boolean };

const anyJoinSchema = z.object({ type: z.literal("join") });

export const readMessage = (bytes: Buffer): ClientMessage | Unreadable => {
  let json: unknown;
  const unreadable = (reason: ErrorReply): Unreadable => ({
    type: "unreadable",
    reason,
    isJoin: anyJoinSchema.safeParse(json).success,
  });

  if (bytes.length > MAX_MESSAGE_BYTES) return unreadable(refusal("too_large"));
  try {
    json = JSON.parse(bytes.toString());
  } catch {
    return unreadable(refusal("malformed", "A message must be JSON."));
  }
  const result = clientMessageSchema.safeParse(json);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => [...path, message].join(": "));
  return unreadable(refusal("malformed", problems.join("; ")));
};
