import { integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { flights } from "./flights";

export const trackPoints = sqliteTable(
  "track_points",
  {
    flightId: text()
      .notNull()
      .references(() => flights.id, { onDelete: "cascade" }),
    t: integer().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    altM: real().notNull(),
    gpsAltM: real().notNull(),
    baroAltM: real(),
    accuracyM: real().notNull(),
    speedMs: real().notNull(),
    headingDeg: real().notNull(),
    vSpeedMs: real(),
  },
  (table) => [primaryKey({ columns: [table.flightId, table.t] })],
);
