import { distanceM, travel } from "@crownline/core/flight/geo";
import { serverMessageSchema } from "@crownline/core/protocol/messages";
import { MINUTE_MS, toIso } from "@crownline/core/time";
import fc from "fast-check";
import { nearestTo, southToNorth } from "./nearest";
import { addPoint, createPilot, setStatus } from "./pilot";
import { createView } from "./view";

jest.useFakeTimers();

const NOW = Date.parse("2026-06-14T05:00:00Z");
const HERE = { lat: 47.1, lon: 15.3 };
let made = 0;

const move = (pilot, t, place) =>
  addPoint(pilot, { name: "Morning Star", t, altM: 500, vSpeedMs: null, ...place });
const pilotAt = (place, minutesFlown = 0) => {
  const pilot = createPilot(`room ${made++}`);
  for (let t = NOW - minutesFlown * MINUTE_MS; t <= NOW; t += 5000) move(pilot, t, place);
  return pilot;
};
const east = (metres) => travel(HERE, 90, metres);
const watch = (others) => {
  const [own, view] = [pilotAt(HERE), createView()];
  return (now = NOW) => {
    const text = view(own, southToNorth([own, ...others]), now);
    return text && serverMessageSchema.parse(JSON.parse(text));
  };
};
const timesOf = ({ positions }) => positions.map(({ t }) => Date.parse(t) - NOW);

test("finds the same nearest 25 as measuring to everyone, across the date line too", () => {
  const centres = fc.constantFrom(HERE, { lat: -17, lon: 180 }, { lat: 78, lon: 15 });
  const offsets = fc.array(fc.tuple(fc.nat(359), fc.nat(50_000)), { maxLength: 120, size: "max" });
  const property = fc.property(centres, offsets, (centre, list) => {
    const places = list.map(([towards, metres]) => travel(centre, towards, metres));
    const distances = new Map(places.map((place) => [pilotAt(place), distanceM(centre, place)]));
    const own = pilotAt(centre);
    const found = nearestTo(own, southToNorth([own, ...distances.keys()]), 0);
    const expected = [...distances.values()].sort((a, b) => a - b).slice(0, 25);
    expect(found.map((pilot) => distances.get(pilot))).toEqual(
      expected.map((metres) => expect.closeTo(metres, 1)),
    );
  });
  fc.assert(property, { seed: 3 });
});

test("a pilot brings ten minutes of trail, a point every 20 s, then only what is new", () => {
  const other = pilotAt(east(100), 45);
  const look = watch([other]);
  const times = timesOf(look());
  expect(times.length).toBeLessThanOrEqual(32);
  expect(times.at(-1)).toBe(0);
  for (const [place, t] of times.entries()) {
    const gap = t - (times[place - 1] ?? -10 * MINUTE_MS);
    expect(gap >= 0 && gap <= 20_000).toBe(true);
  }

  expect(look()).toBeNull();
  for (const t of [5000, 10_000, -7777]) move(other, NOW + t, east(120));
  expect(timesOf(look())).toEqual([5000, 10_000]);
});

test("a late point does not move the balloon", () => {
  const crowd = Array.from({ length: 26 }, (_, n) => pilotAt(east(100 + n)));
  const look = watch(crowd);
  look();
  move(crowd[25], NOW - 1000, HERE);
  expect(look()).toBeNull();
});

test("a change of status is sent with the newest position", () => {
  const other = pilotAt(east(100), 1);
  const look = watch([other]);
  look();
  setStatus(other, { t: NOW, status: "landed" });
  setStatus(other, { t: NOW - 1, status: "flying" });
  expect(look().positions).toMatchObject([{ t: toIso(NOW), status: "landed" }]);
});

test("a pilot leaves the view after ten minutes of silence", () => {
  const other = pilotAt(east(100), 5);
  const look = watch([other]);
  expect(timesOf(look(NOW + 10 * MINUTE_MS))).toEqual([0]);
  expect(look(NOW + 10 * MINUTE_MS + 1)).toMatchObject({
    positions: [],
    outOfView: [other.pilotId],
  });
});

test("a pilot who comes back into view brings only what was missed", () => {
  const crowd = Array.from({ length: 26 }, (_, n) => pilotAt(east(100 + n), 10));
  const look = watch(crowd);
  look();
  move(crowd[0], NOW + 5000, east(900));
  expect(look().outOfView).toEqual([crowd[0].pilotId]);
  move(crowd[0], NOW + 10_000, east(50));
  expect(timesOf(look())).toEqual([5000, 10_000]);
});

test("trails get coarser while pilots come into view faster than the data allows", () => {
  const crowd = [];
  const look = watch(crowd);
  const pointsEach = (metres) => {
    crowd.push(...Array.from({ length: 25 }, () => pilotAt(east(metres), 10)));
    return Math.round(look().positions.length / 25);
  };
  expect([pointsEach(300), pointsEach(200)]).toEqual([32, 6]);
  jest.advanceTimersByTime(5 * MINUTE_MS);
  expect(pointsEach(100)).toBe(32);
});
