import type { Bounds } from "@crownline/core/flight/geo";
import type { OfflineArea } from "@crownline/core/records/offlineArea";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const offlineAreas = sqliteTable("offline_areas", {
  id: text().primaryKey(),
  name: text().notNull(),
  bounds: text({ mode: "json" }).$type<Bounds>().notNull(),
  minZoom: integer().notNull(),
  maxZoom: integer().notNull(),
  tileCount: integer().notNull(),
  storedCount: integer().notNull(),
  bytes: integer().notNull(),
  status: text().$type<OfflineArea["status"]>().notNull(),
  problem: text().$type<OfflineArea["problem"]>(),
  createdAt: integer().notNull(),
});
