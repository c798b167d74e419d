import {
  analyse,
  at,
  between,
  HOP,
  simulate,
  spoil,
  stand,
} from "../../test/fixtures/simulatedFlights";
import { flightFigures, trimPoints } from "./figures";

const byGps = (readings) =>
  analyse(readings.map((reading) => ({ ...reading, pressureHpa: null }))).points;
const flight = simulate([stand(200), ...HOP, stand(200)]);
const TRUE_FIGURES = {
  distanceM: expect.closeTo(1200, -1.5),
  maxAltM: expect.closeTo(700, -1.2),
  maxClimbMs: expect.closeTo(2, 0.2),
  maxSinkMs: expect.closeTo(2, 0.2),
};

it("trims to the markers, both included", () => {
  const points = [1, 2, 3, 4].map((t) => ({ t }));
  expect(trimPoints(points, 2, 3)).toEqual([{ t: 2 }, { t: 3 }]);
  expect(trimPoints(points, null, null)).toEqual(points);
  expect(trimPoints(points, 3, 2)).toEqual([]);
});

const { lat, lon, altM } = flight[249];
it.each([
  ["a clean track", flight],
  ["a gap", [...between(flight, 0, 280), ...between(flight, 400, 800)]],
  ["an altitude spike of 10 s", spoil(flight, 390, 400, () => ({ altM: 760 }))],
  ["a receiver that stalls, then catches up", spoil(flight, 250, 290, () => ({ lat, lon, altM }))],
])("gives the true figures from GPS with %s", (_name, readings) => {
  expect(flightFigures(byGps(readings), at(200), at(600))).toMatchObject(TRUE_FIGURES);
});

it("counts only what lies between the markers", () => {
  expect(flightFigures(byGps(flight), at(201), at(301))).toMatchObject({
    distanceM: expect.closeTo(300, -1),
    maxAltM: expect.closeTo(602, -1),
    maxSinkMs: 0,
  });
});

it("makes no distance out of an hour of jitter, or out of a wrong first fix", () => {
  const standing = spoil(simulate([stand(3600)], { gpsNoiseM: 2.5 }), 0, 1, () => ({ lat: 47.41 }));
  expect(flightFigures(byGps(standing), null, null).distanceM).toBeLessThan(15);
});

it("outlines the flight from end to end in a few dozen points", () => {
  const points = byGps(flight);
  const { outline } = flightFigures(points, null, null);
  expect(outline.length).toBeGreaterThan(24);
  expect(outline.length).toBeLessThan(50);
  expect(outline[0][1]).toBeCloseTo(points[0].lon, 4);
  expect(outline.at(-1)[1]).toBeCloseTo(points.at(-1).lon, 4);
});

it("knows nothing without points", () => {
  expect(flightFigures([], null, null)).toEqual({
    distanceM: 0,
    maxAltM: null,
    maxClimbMs: null,
    maxSinkMs: null,
    outline: [],
  });
});
