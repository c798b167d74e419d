import { connect } from "node:net";
import { createScratchDatabase } from "../test/scratchDatabase";
import { connectCrew, connectPilot, fetchRoom } from "../test/server/clients";
import { buildServer, spawnServer } from "../test/server/serverProcess";
import { startRelay } from "../test/stand-ins/relay";

let built, database;
const running = [];
beforeAll(async () => void ([built, database] = [buildServer(), await createScratchDatabase()]));
afterEach(() => Promise.all(running.splice(0).map((server) => server.signal("SIGKILL"))));
afterAll(() => database.drop());

const run = (env = {}) => {
  const server = spawnServer(built, { DATABASE_URL: database.url, ...env });
  running.push(server);
  return server;
};

const expectOneLine = async (env, pattern) => {
  const server = run(env);
  expect(await server.exited).toBe(1);
  const besideTheLog = server.output().replace(/^\{.*\n/gm, "");
  expect(besideTheLog).toMatch(/^Crownline cannot start: .*\n$/);
  expect(besideTheLog).toMatch(pattern);
};

/** Signals the server while points are pouring in. Gives each pilot's stored and acknowledged times. */
const interrupt = async (signal) => {
  const server = run();
  const url = await server.url();
  const pilots = await Promise.all(Array.from({ length: 50 }, () => connectPilot(url)));
  let answers = 0;
  for (const { socket } of pilots)
    socket.on("message", () => ++answers === 20 && server.signal(signal));
  for (let t = 1; t <= 9; t++) {
    for (const pilot of pilots) pilot.send(pilot.position(t));
    await new Promise(setImmediate);
  }
  const exitCode = await server.exited;
  const closeCodes = new Set(await Promise.all(pilots.map(({ closed }) => closed)));

  const restarted = await run().url();
  const timesOf = (list = []) => list.map(({ t }) => t);
  const rooms = await Promise.all(pilots.map(({ roomId }) => fetchRoom(restarted, roomId)));
  const stored = rooms.map(({ points }) => timesOf(points));
  const acknowledged = pilots.map((pilot) => timesOf(pilot.all("ack")));
  expect(acknowledged.flat().length).toBeGreaterThanOrEqual(20);
  return { exitCode, closeCodes, stored, acknowledged };
};

test("kill -9 loses no acknowledged point", async () => {
  const { stored, acknowledged } = await interrupt("SIGKILL");
  expect(stored).toEqual(acknowledged.map((times) => expect.arrayContaining(times)));
});

test("SIGTERM acknowledges all that it stores, asks phones to reconnect, and exits", async () => {
  const { exitCode, closeCodes, stored, acknowledged } = await interrupt("SIGTERM");
  expect(stored).toEqual(acknowledged);
  expect([exitCode, ...closeCodes]).toEqual([0, 1012]);
});

test("neither a dead viewer nor a connection that never spoke holds up a shutdown", async () => {
  const server = run();
  const url = await server.url();
  const mute = connect(Number(new URL(url).port), "127.0.0.1").on("error", () => undefined);
  const { socket } = await connectCrew(url, "0".repeat(32));
  socket.pause();
  expect(await server.signal("SIGINT")).toBe(0);
  socket.terminate();
  mute.destroy();
});

test("bad settings are named in one line", () =>
  expectOneLine({ DATABASE_URL: "", PORT: "http" }, /DATABASE_URL must be .*; PORT must be/));

test("a port in use is named in one line", async () =>
  expectOneLine({ PORT: new URL(await run().url()).port }, /address already in use/));

test("an unreachable database is named in one line", async () => {
  const relay = await startRelay({ host: "127.0.0.1", port: 0 });
  relay.refuse(true);
  const DATABASE_URL = `postgres://crownline@127.0.0.1:${relay.port}/crownline`;
  await expectOneLine({ DATABASE_URL }, /PostgreSQL at DATABASE_URL cannot be used: \w/).finally(
    relay.close,
  );
});
