import type { BackupRecord } from "@crownline/core/formats/backup/records";
import type { Settings } from "@crownline/core/records/settings";
import { ROW_TYPES, TABLE_OF } from "./backupTables";
import type { Database } from "./database";
import { restores } from "./tables/restores";
import { insertTrackColumns } from "./trackPoints";

/** Stores each record, and resolves to the settings that go with them. */
export type Refill = (store: (record: BackupRecord) => Promise<void>) => Promise<Partial<Settings>>;

/** All or nothing. Either way the restore stays on record until `forgetRestore`. */
export const replaceRecords = async (database: Database, refill: Refill): Promise<void> => {
  await database.run((orm) => orm.insert(restores).values({ settings: null }));
  await database.transaction(async (orm, connection) => {
    for (const type of [...ROW_TYPES].reverse()) await orm.delete(TABLE_OF[type]);
    const settings = await refill(async ({ type, value }) => {
      if (type === "track") await insertTrackColumns(connection, value);
      else await orm.insert(TABLE_OF[type]).values(value);
    });
    await orm.update(restores).set({ settings });
  });
};

export const findRestore = (
  database: Database,
): Promise<typeof restores.$inferSelect | undefined> =>
  database.run((orm) => orm.select().from(restores).get());

export const forgetRestore = (database: Database): Promise<void> =>
  database.run(async (orm, connection) => {
    // The write-ahead log has grown as large as the logbook, and would stay so.
    await connection.exec("PRAGMA wal_checkpoint(TRUNCATE)");
    await orm.delete(restores);
  });
