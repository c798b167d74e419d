import { DAY_MS, HOUR_MS, MINUTE_MS } from "@crownline/core/time";
import { toFix } from "@crownline/dev/simulator/flight";
import { hashToUnit } from "@crownline/dev/simulator/random";
import {
  at,
  between,
  HOP,
  roughly,
  simulate,
  stand,
} from "../../../test/fixtures/simulatedFlights";
import { startRecorderRig } from "../../../test/stand-ins/recorderRig";

const readings = simulate([stand(200), ...HOP, stand(200)]);

const record = async (act) => {
  const rig = await startRecorderRig();
  await act(rig);
  return { flight: { ...(await rig.flight()), id: "" }, points: await rig.points() };
};
const recordInOrder = () => record(({ feed }) => feed(readings));
const fixesBetween = (afterS, untilS) => between(readings, afterS, untilS).map(toFix);

it("neither stores nor calibrates on a first fix three hours old and 40 km away", async () => {
  const stale = { ...toFix(readings[0]), t: at(0) - 3 * HOUR_MS, lat: 47.41, altM: 1200 };
  const recorded = await record(async ({ recorder, sense, feed }) => {
    sense(readings[0]);
    await recorder.deliver([stale]);
    await feed(readings, () => recorder.deliver([stale]));
  });
  expect(recorded).toEqual(await recordInOrder());
});

it("is not held up by one fix dated in the future", async () => {
  const recorded = await record(async ({ recorder, feed }) => {
    await feed(between(readings, 0, 300));
    await recorder.deliver([{ ...toFix(readings[300]), t: at(300) + DAY_MS }]);
    await feed(between(readings, 300, 800));
  });
  expect(recorded).toEqual(await recordInOrder());
});

it.each([0, 150, 580])(
  "saves the same flight when the 180 fixes after %d s come late, overlapping and shuffled",
  async (from) => {
    const recorded = await record(async ({ recorder, sense, feed }) => {
      await feed(between(readings, 0, from));
      between(readings, from, from + 180).forEach(sense);
      await recorder.tick();
      const batches = [30, 60, 90, 120, 150, 180].map((end) =>
        fixesBetween(from + end - 45, from + end).sort((a, b) => hashToUnit(a.t) - hashToUnit(b.t)),
      );
      for (const batch of batches) await recorder.deliver(batch);
      await feed(between(readings, from + 180, 800));
    });
    expect(recorded).toEqual(await recordInOrder());
  },
);

it("fills the hole when one delivery overtakes another", async () => {
  const { recorder, sense, feed, points, seen } = await startRecorderRig();
  await feed(between(readings, 0, 240));
  between(readings, 240, 320).forEach(sense);
  await recorder.deliver(fixesBetween(280, 320));
  await recorder.deliver(fixesBetween(240, 280));
  const stored = await points();
  expect(stored).toHaveLength(160);
  expect(stored.find(({ t }) => t === at(261)).altM).toBeCloseTo(522, -1);
  const told = seen.events.flatMap((event) => event.points.map(({ t }) => t));
  expect(told).toEqual([...told].sort());
});

it.each([
  ["1,024 weeks early", -1024 * 7 * DAY_MS, "wrongDate"],
  ["five minutes before the phone's clock", -5 * MINUTE_MS, "good"],
  ["an hour after the phone's clock", HOUR_MS, "good"],
])("records by the phone's clock when every fix is dated %s", async (_name, errorMs, gps) => {
  const { recorder, sense, state, flight } = await startRecorderRig();
  for (const reading of readings) {
    sense(reading);
    await recorder.deliver([{ ...toFix(reading), t: reading.t + errorMs }]);
    if (reading.t === at(10)) expect(state().gps).toBe(gps);
  }
  const { takeoffAt, landingAt, stoppedAt } = await flight();
  expect([takeoffAt, landingAt, stoppedAt].map(roughly)).toEqual([200, 600, 780]);
});

it("loses no point when the phone's clock is set back in flight", async () => {
  const { recorder, clock, feed, points } = await startRecorderRig();
  await feed(between(readings, 0, 300));
  for (const fix of fixesBetween(300, 800)) {
    clock.set(fix.t - HOUR_MS);
    await recorder.deliver([fix]);
  }
  expect(await points()).toHaveLength(400);
});

it("catches up in one write when deliveries come faster than storage takes them", async () => {
  const { recorder, connection, clock, points } = await startRecorderRig();
  const exec = jest.spyOn(connection, "exec");
  clock.set(at(100));
  await Promise.all(fixesBetween(0, 100).map((fix) => recorder.deliver([fix])));
  expect(await points()).toHaveLength(50);
  expect(exec.mock.calls.filter(([sql]) => sql === "COMMIT")).toHaveLength(1);
});
