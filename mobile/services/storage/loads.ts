import type { Load, LoadDraft } from "@crownline/core/records/load";
import { and, desc, eq, gte, isNull, ne, notExists, or } from "drizzle-orm";
import type { Database } from "./database";
import { flights } from "./tables/flights";
import { loadDraft, loads } from "./tables/loads";

const RECENT_FLIGHTS = 20;

export const findLoadDraft = (database: Database): Promise<LoadDraft | null> =>
  database.run(async (orm) => (await orm.select().from(loadDraft).get())?.fields ?? null);

export const saveLoadDraft = async (database: Database, fields: LoadDraft): Promise<void> => {
  await database.run((orm) =>
    orm
      .insert(loadDraft)
      .values({ fields })
      .onConflictDoUpdate({ target: loadDraft.id, set: { fields } }),
  );
};

const ofFlight = (flightId: string | null) =>
  flightId === null ? isNull(loads.flightId) : eq(loads.flightId, flightId);

export const findLoad = (database: Database, flightId: string): Promise<Load | null> =>
  database.run(
    async (orm) => (await orm.select().from(loads).where(ofFlight(flightId)).get()) ?? null,
  );

/** Replaces the load that the flight had, or the one that was waiting for a flight. */
export const saveLoad = (database: Database, load: Load): Promise<void> =>
  database.transaction(async (orm) => {
    await orm.delete(loads).where(ofFlight(load.flightId));
    await orm.insert(loads).values(load);
  });

/** Gives the waiting load, if it is recent enough, to a flight that has none and is in no other balloon. */
export const claimWaitingLoad = async (
  database: Database,
  flightId: string,
  savedSince: number,
): Promise<void> => {
  await database.run((orm) =>
    orm
      .update(loads)
      .set({ flightId })
      .where(
        and(
          ofFlight(null),
          gte(loads.savedAt, savedSince),
          notExists(orm.select().from(loads).where(ofFlight(flightId))),
          notExists(
            orm
              .select()
              .from(flights)
              .where(and(eq(flights.id, flightId), ne(flights.balloonId, loads.balloonId))),
          ),
        ),
      ),
  );
};

/** Newest first, without those of other balloons. */
export const listFlightsForLoad = (database: Database, balloonId: string) =>
  database.run((orm) =>
    orm
      .select({
        id: flights.id,
        status: flights.status,
        startedAt: flights.startedAt,
        takeoffAt: flights.takeoffAt,
        site: flights.site,
        balloonName: flights.balloonName,
        loadSavedAt: loads.savedAt,
      })
      .from(flights)
      .leftJoin(loads, eq(loads.flightId, flights.id))
      .where(or(isNull(flights.balloonId), eq(flights.balloonId, balloonId)))
      .orderBy(desc(flights.startedAt))
      .limit(RECENT_FLIGHTS),
  );
