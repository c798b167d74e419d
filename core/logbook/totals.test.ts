import { blankFlight } from "../records/flight";
import { MINUTE_MS } from "../time";
import { withMonthHeadings } from "./months";
import { monthlyTotals, recentTotals, totalsBy, totalsByYear, totalsOf } from "./totals";

const at = (localTime) => new Date(localTime).getTime();
const flight = (localTime, minutes = 60, fields = {}) => ({
  ...blankFlight(localTime, "saved", at(localTime)),
  takeoffAt: at(localTime),
  landingAt: at(localTime) + minutes * MINUTE_MS,
  ...fields,
});

test("hours are the sum of the whole minutes that each flight shows", () => {
  const flights = [1, 2, 3].map((landings) =>
    flight("2026-06-14T06:00", 10.4, { landings, distanceM: 500 }),
  );
  expect(totalsOf(flights)).toEqual({
    flights: 3,
    durationMs: 30 * MINUTE_MS,
    distanceM: 1500,
    landings: 6,
  });
});

test("recency periods are whole days ending today, across a change of the clocks", () => {
  const flights = [
    "2026-06-15T00:00",
    "2026-06-14T20:00",
    "2026-03-17T00:00",
    "2026-03-16T23:59",
    "2025-12-17T00:00",
    "2025-12-16T23:59",
    "2024-06-15T00:00",
    "2024-06-14T23:59",
  ].map((time) => flight(time));
  expect(recentTotals(flights, at("2026-06-14T09:00"))).toMatchObject([
    { key: "Last 90 days", since: at("2026-03-17T00:00"), landings: 2 },
    { key: "Last 180 days", since: at("2025-12-17T00:00"), landings: 4 },
    { key: "Last 24 months", since: at("2024-06-15T00:00"), landings: 6 },
  ]);
});

const SEASONS = [
  flight("2026-02-01T00:00", 30, { balloonName: "Harlequin" }),
  flight("2025-12-31T23:59", 60, { balloonName: "Morning Star" }),
  flight("2025-12-01T08:00", 45, { balloonName: "Morning Star" }),
];
const minutesByKey = (subtotals) =>
  subtotals.map((each) => [each.key, each.durationMs / MINUTE_MS]);

test("years run newest first, and other groups by their hours", () => {
  expect(minutesByKey(totalsByYear(SEASONS))).toEqual([
    [2026, 30],
    [2025, 105],
  ]);
  expect(minutesByKey(totalsBy(SEASONS, (each) => each.balloonName))).toEqual([
    ["Morning Star", 105],
    ["Harlequin", 30],
  ]);
});

test("monthly totals include months without a flight", () => {
  expect(minutesByKey(monthlyTotals(SEASONS, at("2026-02-28T12:00"), 3))).toEqual([
    [at("2025-12-01T00:00"), 105],
    [at("2026-01-01T00:00"), 0],
    [at("2026-02-01T00:00"), 30],
  ]);
});

test("each month with a flight has one heading", () => {
  expect(withMonthHeadings(SEASONS)).toEqual([
    at("2026-02-01T00:00"),
    SEASONS[0],
    at("2025-12-01T00:00"),
    SEASONS[1],
    SEASONS[2],
  ]);
});
