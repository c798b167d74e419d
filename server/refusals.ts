import { GROUP_CODE_RULE } from "@crownline/core/protocol/groupCode";
import {
  MAX_FUTURE_MS,
  MAX_MESSAGE_BYTES,
  MAX_MESSAGES_PER_SECOND,
  MAX_ROOM_POINTS,
} from "@crownline/core/protocol/limits";
import type { ErrorCode } from "@crownline/core/protocol/messages";
import type { ErrorReply } from "@crownline/core/protocol/replies";
import { MINUTE_MS } from "@crownline/core/time";

const MESSAGES: Record<ErrorCode, string> = {
  malformed: "The request could not be read.",
  too_large: `A message can have at most ${MAX_MESSAGE_BYTES} bytes.`,
  too_fast: `A socket can send at most ${MAX_MESSAGES_PER_SECOND} messages a second.`,
  not_joined: "Join a room first.",
  bad_key: "This needs the room's write key.",
  bad_group_code: GROUP_CODE_RULE,
  read_only: "A crew link can only watch.",
  wrong_room: "The roomId and pilotId must be those of the room that was joined.",
  future_time: `The time is more than ${MAX_FUTURE_MS / MINUTE_MS} minutes ahead of the server's.`,
  room_full: `A room holds at most ${MAX_ROOM_POINTS} points.`,
  room_removed: "The pilot has removed this flight.",
  not_found: "There is nothing at this address.",
  unavailable: "The server cannot do this just now. Try again.",
};

export const refusal = (code: ErrorCode, message = MESSAGES[code]): ErrorReply => ({
  code,
  message,
});
