import { seededRandom } from "@crownline/dev/simulator/random";
import {
  analyse,
  at,
  fly,
  HOP,
  roughly,
  simulate,
  spoil,
  stand,
} from "../../test/fixtures/simulatedFlights";
import { pressureAltitudeM, standardPressureHpa } from "./atmosphere";
import { flightFigures, trimPoints } from "./figures";

const pointsOf = (readings) => analyse(readings).points;
const pointAt = (points, seconds) => points.find(({ t }) => t >= at(seconds));
const largestStepM = (points) =>
  Math.max(...points.slice(1).map((point, index) => Math.abs(point.altM - points[index].altM)));

// A day of high pressure, on which an uncalibrated barometer reads 170 m low.
const flight = spoil(simulate([stand(200), ...HOP, stand(200)]), 0, 800, ({ pressureHpa }) => ({
  pressureHpa: standardPressureHpa(pressureAltitudeM(pressureHpa) - 170),
}));

it("matches the standard atmosphere's table", () => {
  expect(standardPressureHpa(0)).toBe(1013.25);
  expect(standardPressureHpa(3000)).toBeCloseTo(701.09, 1);
  expect(pressureAltitudeM(500)).toBeCloseTo(5574, 0);
});

it("calibrates the barometer to GPS, and takes vertical speed from it", () => {
  const points = pointsOf(flight);
  expect(pointAt(points, 400).altM).toBeCloseTo(700, -1);
  expect(pointAt(points, 400).baroAltM).toBeCloseTo(700, -1);
  expect(pointAt(points, 300).vSpeedMs).toBeCloseTo(2, 0.5);
  expect(pointAt(points, 500).vSpeedMs).toBeCloseTo(-2, 0.5);
});

it("shows GPS altitude and no vertical speed without a barometer", () => {
  const points = pointsOf(simulate(HOP, { barometer: false }));
  expect(points.length).toBe(200);
  for (const point of points)
    expect(point).toMatchObject({ altM: point.gpsAltM, baroAltM: null, vSpeedMs: null });
});

it.each([
  ["the first few are 60 m out", 12, 5],
  ["those of the first two minutes are inaccurate", 120, 40],
])("calibrates on good fixes when %s", (_name, seconds, accuracyM) => {
  const points = pointsOf(
    spoil(flight, 0, seconds, ({ altM }) => ({ altM: altM + 60, accuracyM })),
  );
  expect(pointAt(points, 190).altM).toBeCloseTo(400, -1);
});

it("ignores GPS altitude once calibrated", () => {
  const points = pointsOf(spoil(flight, 100, 200, ({ altM }) => ({ altM: altM + 60 })));
  expect(pointAt(points, 150).altM).toBeCloseTo(400, -1);
});

it("goes on by barometer through fixes without an altitude", () => {
  const points = pointsOf(spoil(flight, 250, 420, () => ({ altM: null })));
  expect(pointAt(points, 400)).toMatchObject({ t: at(401), altM: expect.closeTo(700, -1) });
});

it("changes to GPS and back without a step, though the two disagree by 40 m", () => {
  const disagreeing = spoil(flight, 100, 800, ({ altM }) => ({ altM: altM + 40 }));
  const points = pointsOf(spoil(disagreeing, 370, 430, () => ({ pressureHpa: null })));
  expect(largestStepM(trimPoints(points, at(360), at(445)))).toBeLessThan(3);
  expect(pointAt(points, 400)).toMatchObject({ baroAltM: null, vSpeedMs: null });
  expect(pointAt(points, 445).vSpeedMs).toBeCloseTo(0, 0.5);
});

const random = seededRandom(7);
it.each([
  ["is pressed for 2 s", 402, ({ pressureHpa }) => pressureHpa + 1],
  ["is pressed for 8 s", 408, ({ pressureHpa }) => pressureHpa - 2],
  ["stops for good", 800, () => null],
  ["comes and goes", 800, ({ t, pressureHpa }) => (t % 40_000 < 20_000 ? pressureHpa : null)],
  ["reads zero", 500, () => 0],
  ["reads no number", 500, () => NaN],
  ["reads a steady 600 hPa", 500, () => 600],
  ["reads at random", 500, () => 900 + 100 * random.uniform()],
  ["sticks", 800, () => flight[399].pressureHpa],
])("leaves no spike when the barometer %s", (_name, untilS, read) => {
  const points = pointsOf(
    spoil(flight, 400, untilS, (reading) => ({ pressureHpa: read(reading) })),
  );
  expect(largestStepM(points)).toBeLessThan(8);
  expect(Math.abs(points.at(-1).altM - 400)).toBeLessThan(20);
  expect(flightFigures(points, null, null)).toMatchObject({
    maxAltM: expect.closeTo(700, -1.2),
    maxClimbMs: expect.closeTo(2, 0.2),
    maxSinkMs: expect.closeTo(2, 0.2),
  });
});

it.each([0, 1])("believes the barometer through a firm touchdown, where GPS lags (%d)", (lateS) => {
  const descent = [fly(10, 510), fly(10, 490), fly(30, 400)];
  const readings = simulate([
    stand(200 + lateS),
    fly(120, 520),
    fly(30, 520),
    ...descent,
    stand(200),
  ]);
  const { points, landingAt } = analyse(
    readings.map((reading, index) => ({ ...reading, altM: (readings[index - 5] ?? reading).altM })),
  );
  const afterwards = points.filter(({ t }) => t > at(402)).map(({ altM }) => altM);
  expect(Math.max(...afterwards) - Math.min(...afterwards)).toBeLessThan(2);
  expect(roughly(landingAt)).toBe(400);
});
