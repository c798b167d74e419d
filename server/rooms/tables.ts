import type { FlightStatus } from "@crownline/core/protocol/fields";
import { not } from "drizzle-orm";
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

// Ids are 32 hex digits, which `uuid` packs into 16 bytes. Times are milliseconds since 1970.
const time = (name: string) => bigint(name, { mode: "number" }).notNull();

export const rooms = pgTable(
  "rooms",
  {
    id: uuid("id").primaryKey(),
    writtenAt: time("written_at"),
    groupId: uuid("group_id"),
    bandHeightM: integer("band_height_m"),
    /** Goes on counting once the room is full. */
    pointsOffered: integer("points_offered").notNull().default(0),
    removed: boolean("removed").notNull().default(false),
  },
  (table) => [index("rooms_by_group").on(table.groupId)],
);

// No foreign key, which would cost a look-up a point: each write locks its room's row instead.
export const points = pgTable(
  "points",
  {
    roomId: uuid("room_id").notNull(),
    t: time("t"),
    lat: doublePrecision("lat").notNull(),
    lon: doublePrecision("lon").notNull(),
    altM: doublePrecision("alt_m").notNull(),
    vSpeedMs: doublePrecision("v_speed_ms"),
    groupId: uuid("group_id"),
    forCrew: boolean("for_crew").notNull(),
    name: text("name").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.roomId, table.t] }),
    index("group_only_points").on(table.t).where(not(table.forCrew)),
  ],
);

/** A room's latest status that the crew may see, and its latest that they may not. */
export const statuses = pgTable(
  "statuses",
  {
    roomId: uuid("room_id").notNull(),
    forCrew: boolean("for_crew").notNull(),
    t: time("t"),
    status: text("status").$type<FlightStatus>().notNull(),
    statusAt: time("status_at"),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.forCrew] })],
);
