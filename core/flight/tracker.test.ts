import { toFix } from "@crownline/dev/simulator/flight";
import { at, move, simulate, spoil, stand } from "../../test/fixtures/simulatedFlights";
import { MEMORY_MS, newTracker, trackFix } from "./tracker";

const log = (fixes, tracker = newTracker()) =>
  fixes.flatMap((fix) => trackFix(tracker, fix, null) ?? []);
const steady = (seconds, speedMs) => simulate([move(seconds, speedMs, 120)], { gpsNoiseM: 0 });

it("logs every 2 s, and every second above 5 m/s, from fixes that are not quite punctual", () => {
  const count = (speedMs) =>
    log(
      steady(100, speedMs).map((reading, index) => ({
        ...toFix(reading),
        speedMs,
        t: reading.t + (index % 3) * 60.4,
      })),
    ).length;
  expect([count(4.9), count(5.1)]).toEqual([50, 100]);
});

it("derives speed and heading only where the receiver gives none", () => {
  const fixes = steady(20, 4).map(toFix);
  expect(log(fixes).at(-1)).toMatchObject({
    speedMs: expect.closeTo(4),
    headingDeg: expect.closeTo(120),
  });
  const reported = { speedMs: 3.5, headingDeg: 118 };
  expect(log(fixes.map((fix) => ({ ...fix, ...reported }))).at(-1)).toMatchObject(reported);
});

it("keeps a fix that is accurate to exactly 50 m", () => {
  expect(log([{ ...toFix(steady(1, 0)[0]), accuracyM: 50 }])).toHaveLength(1);
});

it.each([
  ["are less accurate than 50 m", { accuracyM: 50.1 }],
  ["have no accuracy", { accuracyM: -1 }],
  ["are at 0°, 0°", { lat: 0, lon: 0 }],
  ["are no numbers", { lat: NaN }],
  ["are off the globe", { lat: 91 }],
  ["leap 40 km", { lat: 47.41 }],
])("drops fixes that %s", (_name, change) => {
  const points = log(spoil(steady(30, 3), 10, 20, () => change).map(toFix));
  expect(points.map(({ t }) => t)).toEqual([1, 3, 5, 7, 9, 21, 23, 25, 27, 29].map(at));
});

it("recovers when it was the first fix that was far away", () => {
  const points = log(spoil(steady(60, 3), 0, 1, () => ({ lat: 47.41 })).map(toFix));
  expect(points[1].t).toBeLessThan(at(20));
  expect(points.at(-1).t).toBeGreaterThan(at(58));
});

it("holds the altitude through a GPS spike", () => {
  const points = log(spoil(steady(30, 3), 10, 14, () => ({ altM: 900 })).map(toFix));
  expect(points.map(({ altM }) => altM)).toEqual(Array(15).fill(400));
});

it("remembers no more after an hour than after a quarter of one", () => {
  const tracker = newTracker();
  log(simulate([stand(3600)]).map(toFix), tracker);
  expect(tracker.recent[0].t).toBeGreaterThan(at(3590) - MEMORY_MS);
  expect(JSON.stringify(tracker.state).length).toBeLessThan(1000);
});
