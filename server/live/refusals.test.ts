import { MINUTE_MS, toIso } from "@crownline/core/time";
import { connectClient, connectPilot, fetchRoom, newFlightKeys } from "../../test/server/clients";
import { createDeployment } from "../../test/server/deployment";

let deployment, url, now;
beforeAll(async () => {
  deployment = await createDeployment();
  ({ url } = await deployment.start());
  now = deployment.clock.now();
});
afterAll(() => deployment.close());

const keys = newFlightKeys();

test.each([
  ["another flight's key", { writeKey: newFlightKeys().writeKey }, "bad_key"],
  ["the crew link as its key", { writeKey: keys.roomId }, "bad_key"],
  ["a short group code", { groupCode: "a-b c" }, "bad_group_code"],
  ["a group code with punctuation", { groupCode: "bristol!" }, "bad_group_code"],
  ["a pilot id as its room", { roomId: keys.pilotId, writeKey: undefined }, "malformed"],
  ["a band height out of range", { bandHeightM: 5 }, "malformed"],
])("a join with %s is refused, and the socket closed", async (_what, fields, code) => {
  const client = await connectClient(url);
  client.send({ type: "join", ...keys, ...fields });
  expect(await client.next("error")).toMatchObject({ code });
  expect(await client.closed).toBe(1008);
  expect(client.all("joined")).toEqual([]);
});

test("neither a crew link nor a stranger can publish", async () => {
  const pilot = await connectPilot(url);
  await pilot.report(now - 1);
  const before = await fetchRoom(url, pilot.roomId);
  const crew = await connectClient(url);
  crew.send({ type: "join", roomId: pilot.roomId, bandHeightM: 25 });

  for (const [client, code] of [
    [crew, "read_only"],
    [await connectClient(url), "not_joined"],
  ]) {
    client.send(pilot.position(now));
    client.send({ type: "status", t: toIso(now), status: "landed" });
    expect(await client.next("error")).toMatchObject({ code, of: "pos", t: toIso(now) });
    expect(await client.next("error")).toMatchObject({ code, of: "status" });
  }
  expect(await fetchRoom(url, pilot.roomId)).toEqual(before);
});

test("a pilot cannot pose as another", async () => {
  const [pilot, { pilotId, roomId }] = [await connectPilot(url), newFlightKeys()];
  for (const fields of [{ pilotId }, { roomId }, { pilotId, roomId }]) {
    expect(await pilot.report(now, fields)).toMatchObject({ code: "wrong_room" });
  }
  expect(await fetchRoom(url, roomId)).toMatchObject({ code: "not_found" });
});

test("a pilot who joins another room as its crew can publish to neither", async () => {
  const [pilot, other] = [await connectPilot(url), newFlightKeys()];
  pilot.send({ type: "join", roomId: other.roomId });
  expect(await pilot.report(now, other)).toMatchObject({ code: "read_only" });
  expect(await pilot.report(now)).toMatchObject({ code: "read_only" });
});

test("a socket may join its room again and again, but cannot open rooms without end", async () => {
  const pilot = await connectPilot(url);
  await pilot.join({ bandHeightM: 50 });
  for (let flight = 2; flight <= 5; flight++) pilot.send({ type: "join", ...newFlightKeys() });
  expect(await pilot.next("error")).toMatchObject({ message: expect.stringMatching(/new socket/) });
  expect(await pilot.closed).toBe(1008);
});

test("a time may be 5 minutes ahead, and no more", async () => {
  const [pilot, limit] = [await connectPilot(url), now + 5 * MINUTE_MS];
  expect(await pilot.report(limit + 1)).toMatchObject({ code: "future_time" });
  expect(await pilot.declare(limit + 1, "landed")).toMatchObject({ code: "future_time" });
  expect(await pilot.report(limit)).toMatchObject({ type: "ack" });
});

test.each([
  ["name", "n".repeat(41)],
  ["lat", 90.1],
  ["lon", "7"],
  ["altM", null],
  ["t", "2026-02-30T00:00:00Z"],
])("a bad %s is named, and the socket stays usable", async (field, value) => {
  const pilot = await connectPilot(url);
  const refusal = await pilot.report(now, { [field]: value });
  expect(refusal).toMatchObject({
    code: "malformed",
    message: expect.stringMatching(`^${field}: `),
  });
  expect(await pilot.report(now, { name: "n".repeat(40) })).toMatchObject({ type: "ack" });
});

test("a name loses only the characters that cannot be stored", async () => {
  const pilot = await connectPilot(url);
  await pilot.report(now, { name: "Morning\0 Star 🎈\ud83c" });
  expect(await fetchRoom(url, pilot.roomId)).toMatchObject({ name: "Morning Star 🎈" });
});

test("a message may have 4 kB; more is refused, and far more closes the socket", async () => {
  const pilot = await connectPilot(url);
  const sendPadded = (bytes) =>
    pilot.socket.send(JSON.stringify(pilot.position(now)).padEnd(bytes));
  sendPadded(4097);
  expect(await pilot.next("ack", "error")).toMatchObject({ code: "too_large" });
  sendPadded(4096);
  expect(await pilot.next("ack", "error")).toMatchObject({ type: "ack" });
  sendPadded(100_000);
  expect(await pilot.closed).toBe(1009);
});

test("a flood is refused, then cut off, and disturbs nobody else", async () => {
  const [flooder, neighbour] = [await connectPilot(url), await connectPilot(url)];
  for (let sent = 0; sent < 2000; sent++) flooder.send(flooder.position(now - sent));
  expect(await neighbour.report(now)).toMatchObject({ type: "ack" });
  expect(await flooder.next("error")).toMatchObject({ code: "too_fast", of: "pos" });
  expect(await flooder.closed).toBe(1008);
});

test("a full room refuses points, and still takes the landing", async () => {
  const pilot = await connectPilot(url);
  await deployment.query("update rooms set points_offered = 50000 where id = $1", [pilot.roomId]);
  expect(await pilot.report(now)).toMatchObject({ code: "room_full", of: "pos" });
  expect(await pilot.declare(now, "landed")).toMatchObject({ type: "ack" });
});
