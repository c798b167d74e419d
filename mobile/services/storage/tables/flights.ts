import type { Flight } from "@crownline/core/records/flight";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { balloons } from "./balloons";

export const flights = sqliteTable(
  "flights",
  {
    id: text().primaryKey(),
    status: text().$type<Flight["status"]>().notNull(),
    startedAt: integer().notNull(),
    stoppedAt: integer(),
    takeoffAt: integer(),
    landingAt: integer(),
    landings: integer().notNull(),
    balloonId: text().references(() => balloons.id, { onDelete: "set null" }),
    balloonName: text().notNull(),
    balloonRegistration: text().notNull(),
    passengers: integer().notNull(),
    site: text().notNull(),
    landingPlace: text().notNull(),
    notes: text().notNull(),
    pilotFunction: text().$type<Flight["pilotFunction"]>().notNull(),
    night: integer({ mode: "boolean" }).notNull(),
    tethered: integer({ mode: "boolean" }).notNull(),
    liveRoomId: text(),
    groupCode: text(),
    distanceM: real().notNull(),
    maxAltM: real(),
    maxClimbMs: real(),
    maxSinkMs: real(),
    outline: text({ mode: "json" }).$type<Flight["outline"]>().notNull(),
  },
  (table) => [index("flights_by_status").on(table.status, table.takeoffAt)],
);
