// Free of zod, so that the crew page can import these without its weight.
import { MINUTE_MS, SECOND_MS } from "../time";

/** The form of a write key and of a room id. */
export const KEY_PATTERN = /^[0-9a-f]{32}$/;

export const MAX_MESSAGE_BYTES = 4096;
export const MAX_MESSAGES_PER_SECOND = 10;
export const MAX_NAME_LENGTH = 40;
export const MAX_ROOM_POINTS = 50_000;
export const MAX_FUTURE_MS = 5 * MINUTE_MS;

export const SEND_INTERVAL_MS = 5 * SECOND_MS;
export const NEAREST_PILOTS = 25;
export const STALE_AFTER_MS = 2 * MINUTE_MS;
export const GONE_AFTER_MS = 10 * MINUTE_MS;
