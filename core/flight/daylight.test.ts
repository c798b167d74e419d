import { isNight, sunTimes } from "./daylight";

const LONDON = { lat: 51.5, lon: -0.13 };
const AUCKLAND = { lat: -36.85, lon: 174.76 };
const SVALBARD = { lat: 78.22, lon: 15.65 };
const minutesFrom = (t, iso) => Math.abs(t - Date.parse(iso)) / 60_000;

test("gives midsummer's sunrise and sunset in London", () => {
  const { sunrise, sunset } = sunTimes(Date.parse("2026-06-21T12:00Z"), LONDON);
  expect(minutesFrom(sunrise, "2026-06-21T03:43Z")).toBeLessThan(2);
  expect(minutesFrom(sunset, "2026-06-21T20:21Z")).toBeLessThan(2);
});

test("keeps to the local day far from Greenwich", () => {
  const { sunrise } = sunTimes(Date.parse("2026-06-21T05:00+12:00"), AUCKLAND);
  expect(minutesFrom(sunrise, "2026-06-21T07:33+12:00")).toBeLessThan(2);
});

test.each(["2026-06-21T12:00Z", "2026-12-21T12:00Z"])("has neither in Svalbard at %s", (iso) => {
  expect(sunTimes(Date.parse(iso), SVALBARD)).toEqual({ sunrise: null, sunset: null });
});

test.each([
  ["before first light", "2026-06-21T02:45Z", LONDON, true],
  ["in twilight before sunrise", "2026-06-21T03:15Z", LONDON, false],
  ["in twilight after sunset", "2026-06-21T20:50Z", LONDON, false],
  ["after last light", "2026-06-21T21:20Z", LONDON, true],
  ["under the midnight sun", "2026-06-21T23:00Z", SVALBARD, false],
  ["at noon in the polar night", "2026-12-21T11:00Z", SVALBARD, true],
])("night %s", (_name, iso, position, night) => {
  expect(isNight(Date.parse(iso), position)).toBe(night);
});
