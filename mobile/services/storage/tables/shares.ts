import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { Share } from "../../../types/share";

export const shares = sqliteTable("shares", {
  writeKey: text().primaryKey(),
  // No foreign key: the row outlives a deleted flight until the server has removed the track.
  flightId: text().notNull(),
  serverUrl: text().notNull(),
  withCrew: integer({ mode: "boolean" }).notNull(),
  groupCode: text().notNull(),
  balloonName: text().notNull(),
  stage: text().$type<Share["stage"]>().notNull(),
  farewells: text({ mode: "json" }).$type<Share["farewells"]>().notNull(),
});
