import { toIso } from "@crownline/core/time";
import {
  connectClient,
  connectCrew,
  connectPilot,
  fetchRoom,
  newFlightKeys,
} from "../../test/server/clients";
import { createDeployment } from "../../test/server/deployment";

let deployment, url, now;
beforeAll(async () => {
  deployment = await createDeployment();
  ({ url } = await deployment.start());
  now = deployment.clock.now();
});
afterAll(() => deployment.close());

test("a crew that came first is sent each point once it is committed", async () => {
  const { writeKey, roomId } = newFlightKeys();
  const crew = await connectCrew(url, roomId);
  const pilot = await connectPilot(url, { writeKey });
  const position = pilot.position(now - 1000, { vSpeedMs: -1.5, name: "<b>Ørn</b> 🎈" });

  expect(await pilot.ask(position)).toEqual({ type: "ack", of: "pos", t: position.t });
  expect(await deployment.query("select from points where room_id = $1", [roomId])).toHaveLength(1);
  expect(await crew.next("pos")).toEqual({ ...position, serverTime: toIso(now) });
});

test("a position and a status can follow the join without waiting", async () => {
  const { writeKey, roomId, pilotId } = newFlightKeys();
  const phone = await connectClient(url);
  const t = toIso(now);
  phone.send({ type: "join", roomId, writeKey });
  phone.send({
    type: "pos",
    roomId,
    pilotId,
    name: "",
    t,
    lat: 0,
    lon: 0,
    altM: 0,
    vSpeedMs: null,
  });
  phone.send({ type: "status", t, status: "flying" });
  await phone.next("ack");
  await phone.next("ack");
  expect(phone.all("joined", "ack")).toMatchObject([
    { type: "joined" },
    { of: "pos" },
    { of: "status" },
  ]);
});

test("the crew is told of a landing and its time, and not of an older status after it", async () => {
  const pilot = await connectPilot(url);
  const crew = await connectCrew(url, pilot.roomId);
  const landing = { status: "landed", statusAt: toIso(now - 120_000) };
  await pilot.declare(now, "landed", landing);
  expect(await pilot.declare(now - 1, "flying")).toMatchObject({ type: "ack", of: "status" });
  await pilot.report(now);

  await crew.next("pos");
  expect(crew.all("status")).toMatchObject([landing]);
  expect(await fetchRoom(url, pilot.roomId)).toMatchObject(landing);
});

test("UTC may be written as an offset, and is acknowledged as it was written", async () => {
  const pilot = await connectPilot(url);
  const t = toIso(now).replace("Z", "000+00:00");
  expect(await pilot.report(now, { t })).toEqual({ type: "ack", of: "pos", t });
  expect((await fetchRoom(url, pilot.roomId)).points).toMatchObject([{ t: toIso(now) }]);
});

test("the crew follows the pilot's band height", async () => {
  const pilot = await connectPilot(url, { bandHeightM: 50 });
  await pilot.report(now);
  expect(await fetchRoom(url, pilot.roomId)).toMatchObject({ bandHeightM: 50 });
  const crew = await connectCrew(url, pilot.roomId);
  await pilot.join({ bandHeightM: 300 });
  expect(await crew.next("bands")).toMatchObject({ bandHeightM: 300 });
  expect(await fetchRoom(url, pilot.roomId)).toMatchObject({ bandHeightM: 300 });
});

test("a crew link shows nothing sent while the pilot shared with the group alone", async () => {
  const pilot = await connectPilot(url);
  await pilot.report(now - 3000);
  const crew = await connectCrew(url, pilot.roomId);
  const before = await fetchRoom(url, pilot.roomId);

  await pilot.join({ groupCode: "ALONE", withCrew: false, bandHeightM: 25 });
  await pilot.report(now - 2000, { name: "Another name" });
  await pilot.declare(now - 2000, "landed");
  expect(await fetchRoom(url, pilot.roomId)).toEqual(before);

  await pilot.join({});
  await pilot.report(now - 1000);
  await crew.next("pos");
  expect(crew.all("pos", "status", "bands")).toMatchObject([{ t: toIso(now - 1000) }]);
  expect((await fetchRoom(url, pilot.roomId)).points).toHaveLength(2);
});

test("the pilot is told how many are watching", async () => {
  const { writeKey, roomId } = newFlightKeys();
  const early = await connectCrew(url, roomId);
  const pilot = await connectPilot(url, { writeKey });
  const late = await connectCrew(url, roomId);
  early.socket.close();
  late.socket.terminate();
  for (const count of [1, 2, 1, 0]) expect(await pilot.next("watchers")).toMatchObject({ count });
});

test("a ping is answered with the server's time", async () => {
  const crew = await connectCrew(url, newFlightKeys().roomId);
  crew.send({ type: "ping" });
  expect(await crew.next("pong")).toEqual({ type: "pong", serverTime: toIso(now) });
});

test("the database holds neither write key nor group code", async () => {
  const pilot = await connectPilot(url, { groupCode: "SECRETCODE" });
  await pilot.report(now);
  const rows = await deployment.query(
    "select * from rooms join points on room_id = id where id = $1",
    [pilot.roomId],
  );
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows).replaceAll("-", "")).not.toMatch(RegExp(`${pilot.writeKey}|SECRET`));
});
