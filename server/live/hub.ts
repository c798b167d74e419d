import { MINUTE_MS, toIso } from "@crownline/core/time";
import { setTimeout as sleep } from "node:timers/promises";
import type { Clock } from "../clock";
import { openGroups } from "../groups/groups";
import type { Log } from "../logging";
import type { Audience, News, RoomStore, RoomWrite, WriteOutcome } from "../rooms/store";
import { createBatcher } from "./batcher";
import { crewMessage } from "./crewMessage";
import { encode, type Peer } from "./peer";
import { createRoomPeers } from "./roomPeers";
import { countWatchers } from "./watchers";

type CommitOutcome = WriteOutcome | "unavailable";
export type Hub = ReturnType<typeof createHub>;

/** Commits what pilots send, and passes it on to crews and groups from whichever instance took it. */
export const createHub = ({ store, clock, log }: { store: RoomStore; clock: Clock; log: Log }) => {
  const crews = createRoomPeers();
  const pilots = createRoomPeers();
  // A point committed or read just before a removal can get here just after it.
  const justRemoved = new Set<string>();
  const readGroup: RoomStore["readGroup"] = async (groupId, since) =>
    (await store.readGroup(groupId, since)).filter(({ roomId }) => !justRemoved.has(roomId));
  const groups = openGroups({ store: { readGroup }, clock, log });
  const watchers = countWatchers({
    crews,
    store,
    onChange: (roomId, count) => pilots.tell(roomId, () => ({ type: "watchers", count })),
  });

  const passOn = (news: News) => {
    if (news.kind === "watchers" || news.kind === "recount") {
      watchers.hear(news);
    } else if (news.kind === "removed") {
      crews.tell(news.roomId, () => ({ type: "removed" }));
      groups.forget(news.roomId);
      justRemoved.add(news.roomId);
      void sleep(MINUTE_MS, null, { ref: false }).then(() => justRemoved.delete(news.roomId));
    } else if (!justRemoved.has(news.roomId)) {
      crews.tell(news.roomId, (pilotId) => crewMessage(news, pilotId, clock.now()));
      if (news.kind !== "join") groups.apply(news);
    }
  };

  const catchUp = () => {
    log.info("Listening to the database again");
    for (const roomId of crews.roomIds()) {
      crews.tell(roomId, () => ({ type: "joined", serverTime: toIso(clock.now()) }));
    }
    groups.reload();
    void watchers.recount();
  };

  const batcher = createBatcher<RoomWrite, CommitOutcome>(async (batch) => {
    const outcomes = await store.write(batch, clock.now()).catch((err: unknown) => {
      log.error({ err, writes: batch.length }, "A batch could not be stored");
      return [];
    });
    batch.filter((_, place) => outcomes[place] === "stored").forEach(passOn);
    return outcomes;
  }, "unavailable");

  let stopListening: (() => Promise<void>) | undefined;

  return {
    async start(): Promise<void> {
      stopListening = await store.listen({ onNews: passOn, onGap: catchUp });
      await watchers.recount();
    },

    commit: batcher.add,

    /** Returns the function that leaves. */
    addViewer(roomId: string, peer: Peer): () => void {
      crews.add(roomId, peer);
      watchers.changedHere(roomId);
      return () => {
        crews.remove(roomId, peer);
        watchers.changedHere(roomId);
      };
    },

    /** Returns the function that leaves. */
    addPilot({ roomId, groupId }: Audience, peer: Peer): () => void {
      pilots.add(roomId, peer);
      const count = watchers.total(roomId);
      if (count > 0) peer.send(encode({ type: "watchers", count }));
      const leaveGroup = groupId === null ? null : groups.join(groupId, roomId, peer);
      return () => {
        pilots.remove(roomId, peer);
        leaveGroup?.();
      };
    },

    async remove(roomId: string): Promise<void> {
      await store.remove(roomId, clock.now());
      passOn({ kind: "removed", roomId });
    },

    /** Commits what has arrived, and takes no more. */
    drain: batcher.close,

    async close(): Promise<void> {
      groups.close();
      await Promise.all([watchers.close(), stopListening?.()]);
    },
  };
};
