import { type Leg, simulateFlight } from "@crownline/dev/simulator/flight";
import { BAND_COLOURS, bandAt } from "./bands";
import { colourRuns, extendRuns } from "./colourRuns";

const fly = (altM: number, legs: Leg[], gpsNoiseM = 0) =>
  simulateFlight({
    startAt: 0,
    launch: { lat: 47.1, lon: 15.2, altM },
    winds: [{ fromAltM: 0, towardsDeg: 90, speedMs: 3 }],
    legs,
    gpsNoiseM,
  });
const CLIMB = fly(0, [{ kind: "fly", seconds: 200, toAltM: 350 }]);

test("a climb to 350 m has four colours in order, joined end to end", () => {
  const runs = colourRuns(CLIMB, 100);
  expect(runs.map(({ colour }) => colour)).toEqual(BAND_COLOURS.slice(0, 4));
  runs.slice(1).forEach((run, index) => expect(run.points[0]).toBe(runs[index]?.points.at(-1)));
  for (const { band, points } of runs) {
    expect(points.slice(1).filter(({ altM }) => bandAt(altM, 100) !== band)).toEqual([]);
  }
});

test("an hour along a band's edge makes few runs, none far from its true colour", () => {
  const level = fly(300, [{ kind: "fly", seconds: 3600, toAltM: 300 }], 2);
  const runs = colourRuns(level, 100);
  expect(runs.length).toBeLessThan(80);
  for (const { band, points } of runs) {
    const offMiddleM = points.slice(1).map(({ altM }) => Math.abs(altM - (band * 100 + 50)));
    expect(Math.max(...offMiddleM)).toBeLessThan(65);
  }
});

test("a gap is a run of its own", () => {
  const runs = colourRuns(
    CLIMB.filter(({ t }) => t <= 10_000 || t >= 50_000),
    100,
  );
  expect(runs.filter(({ isGap }) => isGap)).toMatchObject([
    { points: [{ t: 10_000 }, { t: 50_000 }] },
  ]);
});

test("extending leaves finished runs untouched, and equals drawing all at once", () => {
  const runs = colourRuns(CLIMB.slice(0, 150), 100);
  const [first, second, unfinished] = runs;
  extendRuns(runs, CLIMB.slice(150), 100);
  expect(runs[0]).toBe(first);
  expect(runs[1]).toBe(second);
  expect(unfinished?.points.at(-1)).toBe(CLIMB[149]);
  expect(runs).toEqual(colourRuns(CLIMB, 100));
});
