import type { BackupRecord } from "@crownline/core/formats/backup/records";
import { TRACK_COLUMNS, type TrackColumns } from "@crownline/core/formats/backup/trackColumns";
import { eq, getTableColumns, gt, sql } from "drizzle-orm";
import { ROW_TYPES, TABLE_OF } from "./backupTables";
import type { Database } from "./database";
import { trackPoints } from "./tables/trackPoints";

const rowid = sql<number>`rowid`;

const loadTrackColumns = async (database: Database, flightId: string): Promise<TrackColumns> => {
  const rows = await database.run((orm) =>
    orm
      .select(Object.fromEntries(TRACK_COLUMNS.map((name) => [name, trackPoints[name]])))
      .from(trackPoints)
      .where(eq(trackPoints.flightId, flightId))
      .orderBy(trackPoints.t)
      .values(),
  );
  const columns = TRACK_COLUMNS.map((name, index) => [name, rows.map((row) => row[index])]);
  return { flightId, ...Object.fromEntries(columns) };
};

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
