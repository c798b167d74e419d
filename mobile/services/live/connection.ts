import {
  type ClientMessage,
  type ServerMessage,
  serverMessageSchema,
} from "@crownline/core/protocol/messages";
import { socketUrlOf } from "@crownline/core/protocol/reconnecting";
import { SECOND_MS } from "@crownline/core/time";
import type { LiveSocket } from "../../types/socket";
import type { Foundation } from "../foundation";
import { createBackoff } from "./backoff";
import type { LiveState } from "./types";

/** A dead socket stays open, so silence is the only sign. Long enough for a very weak signal. */
const ANSWER_WITHIN_MS = 30 * SECOND_MS;
/** A longer time between ticks is the app's own pause, and the answer may be waiting unread. */
const LONGEST_TICK_MS = 3 * SECOND_MS;

/** What is said over one socket. */
export type Conversation = {
  hear(message: ServerMessage): void;
  speak(): void;
  awaitsAnswer(): boolean;
};

export type Line = {
  send(message: ClientMessage): void;
  /** The server has stored something, so the line works. */
  confirm(): void;
  /** Hangs up, to try again later. */
  fail(): void;
};

/** Null for what a later server may add, and for a hotspot's sign-in page. */
const readMessage = (text: string): ServerMessage | null => {
  try {
    return serverMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
};

/** Keeps a socket to the server, and starts a new conversation on each one that it opens. */
export const createConnection = (
  { clock, openSocket }: Pick<Foundation, "clock" | "openSocket">,
  serverUrl: string,
  { converse, onChange }: { converse(line: Line): Conversation; onChange(): void },
) => {
  const backoff = createBackoff(clock);
  let health: LiveState["connection"] = "connecting";
  let call: { socket?: LiveSocket; conversation?: Conversation } | null = null;
  let tickedAt = clock.now();
  let silentMs = 0;

  const close = () => {
    const socket = call?.socket;
    call = null;
    socket?.close();
  };

  const fail = () => {
    close();
    backoff.fail();
    health = "offline";
  };

  const confirm = () => {
    backoff.reset();
    health = "online";
    silentMs = 0;
  };

  const dial = () => {
    const own: NonNullable<typeof call> = (call = {});
    const send = (message: ClientMessage) => own.socket?.send(JSON.stringify(message));
    const unlessHungUp = (act: () => void) => {
      if (call !== own) return;
      act();
      onChange();
    };
    silentMs = 0;
    own.socket = openSocket(socketUrlOf(serverUrl), {
      onOpen: () =>
        unlessHungUp(() => {
          silentMs = 0;
          own.conversation = converse({ send, confirm, fail });
        }),
      onMessage: (text) => {
        const message = readMessage(text);
        if (message) unlessHungUp(() => own.conversation?.hear(message));
      },
      onClose: () => unlessHungUp(fail),
    });
  };

  return {
    health: () => health,
    close,
    /** The phone's own word on its signal is a hint: attempts go on even when it says none. */
    noteSignal(hasSignal: boolean): void {
      if (!hasSignal) return fail();
      if (health !== "online") close();
      backoff.reset();
    },
    tick(): void {
      const now = clock.now();
      const isWaiting = call !== null && (call.conversation?.awaitsAnswer() ?? true);
      silentMs = isWaiting ? silentMs + Math.min(LONGEST_TICK_MS, Math.abs(now - tickedAt)) : 0;
      tickedAt = now;
      if (silentMs >= ANSWER_WITHIN_MS) return fail();
      try {
        if (call) call.conversation?.speak();
        else if (backoff.isDue()) dial();
      } catch {
        // A socket throws on an address that it cannot use.
        fail();
      }
    },
  };
};

export type Connection = ReturnType<typeof createConnection>;
