import { and, desc, eq, gt, gte, sql } from "drizzle-orm";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";
import type { RoomStore, StoredPoint } from "./store";
import { points, rooms, statuses } from "./tables";
import { TRAIL_STEP_MS } from "./trail";

const POINT = {
  t: points.t,
  lat: points.lat,
  lon: points.lon,
  altM: points.altM,
  vSpeedMs: points.vSpeedMs,
};
const STATUS = { status: statuses.status, statusAt: statuses.statusAt };

export const readRoom = async (
  db: NodePgDatabase,
  roomId: string,
  after?: number,
): ReturnType<RoomStore["readRoom"]> => {
  const shown = and(eq(points.roomId, roomId), points.forCrew);
  const newest = db
    .select({ name: points.name })
    .from(points)
    .where(shown)
    .orderBy(desc(points.t))
    .limit(1);
  const [room] = await db
    .select({
      ...STATUS,
      removed: rooms.removed,
      bandHeightM: rooms.bandHeightM,
      name: sql<string | null>`${newest}`,
    })
    .from(rooms)
    .leftJoin(statuses, and(eq(statuses.roomId, rooms.id), statuses.forCrew))
    .where(eq(rooms.id, roomId));
  if (!room) return "not_found";
  const { removed, name, ...details } = room;
  if (removed) return "room_removed";
  if (name === null) return "not_found";

  // The query builder's mapping of rows would double the time that a long track takes.
  const { rows: track } = await db.execute<StoredPoint>(sql`
    select t::float8, lat, lon, alt_m as "altM", v_speed_ms as "vSpeedMs" from ${points}
    where ${and(shown, after === undefined ? undefined : gt(points.t, after))}
    order by ${points.t}`);
  return { ...details, name, points: track };
};

export const readGroup = async (
  db: NodePgDatabase,
  groupId: string,
  since: number,
): ReturnType<RoomStore["readGroup"]> => {
  const roomId = sql<string>`replace(${rooms.id}::text, '-', '')`;
  const step = sql`${points.t} / ${sql.raw(String(TRAIL_STEP_MS))}`;
  const [trails, states] = await Promise.all([
    db
      .selectDistinctOn([rooms.id, step], {
        ...POINT,
        roomId,
        name: points.name,
        forCrew: points.forCrew,
      })
      .from(rooms)
      .innerJoin(points, eq(points.roomId, rooms.id))
      .where(and(eq(rooms.groupId, groupId), eq(points.groupId, groupId), gte(points.t, since)))
      .orderBy(rooms.id, step, desc(points.t)),
    db
      .select({ ...STATUS, roomId, t: statuses.t, forCrew: statuses.forCrew })
      .from(rooms)
      .innerJoin(statuses, eq(statuses.roomId, rooms.id))
      .where(eq(rooms.groupId, groupId)),
  ]);
  return [
    ...trails.map((point) => ({ ...point, kind: "pos" as const, groupId })),
    ...states.map((state) => ({ ...state, kind: "status" as const, groupId })),
  ];
};
