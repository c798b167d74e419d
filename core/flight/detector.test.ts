import { seededRandom } from "@crownline/dev/simulator/random";
import {
  analyse,
  at,
  between,
  DRIVE,
  fly,
  HOP,
  move,
  roughly,
  simulate,
  spoil,
  stand,
  steadyWind,
} from "../../test/fixtures/simulatedFlights";

/** Take-off and landing in seconds from the start, and the number of landings. */
const found = (readings) => {
  const { takeoffAt, landingAt, landings } = analyse(readings);
  return [roughly(takeoffAt), roughly(landingAt), landings];
};
const NO_FLIGHT = [null, null, 0];

const walkRoundTheField = (minutes, seed) => {
  const random = seededRandom(seed);
  return Array.from({ length: 3 * minutes }, () =>
    random.uniform() < 0.3 ? stand(20) : move(20, 1.4, 360 * random.uniform()),
  );
};

describe.each([
  ["with a barometer", true],
  ["by GPS alone", false],
])("%s", (_name, barometer) => {
  const record = (legs, plan = {}) => simulate(legs, { barometer, ...plan });
  const plain = record([stand(200), ...HOP, stand(200)]);

  it("leaves out the time on the ground", () => {
    expect(found(plain)).toEqual([200, 600, 1]);
  });

  it.each([2.5, 6, 15])(
    "takes a flat track at %d m/s for the flight, if there is no other",
    (speedMs) => {
      expect(found(record([stand(200), move(300, speedMs), stand(200)]))).toEqual([200, 500, 1]);
    },
  );

  it("dates a gentle launch and landing to when the movement began and ended", () => {
    const legs = [
      stand(200),
      fly(400, 500),
      fly(100, 700),
      fly(120, 450),
      fly(200, 400),
      stand(200),
    ];
    const { takeoffAt, landingAt } = analyse(record(legs, { winds: steadyWind(1.2) }));
    expect(Math.abs(takeoffAt - at(200))).toBeLessThan(15_000);
    expect(Math.abs(landingAt - at(1020))).toBeLessThan(15_000);
  });

  it("finds a flight in a strong wind, and not the drives round it", () => {
    const winds = [
      { fromAltM: 0, towardsDeg: 80, speedMs: 5 },
      { fromAltM: 500, towardsDeg: 100, speedMs: 22 },
    ];
    const legs = [stand(100), ...DRIVE, stand(300), ...HOP, stand(600), ...DRIVE, stand(200)];
    expect(found(record(legs, { winds }))).toEqual([800, 1200, 1]);
  });

  it("leaves out a drive that ends only a minute before take-off", () => {
    expect(found(record([stand(100), ...DRIVE, stand(60), ...HOP, stand(200)]))).toEqual([
      560, 960, 1,
    ]);
  });

  it("leaves out slow drives over the fields", () => {
    const legs = [
      stand(100),
      move(200, 5),
      stand(600),
      ...HOP,
      stand(600),
      move(200, 5),
      stand(200),
    ];
    expect(found(record(legs))).toEqual([900, 1300, 1]);
  });

  it("does not take hairpin bends for a climb", () => {
    const pass = [1, 2, 3, 4, 5, 6].map((bend) => move(40, 8, 180 * bend, 400 + 35 * bend));
    expect(found(record([stand(200), ...HOP, stand(600), ...pass, stand(200)]))).toEqual([
      200, 600, 1,
    ]);
  });

  it.each([5, 20])(
    "does not take a slow, steady drift aloft for a landing (accuracy %d m)",
    (accuracyM) => {
      const legs = [stand(200), fly(150, 700), move(600, 0.4), fly(150, 400), stand(200)];
      expect(found(spoil(record(legs), 0, 1300, () => ({ accuracyM })))).toEqual([200, 1100, 1]);
    },
  );

  it("does not take a gap for stillness", () => {
    const hovering = record([stand(200), fly(150, 700), stand(300), fly(150, 400), stand(200)]);
    expect(found([...between(hovering, 0, 380), ...between(hovering, 620, 1000)])).toEqual([
      200, 800, 1,
    ]);
  });

  it("does not take a receiver that repeats one position for a minute for a landing", () => {
    const { lat, lon, altM } = plain[369];
    expect(found(spoil(plain, 370, 430, () => ({ lat, lon, altM })))).toEqual([200, 600, 1]);
  });

  it("counts the landing for a passenger swap", () => {
    expect(found(record([stand(200), ...HOP, stand(400), ...HOP, stand(200)]))).toEqual([
      200, 1400, 2,
    ]);
  });

  it("counts a second flight whose climb the wind flattens", () => {
    const shallow = [fly(200, 600), fly(200, 400)];
    const legs = [stand(200), ...HOP, stand(400), ...shallow, stand(200)];
    expect(found(record(legs, { winds: steadyWind(7) }))).toEqual([200, 1400, 2]);
  });

  it("goes on when the balloon leaves a summit by sinking", () => {
    const legs = [stand(200), fly(150, 700), stand(500), fly(150, 400), stand(200)];
    expect(found(record(legs, { winds: steadyWind(1) }))).toEqual([200, 1000, 2]);
  });

  it("finds tethered rides, which go nowhere", () => {
    const ride = [fly(40, 440), stand(60), fly(40, 400), stand(260)];
    expect(found(record([stand(200), ...ride, ...ride], { winds: [] }))).toEqual([200, 740, 2]);
  });

  it("finds the landing while the pilot walks round the basket", () => {
    const pacing = Array.from({ length: 16 }, (_, turn) => move(15, 1.2, 180 * turn));
    expect(found(record([stand(200), ...HOP, stand(40), ...pacing, ...DRIVE]))).toEqual([
      200, 600, 1,
    ]);
  });

  it.each([15, 60, 110])("dates the touchdown when the recording ends %d s after it", (seconds) => {
    expect(found(between(plain, 0, 600 + seconds))).toEqual([200, 600, 1]);
  });

  it("spans a recording that begins and ends in the air", () => {
    expect(found(between(plain, 300, 500))).toEqual([300, 500, 1]);
  });

  it.each([1, 2, 3])("finds no flight in half an hour of walking round the field (%d)", (seed) => {
    expect(found(record(walkRoundTheField(30, seed), { gpsNoiseM: 2, seed }))).toEqual(NO_FLIGHT);
  });

  it.each([1, 5, 12])("finds no flight when GPS altitude jumps 60 m within %d s", (seconds) => {
    const jump = ({ t, altM }) => ({
      altM: altM + 60 * Math.min(1, (t - at(300)) / 1000 / seconds),
    });
    expect(found(spoil(record([stand(900)]), 300, 600, jump))).toEqual(NO_FLIGHT);
  });

  it.each([80, -80])(
    "finds no flight while a cold receiver works off an error of %d m",
    (errorM) => {
      const settling = ({ t, altM }) => {
        const leftM = errorM * Math.exp((at(0) - t) / 30_000);
        return { altM: altM + leftM, accuracyM: 5 + Math.abs(leftM) / 3 };
      };
      expect(found(spoil(record([stand(600)]), 0, 600, settling))).toEqual(NO_FLIGHT);
    },
  );

  it("works across the date line and below sea level", () => {
    const launch = { lat: -16.8, lon: 179.98873, altM: -300 };
    const legs = [stand(200), fly(200, -20), fly(200, -300), stand(200)];
    expect(found(record(legs, { launch }))).toEqual([200, 600, 1]);
  });

  it.each([5, 10, 60])("reads a logger that writes a point every %d s", (seconds) => {
    const readings = record([stand(300), ...HOP, stand(600), ...DRIVE]);
    const { takeoffAt, landingAt } = analyse(readings.filter((_, index) => index % seconds === 0));
    expect(Math.abs(takeoffAt - at(300))).toBeLessThanOrEqual((seconds + 5) * 1000);
    expect(Math.abs(landingAt - at(700))).toBeLessThanOrEqual((seconds + 5) * 1000);
  });
});

it.each([1, 2, 3, 4, 5])("finds the landing through noisy GPS with no barometer (%d)", (seed) => {
  const readings = simulate([stand(300), ...HOP, stand(400), ...DRIVE], {
    barometer: false,
    gpsNoiseM: 5,
    seed,
  });
  const { takeoffAt, landingAt } = analyse(readings);
  expect(Math.abs(takeoffAt - at(300))).toBeLessThan(30_000);
  expect(Math.abs(landingAt - at(700))).toBeLessThan(30_000);
});

it("finds no flight when jitter happens to prolong a jump in GPS altitude", () => {
  const rise = (t, fromS, overS) => Math.min(1, Math.max(0, (t - at(fromS)) / 1000 / overS));
  const jump = ({ t, altM }) => ({ altM: altM + 50 * rise(t, 300, 8) + 16 * rise(t, 308, 12) });
  expect(found(spoil(simulate([stand(900)], { barometer: false }), 0, 900, jump))).toEqual(
    NO_FLIGHT,
  );
});

it("finds no flight in an empty recording", () => {
  expect(found([])).toEqual(NO_FLIGHT);
});

it("says when a recording holds only a drive", () => {
  const drive = [stand(100), ...DRIVE, stand(200)];
  expect(found(simulate(drive))).toEqual([100, 500, 1]);
  expect([drive, [...drive, ...HOP]].map((legs) => analyse(simulate(legs)).isDrive)).toEqual([
    true,
    false,
  ]);
});
