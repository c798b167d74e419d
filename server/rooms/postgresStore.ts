import { and, eq, inArray, lt, not } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { randomUUID } from "node:crypto";
import type { Database } from "../database/database";
import { listenTo } from "../database/listen";
import { ANNOUNCE_STATEMENT, BATCH_STATEMENTS, NEWS_CHANNEL } from "./batchStatements";
import { readGroup, readRoom } from "./postgresReads";
import type { News, RoomStore, RoomWrite, WriteOutcome } from "./store";
import { points, rooms, statuses } from "./tables";

const ROOMS_EXPIRED_AT_ONCE = 50;

type Verdict = { others: Record<number, WriteOutcome> | null };

export const createPostgresRoomStore = ({ config, batches, requests }: Database): RoomStore => {
  const db = drizzle(requests);
  const sender = randomUUID();

  const announce = async (news: News[]) => {
    const values = [JSON.stringify(news), sender];
    await batches.query({ name: "announce", text: ANNOUNCE_STATEMENT, values });
  };

  const expireSomeRooms = async (before: number): Promise<number> => {
    const due = db
      .select({ id: rooms.id })
      .from(rooms)
      .where(lt(rooms.writtenAt, before))
      .limit(ROOMS_EXPIRED_AT_ONCE)
      .for("update", { skipLocked: true });
    const gone = db
      .$with("gone")
      .as(db.delete(rooms).where(inArray(rooms.id, due)).returning({ id: rooms.id }));
    const ids = db.select().from(gone);
    const expired = await db
      .with(
        gone,
        db.$with("their_points").as(db.delete(points).where(inArray(points.roomId, ids))),
        db.$with("their_statuses").as(db.delete(statuses).where(inArray(statuses.roomId, ids))),
      )
      .select()
      .from(gone);
    return expired.length;
  };

  return {
    async write(batch, now) {
      const outcomes = new Map<RoomWrite | undefined, WriteOutcome>();
      for (const [kind, text] of Object.entries(BATCH_STATEMENTS)) {
        const writes = batch.filter((write) => write.kind === kind);
        if (writes.length === 0) continue;
        const values = [JSON.stringify(writes), sender, Math.round(now)];
        const { rows } = await batches.query<Verdict>({ name: kind, text, values });
        for (const [place, outcome] of Object.entries(rows[0]?.others ?? {})) {
          outcomes.set(writes[Number(place)], outcome);
        }
      }
      return batch.map((write) => outcomes.get(write) ?? "stored");
    },

    async remove(roomId, now) {
      // Marking waits for any batch that holds the room, so the deletes after it see every point.
      const mark = { removed: true, groupId: null, bandHeightM: null, writtenAt: Math.round(now) };
      await db
        .insert(rooms)
        .values({ id: roomId, ...mark })
        .onConflictDoUpdate({ target: rooms.id, set: mark });
      await db.delete(points).where(eq(points.roomId, roomId));
      await db.delete(statuses).where(eq(statuses.roomId, roomId));
      await announce([{ kind: "removed", roomId }]);
    },

    async expire(before) {
      const oldEnough = lt(points.t, Math.round(before.groupPoints));
      await db.delete(points).where(and(not(points.forCrew), oldEnough));
      while ((await expireSomeRooms(Math.round(before.rooms))) > 0);
    },

    readRoom: (roomId, after) => readRoom(db, roomId, after),
    readGroup: (groupId, since) => readGroup(db, groupId, Math.round(since)),
    announce,

    listen: ({ onNews, onGap }) =>
      listenTo(config, NEWS_CHANNEL, {
        onPayload(payload) {
          if (payload.startsWith(sender)) return;
          for (const news of JSON.parse(payload.slice(sender.length)) as News[]) onNews(news);
        },
        onReconnect: onGap,
      }),

    ping: async () => void (await batches.query("select")),
  };
};
