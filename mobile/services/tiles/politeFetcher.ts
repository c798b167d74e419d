import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@crownline/core/time";
import type { Watchable } from "../../types/system";
import type { TileSource } from "./ports";
import { requestTile, type TileReply } from "./requestTile";

export type Waiting = "forSignal" | "forServer" | null;

type Options = {
  source: TileSource;
  online: Watchable<boolean>;
  signal: AbortSignal;
  onWaiting(waiting: Waiting): void;
};

const TRIES_FOR_A_FAULTY_TILE = 3;

const backoffMs = (setbacks: number) => Math.min(MINUTE_MS, SECOND_MS * 2 ** setbacks);

/**
 * Fetches the tiles of one download. Lost signal or a 429 holds back all its requests, for longer
 * each time. A fetch ends once the server has answered for good, or `signal` aborts.
 */
export const createPoliteFetcher = ({ source, online, signal, onWaiting }: Options) => {
  let hold: Promise<void> | null = null;
  let setbacks = 0;

  const holdBack = (waiting: Waiting, atLeastMs = 0) => {
    hold ??= new Promise((resolve) => {
      const release = () => {
        clearTimeout(timer);
        unsubscribe();
        signal.removeEventListener("abort", release);
        hold = null;
        resolve();
      };
      const timer = setTimeout(release, Math.max(backoffMs(setbacks++), atLeastMs));
      const unsubscribe = online.subscribe((back) => back && waiting === "forSignal" && release());
      signal.addEventListener("abort", release);
      onWaiting(waiting);
    });
  };

  return async (url: string): Promise<TileReply> => {
    for (let tries = 0; ;) {
      while (hold) await hold;
      const reply: TileReply =
        online.getState() && !signal.aborted
          ? await requestTile(source, url, signal)
          : { kind: "noAnswer" };
      if (signal.aborted) return reply;
      if (reply.kind === "noAnswer") holdBack("forSignal");
      else if (reply.kind === "slowDown") holdBack("forServer", Math.min(reply.waitMs, HOUR_MS));
      else if (reply.kind !== "faulty" || ++tries === TRIES_FOR_A_FAULTY_TILE) {
        if (setbacks > 0 && !hold) {
          setbacks = 0;
          onWaiting(null);
        }
        return reply;
      }
    }
  };
};
