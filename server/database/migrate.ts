import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { join } from "node:path";
import { Client } from "pg";
import { rootCause } from "../logging";
import { connectionConfig } from "./database";

// This also holds for the built server, in server/dist.
const MIGRATIONS = join(__dirname, "../migrations");

const connectAndMigrate = async (url: string): Promise<void> => {
  const client = new Client(connectionConfig(url)).on("error", () => undefined);
  try {
    await client.connect();
    // In another encoding, one pilot's name could fail a batch that holds everybody's points.
    const { rowCount } = await client.query("select where getdatabaseencoding() = 'UTF8'");
    if (rowCount === 0) throw new Error("its encoding is not UTF8");
    // Instances that start together take turns. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('crownline migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS });
  } finally {
    await client.end();
  }
};

export const migrateDatabase = (url: string): Promise<void> =>
  connectAndMigrate(url).catch((error: Error) => {
    const { message, code } = rootCause(error);
    throw new Error(`PostgreSQL at DATABASE_URL cannot be used: ${message || code}`);
  });
