import type { ListedFlight } from "@crownline/core/logbook/listedFlight";
import type { Flight } from "@crownline/core/records/flight";
import { sql } from "drizzle-orm";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { balloons } from "./balloons";

/** Where a track begins and ends. An index serves a query only if both word these alike. */
export const TRACK_ENDS = {
  site: { lat: sql<number>`outline ->> '$[0][0]'`, lon: sql<number>`outline ->> '$[0][1]'` },
  landingPlace: {
    lat: sql<number>`outline ->> '$[#-1][0]'`,
    lon: sql<number>`outline ->> '$[#-1][1]'`,
  },
};

export const LISTED_FIELDS = [
  "takeoffAt",
  "landingAt",
  "id",
  "site",
  "landingPlace",
  "notes",
  "balloonName",
  "balloonRegistration",
  "pilotFunction",
  "distanceM",
  "landings",
] satisfies (keyof ListedFlight)[];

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
  // Holds all that the list and the place names need, so that neither reads the outlines,
  // which are most of the table.
  (table) => [
    index("flights_by_status").on(
      table.status,
      ...LISTED_FIELDS.map((field) => table[field]),
      ...Object.values(TRACK_ENDS).flatMap(({ lat, lon }) => [lat, lon]),
    ),
  ],
);
