import fc from "fast-check";
import { bearingDeg, boundsOf, compassDegrees, distanceM, signedDegrees, travel } from "./geo";

it("measures a degree of latitude, and a quarter of the equator", () => {
  expect(distanceM({ lat: 47, lon: 15 }, { lat: 48, lon: 15 })).toBeCloseTo(111_195, 0);
  expect(distanceM({ lat: 0, lon: -45 }, { lat: 0, lon: 45 })).toBeCloseTo(10_007_557, 0);
});

it("wraps angles", () => {
  expect([350, -190, 20].map(signedDegrees)).toEqual([-10, 170, 20]);
  expect([-10, 360, 725].map(compassDegrees)).toEqual([350, 0, 5]);
});

it("measures back the distance and bearing travelled", () => {
  const within = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      within(-70, 70),
      within(-180, 180),
      within(0, 360),
      within(1, 50_000),
      (lat, lon, towardsDeg, metres) => {
        const to = travel({ lat, lon }, towardsDeg, metres);
        expect(Math.abs(to.lon)).toBeLessThanOrEqual(180);
        expect(distanceM({ lat, lon }, to) / metres).toBeCloseTo(1, 3);
        expect(signedDegrees(bearingDeg({ lat, lon }, to) - towardsDeg)).toBeCloseTo(0, 3);
      },
    ),
    { seed: 1 },
  );
});

it("bounds a track over the date line the short way, in either direction", () => {
  const track = [
    { lat: -17, lon: 179.5 },
    { lat: -16, lon: -179.5 },
  ];
  expect(boundsOf(track)).toEqual([179.5, -17, 180.5, -16]);
  expect(boundsOf([...track].reverse())).toEqual([179.5, -17, 180.5, -16]);
  expect(boundsOf([])).toBeNull();
});
