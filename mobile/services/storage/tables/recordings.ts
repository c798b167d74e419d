import type { TrackerState } from "@crownline/core/flight/tracker";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { flights } from "./flights";

/** What the recorder needs after a restart. A row lasts while its flight is recorded or watched. */
export const recordings = sqliteTable("recordings", {
  flightId: text()
    .primaryKey()
    .references(() => flights.id, { onDelete: "cascade" }),
  tracker: text({ mode: "json" }).$type<TrackerState>().notNull(),
  stopsAt: integer(),
  keptLandingAt: integer(),
  dateShiftMs: integer().notNull(),
});
