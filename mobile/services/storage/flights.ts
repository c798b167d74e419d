import type { Flight } from "@crownline/core/records/flight";
import { desc, eq } from "drizzle-orm";
import type { Database } from "./database";
import { flights } from "./tables/flights";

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
      .orderBy(desc(flights.takeoffAt));
    return (await newestFirst.limit(1).get()) ?? null;
  });
