import { toIso } from "@crownline/core/time";
import { Client } from "pg";
import { connectCrew, connectPilot, deleteRoom, until } from "../test/server/clients";
import { createDeployment } from "../test/server/deployment";

let deployment, one, two, now;
beforeAll(async () => {
  deployment = await createDeployment();
  // Both find the database empty, and must not trip over each other in migrating it.
  [one, two] = await Promise.all([deployment.start(), deployment.start()]);
  now = deployment.clock.now();
});
afterAll(() => deployment.close());

test("crews on both instances are told everything, once", async () => {
  const pilot = await connectPilot(one.url);
  const crews = await Promise.all([one, two].map(({ url }) => connectCrew(url, pilot.roomId)));
  await pilot.join({ bandHeightM: 200 });
  await pilot.report(now);
  await pilot.declare(now, "landed");
  await deleteRoom(one.url, pilot.roomId, pilot.writeKey);

  for (const crew of crews) {
    await crew.next("removed");
    expect(crew.all("bands", "pos", "status")).toMatchObject([
      { bandHeightM: 200 },
      pilot.position(now),
      { status: "landed", statusAt: toIso(now) },
    ]);
  }
});

test("a group spans instances", async () => {
  const here = await connectPilot(one.url, { groupCode: "SPAN" });
  const there = await connectPilot(two.url, { groupCode: "SPAN" });
  for (const t of [now - 5000, now]) {
    await there.report(t);
    expect((await here.next("others")).positions).toMatchObject([{ t: toIso(t) }]);
  }
});

test("the watcher count covers every instance, as they start and stop", async () => {
  const { roomId, writeKey, ...first } = await connectPilot(one.url);
  const countFor = (pilot) => pilot.all("watchers").at(-1)?.count;
  for (const { url } of [one, two, two]) await connectCrew(url, roomId);
  await until(() => countFor(first) === 3);

  const three = await deployment.start();
  const moved = await connectPilot(three.url, { writeKey });
  await connectCrew(three.url, roomId);
  await until(() => countFor(moved) === 4 && countFor(first) === 4);
  await three.close();
  await until(() => countFor(first) !== 4);
  expect(countFor(first)).toBe(3);
});

test("a batch in flight on one instance does not undo a removal on another", async () => {
  const { roomId, writeKey, report } = await connectPilot(one.url);
  const untilBlocked = (count) =>
    until(async () => {
      const blocked = await deployment.query(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      );
      return blocked.length === count;
    });

  // An uncommitted twin of the point holds the batch up after it has found the room open.
  const obstacle = new Client(deployment.databaseUrl);
  await obstacle.connect();
  await obstacle.query("begin");
  await obstacle.query(
    "insert into points (room_id, t, lat, lon, alt_m, for_crew, name) values ($1, $2, 0, 0, 0, true, '')",
    [roomId, now],
  );
  const answer = report(now);
  await untilBlocked(1);
  const removal = deleteRoom(two.url, roomId, writeKey);
  await untilBlocked(2);
  await obstacle.end();

  expect([(await answer).type, (await removal).status]).toEqual(["ack", 204]);
  expect(await deployment.query("select from points where room_id = $1", [roomId])).toEqual([]);
});
