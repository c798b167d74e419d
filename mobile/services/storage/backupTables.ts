import type { RecordCounts, RecordType } from "@crownline/core/formats/backup/records";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Database } from "./database";
import { balloons } from "./tables/balloons";
import { flights } from "./tables/flights";
import { loadDraft, loads } from "./tables/loads";
import { offlineAreas } from "./tables/offlineAreas";
import { overlays } from "./tables/overlays";

type RowType = Exclude<RecordType, "track">;

/** The tables whose rows are a backup's records, each after those that it refers to. */
export const TABLE_OF: Record<RowType, SQLiteTable> = {
  balloon: balloons,
  flight: flights,
  overlay: overlays,
  offlineArea: offlineAreas,
  load: loads,
  loadDraft,
};

export const ROW_TYPES = Object.keys(TABLE_OF) as RowType[];

export const countRows = (database: Database): Promise<RecordCounts> =>
  database.run(async (orm) => {
    const counts: RecordCounts = {};
    for (const type of ROW_TYPES) counts[type] = await orm.$count(TABLE_OF[type]);
    return counts;
  });
