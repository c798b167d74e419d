import { HOUR_MS } from "../time";
import { hourAt, sunEventsBetween } from "./hours";

const MIDNIGHT = Date.parse("2026-06-14T00:00Z");

test.each([-179, -106, 0, 100, 179])(
  "sunrise and sunset take turns for 48 hours at longitude %d",
  (lon) => {
    for (let hour = 0; hour < 24; hour += 5) {
      const from = MIDNIGHT + hour * HOUR_MS;
      const kinds = sunEventsBetween(from, from + 48 * HOUR_MS, { lat: 45, lon }).map(
        ({ kind }) => kind,
      );
      expect(kinds.join(" ")).toMatch(/^(sunrise sunset|sunset sunrise) \1$/);
    }
  },
);

test("a forecast has no hour beyond its end", () => {
  const forecast = { hourly: [{ t: "2026-06-14T00:00:00Z" }, { t: "2026-06-14T01:00:00Z" }] };
  expect(hourAt(forecast, MIDNIGHT + 0.6 * HOUR_MS)).toBe(forecast.hourly[1]);
  expect(hourAt(forecast, MIDNIGHT + 2 * HOUR_MS)).toBeUndefined();
});
