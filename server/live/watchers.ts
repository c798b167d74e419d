import { SECOND_MS } from "@crownline/core/time";
import { randomUUID } from "node:crypto";
import type { RoomStore, WatcherNews } from "../rooms/store";
import type { RoomPeers } from "./roomPeers";

const TICK_MS = SECOND_MS / 4;
const REPEAT_TICKS = (20 * SECOND_MS) / TICK_MS;
const FORGET_TICKS = 2 * REPEAT_TICKS;

type Needs = {
  crews: Pick<RoomPeers, "count" | "roomIds">;
  store: Pick<RoomStore, "announce">;
  onChange(roomId: string, count: number): void;
};

/**
 * Counts each room's viewers over all instances. An instance announces its own as they change, and
 * repeats them, so that the counts of one that has died are forgotten within a minute.
 */
export const countWatchers = ({ crews, store, onChange }: Needs) => {
  const instance = randomUUID();
  const elsewhere = new Map<string, Map<string, { count: number; heardAtTick: number }>>();
  const unannounced = new Set<string>();
  let tick = 0;

  const total = (roomId: string): number =>
    [...(elsewhere.get(roomId)?.values() ?? [])].reduce(
      (sum, { count }) => sum + count,
      crews.count(roomId),
    );

  const setCount = (roomId: string, from: string, count: number) => {
    const before = total(roomId);
    const counts = elsewhere.get(roomId) ?? new Map();
    if (count > 0) counts.set(from, { count, heardAtTick: tick });
    else counts.delete(from);
    if (counts.size > 0) elsewhere.set(roomId, counts);
    else elsewhere.delete(roomId);
    if (total(roomId) !== before) onChange(roomId, total(roomId));
  };

  // A lost announcement is made good by the next repeat.
  const announce = (news: WatcherNews[]) => store.announce(news).catch(() => undefined);
  const announceChanges = async () => {
    const news = [...unannounced].map((roomId): WatcherNews => ({
      kind: "watchers",
      instance,
      roomId,
      count: crews.count(roomId),
    }));
    unannounced.clear();
    if (news.length > 0) await announce(news);
  };
  const repeatOwnCounts = () => crews.roomIds().forEach((roomId) => unannounced.add(roomId));

  const forgetSilentInstances = () => {
    for (const [roomId, counts] of elsewhere) {
      for (const [from, { heardAtTick }] of counts) {
        if (tick - heardAtTick >= FORGET_TICKS) setCount(roomId, from, 0);
      }
    }
  };

  const timer = setInterval(() => {
    if (++tick % REPEAT_TICKS === 0) {
      repeatOwnCounts();
      forgetSilentInstances();
    }
    void announceChanges();
  }, TICK_MS);

  return {
    total,
    changedHere(roomId: string): void {
      unannounced.add(roomId);
      onChange(roomId, total(roomId));
    },
    hear(news: WatcherNews): void {
      if (news.kind === "recount") repeatOwnCounts();
      else setCount(news.roomId, news.instance, news.count);
    },
    /** Exchanges counts with the other instances, on starting or after losing touch. */
    recount(): Promise<void> {
      repeatOwnCounts();
      return announce([{ kind: "recount" }]);
    },
    close(): Promise<void> {
      clearInterval(timer);
      return announceChanges();
    },
  };
};
