import { indexAt } from "@crownline/core/flight/series";
import type { TrackSample } from "@crownline/core/flight/track";
import type { FlightStatus, LivePoint } from "@crownline/core/protocol/fields";
import type { ServerMessage } from "@crownline/core/protocol/messages";
import type { RoomReply } from "@crownline/core/protocol/replies";

export type RoomPoint = TrackSample & { vSpeedMs: number | undefined };

/** All that the page knows of the flight. Times are on the server's clock. */
export type Room = {
  name: string;
  status: FlightStatus | "removed";
  statusAt: number | null;
  bandHeightM: number;
  /** Oldest first. The array only grows at its end: any other change makes a new one. */
  points: RoomPoint[];
  /** The moment up to which nothing is missing. */
  heardAt: number;
  /** When the newest position came in, if this page saw it come. */
  movedAt: number;
};

export const emptyRoom = (): Room => ({
  name: "",
  status: "waiting",
  statusAt: null,
  bandHeightM: 0,
  points: [],
  heardAt: 0,
  movedAt: 0,
});

/** True if it is the newest. */
const addPoint = (room: Room, { t: time, lat, lon, altM, vSpeedMs }: LivePoint): boolean => {
  const point = { t: Date.parse(time), lat, lon, altM, vSpeedMs };
  const { points } = room;
  const place = indexAt(points, point.t);
  if (place === points.length) return points.push(point) > 0;
  if (points[place]?.t !== point.t) {
    room.points = [...points.slice(0, place), point, ...points.slice(place)];
  }
  return false;
};

export const applyReply = (room: Room, reply: RoomReply): void => {
  room.name = reply.name;
  room.status = reply.status;
  room.statusAt = reply.statusAt === null ? null : Date.parse(reply.statusAt);
  room.bandHeightM = reply.bandHeightM;
  room.heardAt = Date.parse(reply.serverTime);
  for (const point of reply.points) addPoint(room, point);
};

export const applyMessage = (room: Room, message: ServerMessage): void => {
  if ("serverTime" in message) room.heardAt = Date.parse(message.serverTime);
  if (message.type === "pos") {
    if (!addPoint(room, message)) return;
    room.name = message.name;
    room.movedAt = room.heardAt;
  } else if (message.type === "status") {
    room.status = message.status;
    room.statusAt = Date.parse(message.statusAt);
  } else if (message.type === "bands") {
    room.bandHeightM = message.bandHeightM;
  } else if (message.type === "removed") {
    Object.assign(room, emptyRoom(), { status: "removed" });
  }
};
