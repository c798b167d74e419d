import fc from "fast-check";
import { type FlightPlan, type Leg, simulateFlight } from "@crownline/dev/simulator/flight";
import { signedDegrees, travel } from "./geo";
import { createWindGauge, measureWinds } from "./winds";

const LAUNCH = { lat: 47.1, lon: 15.2, altM: 20 };
const EASTWARDS = [{ fromAltM: 0, towardsDeg: 90, speedMs: 3 }];

const fly = (legs: Leg[], plan: Partial<FlightPlan> = {}) =>
  simulateFlight({ startAt: 0, launch: LAUNCH, winds: EASTWARDS, legs, ...plan });
const degreesApart = (a = NaN, b = NaN) => Math.abs(signedDegrees(a - b));

test("each band flown for a minute is within 5° and 0.5 m/s, through GPS noise", () => {
  const layer = fc.record({
    veerDeg: fc.integer({ min: -60, max: 60 }),
    speedMs: fc.integer({ min: 25, max: 80 }).map((tenths) => tenths / 10),
  });
  fc.assert(
    fc.property(fc.array(layer, { minLength: 3, maxLength: 8 }), fc.nat(), (layers, seed) => {
      let towardsDeg = 0;
      const winds = layers.map(({ veerDeg, speedMs }, band) => ({
        fromAltM: band * 100,
        towardsDeg: (towardsDeg += veerDeg),
        speedMs,
      }));
      const climb: Leg = { kind: "fly", seconds: 60 * winds.length, toAltM: 100 * winds.length };
      const launch = { ...LAUNCH, altM: 0 };
      const measured = measureWinds(
        fly([{ kind: "stand", seconds: 120 }, climb], { launch, winds, seed, gpsNoiseM: 2 }),
        100,
      );
      for (const truth of winds) {
        const wind = measured.find(({ fromAltM }) => fromAltM === truth.fromAltM);
        expect(degreesApart(wind?.towardsDeg, truth.towardsDeg)).toBeLessThan(5);
        expect(Math.abs(wind!.speedMs - truth.speedMs)).toBeLessThan(0.5);
      }
    }),
    { seed: 7, numRuns: 200 },
  );
});

test("directions either side of north average to north", () => {
  const zigzag = [350, 10, 350, 10, 350, 10].map((towardsDeg): Leg => ({
    kind: "move",
    seconds: 15,
    towardsDeg,
    speedMs: 4,
  }));
  expect(degreesApart(measureWinds(fly(zigzag), 100)[0]?.towardsDeg, 0)).toBeLessThan(2);
});

test("time on the ground gives no wind, and neither slows nor freshens one", () => {
  const stand: Leg = { kind: "stand", seconds: 900 };
  expect(measureWinds(fly([stand], { gpsNoiseM: 2 }), 100)).toEqual([]);

  const flight = fly([stand, { kind: "fly", seconds: 90, toAltM: 30 }, stand], { gpsNoiseM: 2 });
  const [wind] = measureWinds(flight, 100);
  expect(wind?.speedMs).toBeCloseTo(3, 0);
  expect(wind?.measuredAt).toBeLessThanOrEqual(990_000);
});

test("what happens in a gap, or in a jump of the receiver, is left out", () => {
  const flight = fly([{ kind: "fly", seconds: 300, toAltM: 60 }]);
  const shifted = flight.map((sample) =>
    sample.t > 250_000 ? { ...sample, ...travel(sample, 0, 900) } : sample,
  );
  const withGap = shifted.filter(({ t }) => t < 100_000 || t > 250_000);
  for (const samples of [shifted, withGap]) {
    expect(degreesApart(measureWinds(samples, 100)[0]?.towardsDeg, 90)).toBeLessThan(2);
  }
});

test("a band flown again shows the wind of now", () => {
  const flight = fly([
    { kind: "move", seconds: 1200, towardsDeg: 90, speedMs: 3, toAltM: 50 },
    { kind: "move", seconds: 60, towardsDeg: 90, speedMs: 3, toAltM: 250 },
    { kind: "move", seconds: 900, towardsDeg: 90, speedMs: 3, toAltM: 110 },
    { kind: "move", seconds: 70, towardsDeg: 150, speedMs: 5, toAltM: 40 },
  ]);
  const [lowest] = measureWinds(flight, 100);
  expect(degreesApart(lowest?.towardsDeg, 150)).toBeLessThan(5);
  expect(lowest?.speedMs).toBeCloseTo(5, 0);
});

test("a trail with a point every 20 s, below sea level and across the date line, is measured", () => {
  const launch = { lat: -16.8, lon: 179.997, altM: -80 };
  const trail = fly([{ kind: "fly", seconds: 240, toAltM: -20 }], { launch });
  const [wind] = measureWinds(
    trail.filter(({ t }) => t % 20_000 === 0),
    100,
  );
  expect(wind).toMatchObject({ band: -1, fromAltM: -100, speedMs: expect.closeTo(3, 1) });
});

test("samples given one by one, and some twice, measure the same as all at once", () => {
  const flight = fly([{ kind: "fly", seconds: 300, toAltM: 320 }]);
  const gauge = createWindGauge(100);
  flight.forEach((_, index) => gauge.add(flight.slice(Math.max(0, index - 2), index + 1)));
  expect(gauge.winds()).toHaveLength(4);
  expect(gauge.winds()).toEqual(measureWinds(flight, 100));
});
