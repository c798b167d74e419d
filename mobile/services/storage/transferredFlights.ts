import type { TrackPoint } from "@crownline/core/flight/track";
import type { LoggedFlight } from "@crownline/core/formats/export/logbookCsv";
import type { Flight } from "@crownline/core/records/flight";
import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Database } from "./database";
import { flights } from "./tables/flights";
import { insertPoints } from "./trackPoints";

export const listFlightIds = async (database: Database): Promise<string[]> =>
  (await database.run((orm) => orm.select({ id: flights.id }).from(flights))).map(({ id }) => id);

/** Every saved flight, oldest first. */
export const listLoggedFlights = (database: Database): Promise<LoggedFlight[]> => {
  const { outline, takeoffAt, landingAt, ...others } = getTableColumns(flights);
  return database.run((orm) =>
    orm
      .select({
        ...others,
        takeoffAt: sql<number>`${takeoffAt}`,
        landingAt: sql<number>`${landingAt}`,
      })
      .from(flights)
      .where(eq(flights.status, "saved"))
      .orderBy(takeoffAt),
  );
};

/** A pilot is in one basket at a time, so this gives any flight that shares its time instead. */
export const addFlightUnlessLogged = (
  database: Database,
  flight: Flight,
  points: readonly TrackPoint[],
): Promise<Flight | undefined> =>
  database.transaction(async (orm, connection) => {
    const start = flight.takeoffAt ?? flight.startedAt;
    const end = flight.landingAt ?? flight.stoppedAt;
    // A logger that was left on the ground does not keep the flight out.
    const otherStart =
      flight.takeoffAt === null
        ? sql`coalesce(${flights.takeoffAt}, ${flights.startedAt})`
        : flights.takeoffAt;
    const overlaps = sql`${otherStart} < ${end}
      AND coalesce(${flights.landingAt}, ${flights.stoppedAt}, ${end}) > ${start}`;
    const logged = await orm.select().from(flights).where(overlaps).limit(1).get();
    if (logged) return logged;
    await orm.insert(flights).values(flight);
    await insertPoints(connection, flight.id, points);
    return undefined;
  });
