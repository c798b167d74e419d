import { MAX_ROOM_POINTS } from "@crownline/core/protocol/limits";
import { randomBytes } from "node:crypto";
import { createScratchDatabase } from "../../test/scratchDatabase";
import { until } from "../../test/server/clients";
import { createMemoryRooms } from "../../test/stand-ins/memoryRoomStore";
import { openDatabase } from "../database/database";
import { migrateDatabase } from "../database/migrate";
import { createPostgresRoomStore } from "./postgresStore";

const NOW = 1_800_000_000_000;
const newId = () => randomBytes(16).toString("hex");
const place = { lat: 47.123456789, lon: -0.000001234, altM: -12.5, vSpeedMs: null };
const shared = (roomId, t) => ({ roomId, t, forCrew: true, groupId: null });
const pos = (roomId, t, more = {}) => ({
  ...{ kind: "pos", name: "Morning Star", ...place },
  ...{ ...shared(roomId, t), ...more },
});
const status = (roomId, t, value, more = {}) => ({
  ...{ kind: "status", status: value, statusAt: t - 1 },
  ...{ ...shared(roomId, t), ...more },
});
const join = (roomId, bandHeightM) => ({ kind: "join", roomId, bandHeightM });

const inMemory = async () => ({ open: createMemoryRooms(), close: async () => undefined });
const inPostgres = async () => {
  const scratch = await createScratchDatabase();
  await migrateDatabase(scratch.url);
  const database = openDatabase(scratch.url);
  return {
    open: () => createPostgresRoomStore(database),
    close: () => database.close().then(scratch.drop),
  };
};

describe.each([
  ["memory", inMemory],
  ["PostgreSQL", inPostgres],
])("rooms in %s", (_name, start) => {
  let rooms, store, room;
  beforeAll(async () => void (rooms = await start()));
  afterAll(() => rooms.close());
  beforeEach(() => void ([store, room] = [rooms.open(), newId()]));

  const timesIn = async (roomId, after?) =>
    (await store.readRoom(roomId, after)).points.map(({ t }) => t);

  test("gives back what was written, to the last digit", async () => {
    const name = `"Ørn" \\ {a,b} 気球 🎈'); --`;
    const batch = [join(room, 150), pos(room, 10, { name }), status(room, 9, "flying")];
    expect(await store.write(batch, NOW)).toEqual(["stored", "stored", "stored"]);
    expect(await store.readRoom(room)).toEqual({
      ...{ name, status: "flying", statusAt: 8, bandHeightM: 150 },
      points: [{ t: 10, ...place }],
    });
  });

  test("has no room until it has a point, but keeps what came before", async () => {
    await store.write([status(room, 5, "waiting"), join(room, 50), join(room, null)], NOW);
    expect(await store.readRoom(room)).toBe("not_found");
    await store.write([join(room, null), pos(room, 6)], NOW);
    expect(await store.readRoom(room)).toMatchObject({ status: "waiting", bandHeightM: 50 });
  });

  test("keeps the first of a repeated time, and puts late points in order", async () => {
    await store.write([pos(room, 30, { name: "Newest" }), pos(room, 30, { altM: 1 })], NOW);
    const late = [pos(room, 10), pos(room, 30, { altM: 2 }), pos(room, 20)];
    expect(await store.write(late, NOW)).toEqual(["stored", "stored", "stored"]);
    expect(await store.readRoom(room)).toMatchObject({
      name: "Newest",
      points: [10, 20, 30].map((t) => ({ t, ...place })),
    });
    expect(await timesIn(room, 10)).toEqual([20, 30]);
    expect(await timesIn(room, 30)).toEqual([]);
  });

  test("lets the latest status stand", async () => {
    await store.write([pos(room, 1), status(room, 5, "flying"), status(room, 9, "landed")], NOW);
    expect(await store.write([status(room, 7, "flying")], NOW)).toEqual(["outdated"]);
    expect(await store.readRoom(room)).toMatchObject({ status: "landed", statusAt: 8 });
  });

  test("keeps from the crew what was shared with the group alone", async () => {
    const hidden = { forCrew: false, groupId: newId() };
    await store.write([pos(room, 1), status(room, 1, "flying")], NOW);
    const before = await store.readRoom(room);
    const writes = [pos(room, 2, { ...hidden, name: "Other" }), status(room, 2, "landed", hidden)];
    await store.write(writes, NOW);
    expect(await store.readRoom(room)).toEqual(before);
    expect(await store.readGroup(hidden.groupId, 0)).toEqual(expect.arrayContaining(writes));
  });

  test("gives a group only the recent points that were shared with it", async () => {
    const [groupId, otherGroup] = [newId(), newId()];
    const wanted = pos(room, 400_000, { groupId });
    const earlier = [pos(room, 1, { groupId }), pos(room, 200_000, { groupId: otherGroup })];
    await store.write([...earlier, pos(room, 300_000), wanted], NOW);
    expect(await store.readGroup(groupId, 100_000)).toEqual([wanted]);
  });

  test("takes exactly 50,000 points, and still acknowledges a repeat", async () => {
    const almost = Array.from({ length: MAX_ROOM_POINTS - 1 }, (_, t) => pos(room, t));
    while (almost.length > 0) await store.write(almost.splice(0, 2000), NOW);
    const batch = [pos(room, 7), pos(room, 60_000), pos(room, 60_001), pos(newId(), 1)];
    expect(await store.write(batch, NOW)).toEqual(["stored", "stored", "room_full", "stored"]);
    const next = [pos(room, 60_002), pos(room, 60_000), status(room, 60_003, "landed")];
    expect(await store.write(next, NOW)).toEqual(["room_full", "stored", "stored"]);
    expect(await timesIn(room)).toHaveLength(MAX_ROOM_POINTS);
  });

  test("refuses every write to a removed room, and no other", async () => {
    const neighbour = newId();
    await store.write([pos(room, 1)], NOW);
    await store.remove(room, NOW);
    const batch = [pos(neighbour, 2), pos(room, 2), status(room, 2, "landed"), join(room, 50)];
    expect(await store.write(batch, NOW)).toEqual(["stored", ...Array(3).fill("room_removed")]);
    expect(await store.readRoom(room)).toBe("room_removed");
    expect(await timesIn(neighbour)).toEqual([2]);
  });

  test("lets two instances write the same rooms in opposite orders", async () => {
    const ids = Array.from({ length: 200 }, newId);
    for (let t = 0; t < 10; t += 2) {
      const [up, down] = [ids.map((id) => pos(id, t)), ids.map((id) => pos(id, t + 1)).reverse()];
      await Promise.all([store.write(up, NOW), rooms.open().write(down, NOW)]);
    }
    expect(await timesIn(ids[0])).toHaveLength(10);
  });

  test("expires whole rooms by their last write, and group-only points by their age", async () => {
    const old = Array.from({ length: 60 }, newId);
    const hidden = { forCrew: false, groupId: newId() };
    const oldWrites = old.flatMap((id) => [pos(id, 1), status(id, 1, "landed")]);
    await store.write([...oldWrites, pos(room, 1), pos(room, 2, hidden)], 100);
    await store.write([pos(room, 90_000, hidden)], 300);
    await store.expire({ rooms: 200, groupPoints: 50_000 });

    for (const id of old) expect(await store.readRoom(id)).toBe("not_found");
    expect(await timesIn(room)).toEqual([1]);
    expect(await store.readGroup(hidden.groupId, 0)).toEqual([pos(room, 90_000, hidden)]);
    await store.write([pos(old[0], 5)], NOW);
    expect(await store.readRoom(old[0])).toMatchObject({ status: null, points: [{ t: 5 }] });
  });

  test("tells the other instances, in order, all that it stored and nothing else", async () => {
    const [removed, heard, echoed] = [newId(), [], []];
    const stops = [
      await rooms.open().listen({ onNews: (news) => heard.push(news), onGap() {} }),
      await store.listen({ onNews: (news) => echoed.push(news), onGap() {} }),
    ];
    const widest = { name: "気".repeat(40), groupId: newId(), vSpeedMs: -1.2345678901234567e-5 };
    const batch = Array.from({ length: 500 }, (_, t) => pos(room, t, widest));
    await store.remove(removed, NOW);
    await store.write([pos(removed, 1), ...batch], NOW);
    await store.announce([{ kind: "recount" }]);

    await until(() => heard.length >= 502);
    expect(heard).toEqual([{ kind: "removed", roomId: removed }, ...batch, { kind: "recount" }]);
    expect(echoed).toEqual([]);
    await Promise.all(stops.map((stop) => stop()));
  });
});
