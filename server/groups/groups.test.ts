import { MINUTE_MS, toIso } from "@crownline/core/time";
import { connectClient, connectPilot, deleteRoom, until } from "../../test/server/clients";
import { createDeployment } from "../../test/server/deployment";
import { openGroups } from "./groups";

let deployment, url, now;
beforeAll(async () => {
  deployment = await createDeployment();
  ({ url } = await deployment.start());
  now = deployment.clock.now();
});
afterAll(() => deployment.close());
afterEach(() => jest.useRealTimers());

const seenBy = (pilot) => pilot.all("others").flatMap(({ positions }) => positions);

test("pilots with the same code see each other, and nobody's crew link", async () => {
  const stranger = await connectPilot(url, { groupCode: "bristol27" });
  const crew = await connectClient(url);
  crew.send({ type: "join", roomId: stranger.roomId, groupCode: "BRISTOL26" });
  const one = await connectPilot(url, { groupCode: "Bristol-26" });
  const two = await connectPilot(url, { groupCode: " bristol 26", withCrew: false });
  await two.declare(now, "flying");
  for (const pilot of [stranger, one, two]) await pilot.report(now, { vSpeedMs: 0 });

  await until(() => seenBy(one).length > 0 && seenBy(two).length > 0);
  const { type, roomId, ...position } = two.position(now, { vSpeedMs: 0, status: "flying" });
  expect(seenBy(one)).toEqual([position]);
  expect(seenBy(two)).toMatchObject([{ pilotId: one.pilotId, status: "waiting" }]);
  expect(one.texts.join()).not.toMatch(RegExp(`${two.roomId}|${two.writeKey}`));
  expect([...seenBy(stranger), ...seenBy(crew)]).toEqual([]);
});

test("a pilot in a crowd is sent the nearest 25 who were heard within ten minutes", async () => {
  const groupCode = "CROWD";
  const crowd = await Promise.all(
    Array.from({ length: 30 }, () => connectPilot(url, { groupCode })),
  );
  const timeOf = (n) => (n === 1 ? now - 11 * MINUTE_MS : now);
  await Promise.all(crowd.map((pilot, n) => pilot.report(timeOf(n), { lon: n / 100 })));

  const pilot = await connectPilot(url, { groupCode, writeKey: crowd[0].writeKey });
  const { positions } = await pilot.next("others");
  expect(positions).toMatchObject(crowd.slice(2, 27).map(({ pilotId }) => ({ pilotId })));
});

test("trails and statuses outlive a restart, without what was flown outside the group", async () => {
  const landed = await connectPilot(url);
  await landed.report(now - 5 * MINUTE_MS);
  await landed.join({ groupCode: "RESTART" });
  const times = [now - 4 * MINUTE_MS, now - 3 * MINUTE_MS];
  for (const t of times) await landed.report(t);
  await landed.declare(now, "landed");

  const restarted = await deployment.start();
  const pilot = await connectPilot(restarted.url, { groupCode: "RESTART" });
  const { positions } = await pilot.next("others");
  expect(positions).toMatchObject(times.map((t) => ({ t: toIso(t), status: "landed" })));
});

test("a removed flight leaves the group", async () => {
  const one = await connectPilot(url, { groupCode: "LEAVING" });
  const two = await connectPilot(url, { groupCode: "LEAVING" });
  await two.report(now);
  await one.next("others");
  await deleteRoom(url, two.roomId, two.writeKey);
  expect(await one.next("others")).toMatchObject({ positions: [], outOfView: [two.pilotId] });
});

test.each([
  [2, 1100],
  [600, 3100],
])(
  "each of %i pilots is sent others at most once a second, and within %i ms",
  async (size, most) => {
    jest.useFakeTimers();
    const groups = openGroups({ store: { readGroup: async () => [] }, clock: Date });
    const place = { kind: "pos", groupId: "group", name: "", lat: 0, lon: 0, altM: 0, vSpeedMs: 0 };
    const sentAt = Array.from({ length: size }, (_, n) => {
      const times = [];
      groups.join("group", `room ${n}`, { send: () => times.push(Date.now()) });
      return times;
    });
    for (let tick = 0; tick < 100; tick++) {
      groups.apply({ ...place, roomId: "busy", t: Date.now() });
      await jest.advanceTimersByTimeAsync(100);
    }
    groups.close();

    expect(Math.min(...sentAt.map((times) => times.length))).toBeGreaterThanOrEqual(3);
    const gaps = sentAt.flatMap((times) => times.slice(1).map((t, place) => t - times[place]));
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(1000);
    expect(Math.max(...gaps)).toBeLessThanOrEqual(most);
  },
);
