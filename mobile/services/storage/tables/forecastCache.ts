import type { Forecast } from "@crownline/core/protocol/forecast";
import { primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const forecastCache = sqliteTable(
  "forecast_cache",
  {
    lat: real().notNull(),
    lon: real().notNull(),
    elevationM: real().notNull(),
    fetchedAt: text().notNull(),
    hourly: text({ mode: "json" }).$type<Forecast["hourly"]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lat, table.lon] })],
);
