import type { ServerMessage } from "@crownline/core/protocol/messages";

/** The far end of a socket. It takes text, so that a message for many is serialised once. */
export type Peer = { send(text: string): void; close(): void };

export const encode = (message: ServerMessage): string => JSON.stringify(message);
