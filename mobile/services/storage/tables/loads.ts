import type { Load, LoadDraft } from "@crownline/core/records/load";
import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { flights } from "./flights";

export const loads = sqliteTable("loads", {
  id: text().primaryKey(),
  flightId: text()
    .unique()
    .references(() => flights.id, { onDelete: "cascade" }),
  savedAt: integer().notNull(),
  balloonId: text().notNull(),
  balloonName: text().notNull(),
  emptyWeightKg: real().notNull(),
  envelopeTempC: real().notNull(),
  maxTakeoffMassKg: real(),
  ambientTempC: real().notNull(),
  elevationM: real(),
  pressureHpa: real().notNull(),
  liftKg: real().notNull(),
  ceiling: text({ mode: "json" }).$type<Load["ceiling"]>(),
  limit: text().$type<Load["limit"]>().notNull(),
  limitKg: real().notNull(),
  fuelKg: real().notNull(),
  pilotKg: real().notNull(),
  passengersKg: text({ mode: "json" }).$type<Load["passengersKg"]>().notNull(),
  occupantsKg: real().notNull(),
  takeoffMassKg: real().notNull(),
  payloadKg: real().notNull(),
});

/** At most one row. */
export const loadDraft = sqliteTable("load_draft", {
  id: integer().primaryKey().default(1),
  fields: text({ mode: "json" }).$type<LoadDraft>().notNull(),
});
