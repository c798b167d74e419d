import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils";

const digestOf = (text: string): string => bytesToHex(sha256(utf8ToBytes(text)));

/** The crew link's id. It allows watching, and does not reveal the key that publishes. */
export const roomIdOf = (writeKey: string): string => digestOf(writeKey).slice(0, 32);

/** How a group knows a pilot. It allows nothing, and does not reveal the crew link. */
export const pilotIdOf = (roomId: string): string => digestOf(roomId).slice(0, 16);
