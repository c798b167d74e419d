import { bearingDeg, distanceM, travel } from "./geo";
import { currentDrift, projectionMarks } from "./projection";

const START = { lat: 51.45, lon: -2.6 };
const at = (seconds: number, towardsDeg: number, metres: number) => ({
  ...travel(START, towardsDeg, metres),
  t: seconds * 1000,
  altM: 300,
});

test("the drift is that of the last few seconds", () => {
  const track = [at(0, 180, 100), at(20, 0, 0), at(30, 90, 40), at(40, 90, 80)];
  expect(currentDrift(track)).toEqual({
    towardsDeg: expect.closeTo(90),
    speedMs: expect.closeTo(4),
  });
});

test("there is no drift from one point, or across a gap", () => {
  expect(currentDrift([])).toBeNull();
  expect(currentDrift([at(0, 0, 0)])).toBeNull();
  expect(currentDrift([at(0, 0, 0), at(2, 0, 8), at(120, 0, 500)])).toBeNull();
});

test("marks lie 5, 10 and 15 minutes down the wind", () => {
  const marks = projectionMarks(START, { towardsDeg: 28, speedMs: 3 });
  expect(
    marks.map(({ minutes, position }) => [
      minutes,
      Math.round(distanceM(START, position)),
      Math.round(bearingDeg(START, position)),
    ]),
  ).toEqual([
    [5, 900, 28],
    [10, 1800, 28],
    [15, 2700, 28],
  ]);
});

test("a calm has no marks", () => {
  expect(projectionMarks(START, { towardsDeg: 28, speedMs: 0.2 })).toEqual([]);
  expect(projectionMarks(START, null)).toEqual([]);
});
