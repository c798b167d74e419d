import { connectClient, connectCrew, connectPilot, newFlightKeys } from "../server/clients";
import { createManualClock } from "./manualClock";
import { startStandInServer } from "./server";

const clock = createManualClock();
let server;
beforeEach(async () => {
  server = await startStandInServer({ clock, tileUrl: "http://127.0.0.1/{z}/{x}/{y}.png" });
});
afterEach(() => server.close());

const answersWithin = (ms) =>
  fetch(`${server.url}/health`, { signal: AbortSignal.timeout(ms) }).then(
    ({ ok }) => ok,
    () => false,
  );

test("passes a position from pilot to crew", async () => {
  const pilot = await connectPilot(server.url);
  const crew = await connectCrew(server.url, pilot.roomId);
  expect(await pilot.report(clock.now())).toMatchObject({ type: "ack" });
  expect(await crew.next("pos")).toMatchObject(pilot.position(clock.now()));
});

test("can be told to delay", async () => {
  server.delay(60_000);
  expect(await answersWithin(200)).toBe(false);
  server.delay(10);
  expect(await answersWithin(30_000)).toBe(true);
});

test("can be told to drop", async () => {
  const pilot = await connectPilot(server.url);
  server.drop();
  expect(await pilot.closed).toBe(1006);
});

test("can be told to refuse connections, or pilots", async () => {
  server.refuse(true);
  await expect(connectClient(server.url)).rejects.toBeDefined();
  server.refuse(false);
  server.refusePilots(true);
  const client = await connectClient(server.url);
  client.send({ type: "join", ...newFlightKeys() });
  expect(await client.next("error")).toMatchObject({ code: "unavailable" });
  expect(await client.closed).toBe(1008);
});

test("can go silent without closing", async () => {
  const pilot = await connectPilot(server.url);
  server.goSilent(true);
  const answer = pilot.report(clock.now());
  expect(await answersWithin(200)).toBe(false);
  expect(pilot.all("ack")).toEqual([]);
  server.goSilent(false);
  expect(await answer).toMatchObject({ type: "ack" });
});
