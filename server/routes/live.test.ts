import { once } from "node:events";
import { WebSocket } from "ws";
import { connectClient, connectCrew, connectPilot, until } from "../../test/server/clients";
import { LOCAL_ENV } from "../../test/server/localEnv";
import { createMemoryForecastStore } from "../../test/stand-ins/memoryForecastStore";
import { createMemoryRooms } from "../../test/stand-ins/memoryRoomStore";
import { serve } from "../serve";
import { readSettings } from "../settings";

const openStore = createMemoryRooms();
const settings = readSettings({ ...LOCAL_ENV, DATABASE_URL: "postgres://unused" });
let server;
beforeEach(async () => {
  server = await serve({
    settings,
    store: openStore(),
    forecastStore: createMemoryForecastStore(),
  });
});
afterEach(() => {
  jest.restoreAllMocks();
  return server.close();
});

test("a viewer that stops reading is dropped, and one that reads is kept", async () => {
  const pilot = await connectPilot(server.url);
  const stalled = await connectCrew(server.url, pilot.roomId);
  const reading = await connectCrew(server.url, pilot.roomId);
  const watchers = () => pilot.all("watchers").at(-1)?.count;
  await until(() => watchers() === 2);
  stalled.socket.pause();

  const point = { ...pilot.position(0), kind: "pos", t: 0, name: "気".repeat(40), forCrew: true };
  const otherInstance = openStore();
  await until(async () => {
    const expected = reading.texts.length + 500;
    await otherInstance.write(Array(500).fill(point), Date.now());
    await until(() => reading.texts.length === expected);
    return watchers() === 1;
  });
  stalled.socket.resume();
  expect(await stalled.closed).toBe(1006);
  expect(reading.socket.readyState).toBe(WebSocket.OPEN);
});

test("a socket that never joins, or answers no ping, is dropped", async () => {
  const intervals = jest.spyOn(global, "setInterval");
  const pilot = await connectPilot(server.url);
  const unjoined = await connectClient(server.url);
  const dead = await connectCrew(server.url, pilot.roomId);
  dead.socket.pause();
  const passHalfAMinute = () => intervals.mock.calls.forEach(([tick]) => tick());

  passHalfAMinute();
  await once(pilot.socket, "ping");
  expect(await unjoined.closed).toBe(1006);
  await pilot.report(1);
  passHalfAMinute();
  await until(() => pilot.all("watchers").at(-1).count === 0);
  expect(await pilot.report(2)).toMatchObject({ type: "ack" });
  dead.socket.terminate();
});

test("one address may open 5,000 sockets in a minute, uncompressed", async () => {
  // However slow the machine, the minute does not end.
  jest.spyOn(Date, "now").mockReturnValue(Date.now());
  const openAndClose = async () => {
    const { socket } = await connectClient(server.url);
    socket.terminate();
    return socket.extensions;
  };
  for (let wave = 0; wave < 50; wave++) {
    expect((await Promise.all(Array.from({ length: 100 }, openAndClose))).join("")).toBe("");
  }
  await expect(openAndClose()).rejects.toThrow("429");
});
