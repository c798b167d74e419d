import { GONE_AFTER_MS } from "@crownline/core/protocol/limits";
import { DAY_MS, MINUTE_MS } from "@crownline/core/time";
import type { FastifyPluginAsync } from "fastify";
import type { Clock } from "../clock";
import type { RoomStore } from "./store";

const SWEEP_INTERVAL_MS = 10 * MINUTE_MS;

type Options = { store: RoomStore; clock: Clock; retentionDays: number };

/** Forgets old flights as the server starts, and from then on. */
export const retention: FastifyPluginAsync<Options> = async (
  app,
  { store, clock, retentionDays },
) => {
  const sweep = () =>
    store
      .expire({
        rooms: clock.now() - retentionDays * DAY_MS,
        groupPoints: clock.now() - GONE_AFTER_MS,
      })
      .catch((err: unknown) => app.log.warn({ err }, "Old flights could not be removed"));

  let sweeping = sweep();
  const timer = setInterval(() => void (sweeping = sweeping.then(sweep)), SWEEP_INTERVAL_MS);
  app.addHook("onClose", async () => {
    clearInterval(timer);
    await sweeping;
  });
};
