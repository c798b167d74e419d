import fc from "fast-check";
import { frameBounds, fromWorld, projector, toWorld } from "./mercator";

const SIZE = { width: 400, height: 200 };

test("agrees with EPSG:3857, where 45° north is 5,621,521.49 m from the equator", () => {
  const { x, y } = toWorld({ lat: 45, lon: 90 });
  expect(x).toBe(0.75);
  expect((0.5 - y) * 2 * Math.PI * 6_378_137).toBeCloseTo(5_621_521.49, 1);
});

test("a position survives the round trip", () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(degrees(85), degrees(179.9), (lat, lon) => {
      expect(fromWorld(toWorld({ lat, lon }))).toEqual({
        lat: expect.closeTo(lat, 8),
        lon: expect.closeTo(lon, 8),
      });
    }),
    { seed: 1 },
  );
});

test("the poles stay on the map", () => {
  expect(toWorld({ lat: 90, lon: 0 }).y).toBeCloseTo(0);
  expect(toWorld({ lat: -90, lon: 0 }).y).toBeCloseTo(1);
});

test("framed bounds fill the picture, across the date line too", () => {
  const project = projector(frameBounds([179, -17, 181, -16.9], SIZE, 16), SIZE);
  expect(project({ lat: -17, lon: 179 }).x).toBeCloseTo(0);
  expect(project({ lat: -17, lon: -179 }).x).toBeCloseTo(400);
});

test("a single spot is framed at the closest zoom allowed", () => {
  expect(frameBounds([8, 47, 8, 47], SIZE, 14).zoom).toBe(14);
});
