import type { BackupRecord } from "@crownline/core/formats/backup/records";
import { getTableColumns, gt, sql } from "drizzle-orm";
import { ROW_TYPES, TABLE_OF } from "./backupTables";
import type { Database } from "./database";
import { loadTrackColumns } from "./trackPoints";

const rowid = sql<number>`rowid`;

/** Reads a row at a time, so memory stays small and a recording can go on between the reads. */
export const forEachStoredRecord = async (
  database: Database,
  visit: (record: BackupRecord) => Promise<void>,
): Promise<void> => {
  for (const type of ROW_TYPES) {
    const table = TABLE_OF[type];
    const query = await database.run(async (orm) =>
      orm
        .select({ rowid, value: getTableColumns(table) })
        .from(table)
        .where(gt(rowid, sql.placeholder("after")))
        .orderBy(rowid)
        .limit(1)
        .prepare(),
    );
    const rowAfter = (after: number) => database.run(() => query.get({ after }));
    for (let row = await rowAfter(-1); row; row = await rowAfter(row.rowid)) {
      const record = { type, value: row.value } as BackupRecord;
      await visit(record);
      if (record.type !== "flight") continue;
      const track = await loadTrackColumns(database, record.value.id);
      if (track.t.length > 0) await visit({ type: "track", value: track });
    }
  }
};
