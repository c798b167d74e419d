import { MAX_ROOM_POINTS } from "@crownline/core/protocol/limits";
import type {
  News,
  NewsListener,
  PointWrite,
  RoomStore,
  RoomWrite,
  StatusWrite,
  WriteOutcome,
} from "@crownline/server/rooms/store";

type Room = {
  writtenAt: number;
  removed: boolean;
  bandHeightM: number | null;
  points: Map<number, PointWrite>;
  /** By whether the crew may see it. */
  statuses: Map<boolean, StatusWrite>;
};

const emptyRoom = (writtenAt: number): Room => ({
  writtenAt,
  removed: false,
  bandHeightM: null,
  points: new Map(),
  statuses: new Map(),
});

const trackOf = (room: Room): PointWrite[] => [...room.points.values()].sort((a, b) => a.t - b.t);

/** Rooms in memory. Each call of the result is one more server instance's store on those rooms. */
export const createMemoryRooms = (): (() => RoomStore) => {
  const rooms = new Map<string, Room>();
  const listeners = new Map<RoomStore, NewsListener>();

  const writeOne = (write: RoomWrite, now: number): WriteOutcome => {
    const room = rooms.get(write.roomId) ?? emptyRoom(now);
    rooms.set(write.roomId, room);
    if (room.removed) return "room_removed";
    room.writtenAt = now;
    if (write.kind === "join") {
      room.bandHeightM = write.bandHeightM ?? room.bandHeightM;
    } else if (write.kind === "status") {
      if (write.t < (room.statuses.get(write.forCrew)?.t ?? -Infinity)) return "outdated";
      room.statuses.set(write.forCrew, write);
    } else if (!room.points.has(write.t)) {
      if (room.points.size >= MAX_ROOM_POINTS) return "room_full";
      room.points.set(write.t, write);
    }
    return "stored";
  };

  return () => {
    const announce = async (news: News[]) => {
      for (const [other, { onNews }] of listeners) if (other !== store) news.forEach(onNews);
    };

    const store: RoomStore = {
      async write(batch, now) {
        const outcomes = batch.map((write) => writeOne(write, now));
        await announce(batch.filter((_, place) => outcomes[place] === "stored"));
        return outcomes;
      },
      async remove(roomId, now) {
        rooms.set(roomId, { ...emptyRoom(now), removed: true });
        await announce([{ kind: "removed", roomId }]);
      },
      async readRoom(roomId, after = -Infinity) {
        const room = rooms.get(roomId) ?? emptyRoom(0);
        const track = trackOf(room).filter(({ forCrew }) => forCrew);
        const newest = track.at(-1);
        if (!newest) return room.removed ? "room_removed" : "not_found";
        const { status = null, statusAt = null } = room.statuses.get(true) ?? {};
        const points = track
          .filter(({ t }) => t > after)
          .map(({ t, lat, lon, altM, vSpeedMs }) => ({ t, lat, lon, altM, vSpeedMs }));
        return { name: newest.name, status, statusAt, bandHeightM: room.bandHeightM, points };
      },
      readGroup: async (groupId, since) =>
        [...rooms.values()]
          .flatMap((room) => [
            ...trackOf(room).filter(({ t }) => t >= since),
            ...room.statuses.values(),
          ])
          .filter((write) => write.groupId === groupId),
      async expire(before) {
        for (const [roomId, { writtenAt, points }] of rooms) {
          if (writtenAt < before.rooms) rooms.delete(roomId);
          for (const { t, forCrew } of points.values()) {
            if (!forCrew && t < before.groupPoints) points.delete(t);
          }
        }
      },
      announce,
      async listen(listener) {
        listeners.set(store, listener);
        return async () => void listeners.delete(store);
      },
      ping: async () => undefined,
    };
    return store;
  };
};
