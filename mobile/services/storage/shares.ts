import { roomIdOf } from "@crownline/core/protocol/keys";
import { and, desc, eq, lte, ne, notExists, or } from "drizzle-orm";
import type { Farewell, Share } from "../../types/share";
import type { Database } from "./database";
import { flights } from "./tables/flights";
import { shares } from "./tables/shares";
import { trackPoints } from "./tables/trackPoints";

export const listSharesOf = (database: Database, flightId: string): Promise<Share[]> =>
  database.run((orm) => orm.select().from(shares).where(eq(shares.flightId, flightId)));

/** Those with something left to do. One whose flight has gone, however it went, is to be removed. */
export const listUnfinishedShares = (database: Database): Promise<Share[]> =>
  database.run(async (orm) => {
    const itsFlight = orm.select().from(flights).where(eq(flights.id, shares.flightId));
    await orm
      .update(shares)
      .set({ stage: "removing", farewells: [] })
      .where(and(ne(shares.stage, "removing"), notExists(itsFlight)));
    return orm
      .select()
      .from(shares)
      .where(or(ne(shares.stage, "resting"), ne(shares.farewells, [])));
  });

/** The flight keeps the room and the last group that it was shared with. */
export const saveShare = (database: Database, share: Share): Promise<void> =>
  database.transaction(async (orm) => {
    await orm
      .insert(shares)
      .values(share)
      .onConflictDoUpdate({ target: shares.writeKey, set: share });
    if (share.stage === "resting") return;
    await orm
      .update(flights)
      .set({
        liveRoomId: share.stage === "removing" ? null : roomIdOf(share.writeKey),
        ...(share.groupCode && { groupCode: share.groupCode }),
      })
      .where(eq(flights.id, share.flightId));
  });

export const deleteShare = async (database: Database, writeKey: string): Promise<void> => {
  await database.run((orm) => orm.delete(shares).where(eq(shares.writeKey, writeKey)));
};

/** What is logged after `stoppedAt`, while the recorder watches, is not for sharing. */
export const findLastSharedPoint = (
  database: Database,
  flightId: string,
  stoppedAt: number,
): Promise<Farewell["point"]> =>
  database.run(async (orm) => {
    const { t, lat, lon, altM, vSpeedMs } = trackPoints;
    const newestFirst = orm
      .select({ t, lat, lon, altM, vSpeedMs })
      .from(trackPoints)
      .where(and(eq(trackPoints.flightId, flightId), lte(t, stoppedAt)))
      .orderBy(desc(t));
    return (await newestFirst.limit(1).get()) ?? null;
  });
