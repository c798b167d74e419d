import type { ListedFlight } from "@crownline/core/logbook/listedFlight";
import type { NamedPlace } from "@crownline/core/logbook/places";
import type { Flight } from "@crownline/core/records/flight";
import { and, desc, eq, isNotNull, ne, sql } from "drizzle-orm";
import type { Database } from "./database";
import { flights, LISTED_FIELDS, TRACK_ENDS } from "./tables/flights";

export const findFlight = (database: Database, id: string): Promise<Flight | null> =>
  database.run(
    async (orm) => (await orm.select().from(flights).where(eq(flights.id, id)).get()) ?? null,
  );

export const findLatestFlight = (
  database: Database,
  status: Flight["status"],
): Promise<Flight | null> =>
  database.run(async (orm) => {
    const newestFirst = orm
      .select()
      .from(flights)
      .where(eq(flights.status, status))
      .orderBy(desc(status === "saved" ? flights.takeoffAt : flights.startedAt));
    return (await newestFirst.limit(1).get()) ?? null;
  });

/** Newest first. SQLite builds each object: the ORM takes several times as long over thousands. */
export const listSavedFlights = async (database: Database): Promise<ListedFlight[]> => {
  const pairs = LISTED_FIELDS.map((field) => sql`${field}, ${flights[field]}`);
  const listed = sql`json_object(${sql.join(pairs, sql`, `)})`;
  const [row] = await database.run((orm) =>
    orm
      .select({
        json: sql<string>`json_group_array(${listed})`,
      })
      .from(flights)
      .where(eq(flights.status, "saved")),
  );
  return (JSON.parse(row?.json ?? "[]") as ListedFlight[]).sort(
    (a, b) => b.takeoffAt - a.takeoffAt,
  );
};

/** Newest first. */
export const listUnreviewedFlights = (database: Database): Promise<Flight[]> =>
  database.run((orm) =>
    orm.select().from(flights).where(eq(flights.status, "review")).orderBy(desc(flights.startedAt)),
  );

/** Reads nothing if `signal` has aborted by its turn, as for a row that has scrolled past. */
export const loadOutline = (
  database: Database,
  id: string,
  signal: AbortSignal,
): Promise<Flight["outline"]> =>
  database.run(async (orm) => {
    if (signal.aborted) return [];
    const [row] = await orm
      .select({ outline: flights.outline })
      .from(flights)
      .where(eq(flights.id, id));
    return row?.outline ?? [];
  });

/** The named ends of every saved flight that has a track, to about 100 m. */
export const listNamedPlaces = (database: Database): Promise<NamedPlace[]> =>
  database.run((orm) => {
    const ends = (field: keyof typeof TRACK_ENDS) => {
      const { lat, lon } = TRACK_ENDS[field];
      // With GROUP BY, SQLite would leave the index and read every outline.
      return orm
        .selectDistinct({
          name: flights[field],
          lat: sql<number>`round(${lat}, 3)`,
          lon: sql<number>`round(${lon}, 3)`,
        })
        .from(flights)
        .where(and(eq(flights.status, "saved"), ne(flights[field], ""), isNotNull(lat)));
    };
    return ends("site").unionAll(ends("landingPlace"));
  });

export const addFlight = async (database: Database, flight: Flight): Promise<void> => {
  await database.run((orm) => orm.insert(flights).values(flight));
};

/** Writes only the given fields, since the recorder and the live link keep others up to date. */
export const updateFlight = async (
  database: Database,
  id: string,
  change: Partial<Flight>,
): Promise<void> => {
  await database.run((orm) => orm.update(flights).set(change).where(eq(flights.id, id)));
};

/** Its points go with it. */
export const deleteFlight = (database: Database, id: string): Promise<void> =>
  database.run(async (orm) => {
    const isFlight = eq(flights.id, id);
    if ((await orm.$count(flights, and(isFlight, eq(flights.status, "recording")))) > 0) {
      throw new Error("A flight that is being recorded cannot be deleted.");
    }
    await orm.delete(flights).where(isFlight);
  });
