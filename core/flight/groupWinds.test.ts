import { HOUR_MS, MINUTE_MS } from "../time";
import { travel } from "./geo";
import { fillFromGroup } from "./groupWinds";

const HERE = { lat: 47.1, lon: 15.2, altM: 150, t: HOUR_MS };
const wind = (band: number, minutesAgo = 0) => ({
  band,
  fromAltM: band * 100,
  towardsDeg: 90,
  speedMs: 3,
  measuredAt: HERE.t - minutesAgo * MINUTE_MS,
});
const pilot = (name: string, km: number, ...winds: ReturnType<typeof wind>[]) => ({
  name,
  position: travel(HERE, 0, km * 1000),
  winds,
});

test("the group fills only the bands not flown, each under its pilot's name", () => {
  expect(fillFromGroup([wind(2, 20)], HERE, [pilot("Blue Two", 1, wind(1), wind(2))])).toEqual([
    { ...wind(1), measuredBy: "Blue Two" },
    wind(2, 20),
  ]);
});

test("the nearest and freshest reading wins", () => {
  const pilots = [
    pilot("Far", 15, wind(3)),
    pilot("Near", 2, wind(3, 2)),
    pilot("Old", 1, wind(3, 25)),
  ];
  expect(fillFromGroup([], HERE, pilots)).toMatchObject([{ measuredBy: "Near" }]);
});

test("readings from far away or long ago are left out", () => {
  expect(
    fillFromGroup([], HERE, [pilot("Far", 25, wind(3)), pilot("Old", 1, wind(4, 35))]),
  ).toEqual([]);
});
