import { roomIdOf } from "@crownline/core/protocol/keys";
import { SECOND_MS } from "@crownline/core/time";
import ky from "ky";
import type { Share } from "../../types/share";
import type { Foundation } from "../foundation";
import { createBackoff } from "./backoff";

const GIVE_UP_AFTER_MS = 60 * SECOND_MS;
const REMOVED = 204;

/** Asks the server that a track was sent to to remove it, until it has. */
export const createRemoval = (
  { clock, online }: Pick<Foundation, "clock" | "online">,
  { serverUrl, writeKey }: Share,
  onRemoved: () => Promise<void>,
) => {
  const backoff = createBackoff(clock);
  let request: { startedAt: number; controller: AbortController } | null = null;

  const ask = async () => {
    request = { startedAt: clock.now(), controller: new AbortController() };
    try {
      const { status } = await ky.delete(`${serverUrl}/rooms/${roomIdOf(writeKey)}`, {
        headers: { Authorization: `Bearer ${writeKey}` },
        signal: request.controller.signal,
        // Both of these would need timers.
        retry: 0,
        timeout: false,
      });
      // A hotspot's sign-in page answers 200 to anything.
      if (status === REMOVED) await onRemoved();
      else backoff.fail();
    } catch {
      backoff.fail();
    }
    request = null;
  };

  return {
    tick(): void {
      if (request) {
        const waitedMs = Math.abs(clock.now() - request.startedAt);
        if (waitedMs >= GIVE_UP_AFTER_MS) request.controller.abort();
      } else if (online.getState() && backoff.isDue()) {
        void ask();
      }
    },
  };
};

export type Removal = ReturnType<typeof createRemoval>;
