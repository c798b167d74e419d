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

/** A pilot is in one basket at a time, so this is false if another flight shares any of its time. */
export const addFlightUnlessLogged = (
  database: Database,
  flight: Flight,
  points: readonly TrackPoint[],
): Promise<boolean> =>
  database.transaction(async (orm, connection) => {
    const start = flight.takeoffAt ?? flight.startedAt;
    const end = flight.landingAt ?? flight.stoppedAt;
    const overlaps = sql`coalesce(${flights.takeoffAt}, ${flights.startedAt}) < ${end}
      AND coalesce(${flights.landingAt}, ${flights.stoppedAt}, ${end}) > ${start}`;
    if ((await orm.$count(flights, overlaps)) > 0) return false;
    await orm.insert(flights).values(flight);
    await insertPoints(connection, flight.id, points);
    return true;
  });
