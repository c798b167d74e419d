import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { SqlConnection, SqlValue } from "../../types/system";
import { createQueue, type Queue } from "../queue";
import migrations from "./migrations/bundle.json";

type Orm = SqliteRemoteDatabase;

/** `connection` is for bulk work, where building statements through the ORM costs too much. */
type Work<Result> = (orm: Orm, connection: SqlConnection) => PromiseLike<Result>;

/**
 * All work waits in one queue, since any query on the connection would join an open transaction.
 * Work must therefore use the `orm` that it is given, and never call the database again.
 */
export type Database = {
  run<Result>(work: Work<Result>): Promise<Result>;
  transaction<Result>(work: Work<Result>): Promise<Result>;
};

// The ORM's own error quotes the query's values: positions, notes and keys.
const throwWithoutValues = (error: unknown): never => {
  throw error instanceof DrizzleQueryError ? error.cause : error;
};

const migrate: Work<void> = async (_orm, connection) => {
  const [row] = await connection.query("PRAGMA user_version", []);
  const pending = migrations.slice(Number(row?.[0]));
  if (pending.length === 0) return;
  for (const statement of pending.flat()) await connection.exec(statement);
  await connection.exec(`PRAGMA user_version = ${migrations.length}`);
};

export const openDatabase = async (connection: SqlConnection): Promise<Database> => {
  const orm = drizzle(
    async (sql, params: SqlValue[], method) => {
      const rows = await connection.query(sql, params);
      // For "get", drizzle expects the row itself, and undefined when there is none.
      return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    },
    // This driver reads `casing` only from its third argument.
    undefined,
    { casing: "snake_case" },
  );
  const queue = createQueue();
  const enqueue: Queue = (work) => queue(work).catch(throwWithoutValues);
  const database: Database = {
    run: (work) => enqueue(() => work(orm, connection)),
    transaction: (work) =>
      enqueue(async () => {
        await connection.exec("BEGIN IMMEDIATE");
        try {
          const result = await work(orm, connection);
          await connection.exec("COMMIT");
          return result;
        } catch (error) {
          // After a full disk SQLite has rolled back already, and refuses to do so again.
          await connection.exec("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
  };
  // With foreign keys on, a migration that rebuilds a table would delete its dependent rows.
  await connection.exec("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF");
  await database.transaction(migrate);
  await connection.exec("PRAGMA foreign_keys = ON");
  return database;
};
