import type { Settings } from "@crownline/core/records/settings";
import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Holds one row while a restore runs, so that the next start can tell how a killed one ended. */
export const restores = sqliteTable("restores", {
  /** Set along with the restored data. Settings live outside SQLite, and are written after it. */
  settings: text({ mode: "json" }).$type<Partial<Settings>>(),
});
