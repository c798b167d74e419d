import { between, HOP, roughly, simulate, stand } from "../../../test/fixtures/simulatedFlights";
import { startRecorderRig } from "../../../test/stand-ins/recorderRig";

const readings = simulate([stand(200), ...HOP, stand(200)]);

/** SQLite itself runs out of room soon after 100 s, and the flight goes on until `seconds`. */
const fillDiskUntil = async (seconds) => {
  const rig = await startRecorderRig();
  await rig.feed(between(readings, 0, 100));
  await rig.connection.exec("PRAGMA max_page_count = 1");
  await rig.feed(between(readings, 100, seconds));
  return { ...rig, makeRoom: () => rig.connection.exec("PRAGMA max_page_count = 100000") };
};

it("shows and reports a full disk once, and keeps the instruments and the crew up to date", async () => {
  const { state, seen, points } = await fillDiskUntil(400);
  expect((await points()).length).toBeLessThan(120);
  expect(state()).toMatchObject({
    storageFailing: true,
    phase: "flying",
    latest: { altM: expect.closeTo(700, -1) },
  });
  expect(seen.events.flatMap((event) => event.points)).toHaveLength(200);
  expect(seen.crashes.map(({ area, error }) => [area, error.code])).toEqual([
    ["storage", "SQLITE_FULL"],
  ]);
});

it("stores every point, and the automatic stop, once there is room", async () => {
  const { state, recorder, clock, points, flight, makeRoom } = await fillDiskUntil(800);
  expect(state().phase).toBe("landed");
  await makeRoom();
  clock.advance(5000);
  await recorder.tick();
  expect(state()).toMatchObject({ storageFailing: false, phase: "watching" });
  expect(await points()).toHaveLength(400);
  const { takeoffAt, landingAt, stoppedAt } = await flight();
  expect([takeoffAt, landingAt, stoppedAt].map(roughly)).toEqual([200, 600, 780]);
});

it("refuses to stop while that would lose points", async () => {
  const { state, recorder, points, flight, makeRoom } = await fillDiskUntil(400);
  await expect(recorder.stop()).rejects.toMatchObject({ code: "SQLITE_FULL" });
  expect(state()).toMatchObject({ storageFailing: true, phase: "flying" });
  await makeRoom();
  await recorder.stop();
  expect(await points()).toHaveLength(200);
  expect((await flight()).status).toBe("review");
});

it("reports a failed write without the values that it was writing", async () => {
  const { connection, feed, seen } = await startRecorderRig();
  await connection.exec(
    "CREATE TRIGGER broken BEFORE UPDATE ON recordings BEGIN SELECT RAISE(FAIL, 'disk I/O error'); END",
  );
  await feed(between(readings, 0, 10));
  expect(seen.crashes.map(({ error }) => error.message)).toEqual(["disk I/O error"]);
});
