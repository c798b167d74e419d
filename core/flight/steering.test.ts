import { travel } from "./geo";
import { steerTo } from "./steering";

const HERE = { lat: 47.1, lon: 15.2 };
const NORTH_2_KM = travel(HERE, 0, 2000);
const wind = (band: number, towardsDeg: number, speedMs = 4) => ({
  band,
  fromAltM: band * 100,
  towardsDeg,
  speedMs,
  measuredAt: 0,
});

test("names the band that passes closest, by how much, on which side and when", () => {
  expect(steerTo(HERE, NORTH_2_KM, [wind(1, 320), wind(2, 354), wind(3, 15)])).toEqual({
    bearingDeg: expect.closeTo(0),
    distanceM: expect.closeTo(2000),
    closest: {
      wind: wind(2, 354),
      missM: expect.closeTo(209, 0),
      side: "left",
      inMs: expect.closeTo(497_000, -4),
    },
  });
  expect(steerTo(HERE, NORTH_2_KM, [wind(3, 15)]).closest?.side).toBe("right");
});

test("a band too far above to reach in time gives way to one in reach", () => {
  const advisedAt = (altM: number, ...winds: ReturnType<typeof wind>[]) =>
    steerTo({ ...HERE, altM }, NORTH_2_KM, winds).closest?.wind.band;
  expect(advisedAt(450, wind(4, 10), wind(40, 0))).toBe(4);
  expect(advisedAt(2500, wind(4, 10), wind(40, 0))).toBe(40);
  expect(advisedAt(450, wind(4, 90), wind(40, 0))).toBe(40);
});

test.each([
  ["no band is measured", []],
  ["a band leads straight away from it", [wind(1, 180)]],
  ["a band passes far to one side", [wind(1, 70)]],
  ["the only band that points there is calm", [wind(1, 0, 0.1)]],
])("none goes that way when %s", (_, winds) => {
  expect(steerTo(HERE, NORTH_2_KM, winds).closest).toBeNull();
});
