import { toIso } from "@crownline/core/time";
import fc from "fast-check";
import { connectCrew, connectPilot, until } from "../../test/server/clients";
import { createDeployment } from "../../test/server/deployment";

let deployment, url, now;
beforeAll(async () => {
  deployment = await createDeployment();
  ({ url } = await deployment.start());
  now = deployment.clock.now();
});
afterAll(() => deployment.close());

const anyCodeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
const awkward = fc.constantFrom("\0", "\ud800", "\udfff", '"', "\\", "'", "$", "\u2028");
const time = fc
  .date({ min: new Date("0000-01-01T00:00:00Z"), max: new Date("2026-06-01"), noInvalidDate: true })
  .map((date) => date.toISOString());
const within = (min, max) => fc.double({ min, max, noNaN: true });

const extremeFields = fc.record({
  type: fc.constantFrom("pos", "status"),
  name: fc.string({ unit: fc.oneof(anyCodeUnit, awkward), maxLength: 40, size: "max" }),
  t: time,
  lat: within(-90, 90),
  lon: within(-180, 180),
  altM: within(-2000, 50_000),
  vSpeedMs: fc.option(within(-1000, 1000)),
  status: fc.constantFrom("waiting", "flying", "landed", "ended"),
  statusAt: time,
});

const FIELDS = `type roomId writeKey pilotId groupCode bandHeightM withCrew name t lat lon altM
  vSpeedMs status statusAt kind forCrew groupId __proto__ constructor`.split(/\s+/);

/** Each is a function of the pilot who sends it. */
const frames = fc.oneof(
  fc.uint8Array().map((bytes) => () => bytes),
  fc.json().map((text) => () => text),
  fc.nat(2000).map((depth) => () => "[".repeat(depth) + "]".repeat(depth)),
  fc.nat(150).map((length) => (pilot) => JSON.stringify(pilot.position(now)).slice(0, length)),
  {
    weight: 4,
    arbitrary: fc
      .tuple(
        fc.constantFrom("join", "pos", "status"),
        fc.dictionary(fc.constantFrom(...FIELDS), fc.jsonValue(), { maxKeys: 2 }),
      )
      .map(
        ([type, wrong]) =>
          ({ position, writeKey }) =>
            JSON.stringify(position(now, { type, writeKey, status: "flying", ...wrong })),
      ),
  },
);

test("every value within the protocol's limits is stored, passed on and read back", async () => {
  const property = fc.asyncProperty(fc.array(extremeFields, { maxLength: 8 }), async (messages) => {
    const pilot = await connectPilot(url, { groupCode: "FUZZ" });
    const crew = await connectCrew(url, pilot.roomId);
    for (const fields of [...messages, {}]) {
      expect(await pilot.report(now, fields)).toMatchObject({ type: "ack" });
    }
    await until(() => crew.all("pos").some(({ t }) => t === toIso(now)));
    expect((await fetch(`${url}/rooms/${pilot.roomId}`, { method: "HEAD" })).status).toBe(200);
    for (const { socket } of [pilot, crew]) socket.terminate();
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test("any frame gets one clear answer, and a neighbour's point is stored regardless", async () => {
  const property = fc.asyncProperty(fc.array(frames, { maxLength: 9 }), async (sequence) => {
    const [pilot, neighbour] = [await connectPilot(url), await connectPilot(url)];
    for (const frame of sequence) pilot.socket.send(frame(pilot));
    expect(await neighbour.report(now)).toMatchObject({ type: "ack" });

    const answers = () => pilot.all("joined", "ack", "error").length - 1;
    const isClosed = () => pilot.socket.readyState === pilot.socket.CLOSED;
    await until(() => answers() === sequence.length || isClosed());
    if (isClosed()) expect(await pilot.closed).toBe(1008);
    for (const { code, message } of pilot.all("error")) {
      expect(code).not.toBe("unavailable");
      expect(message).toMatch(/\w+ \w+/);
    }
    for (const { socket } of [pilot, neighbour]) socket.terminate();
  });
  await fc.assert(property, { seed: 2, numRuns: 100 });
});
