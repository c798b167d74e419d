import {
  formatAge,
  formatDirection,
  formatDuration,
  formatQuantity,
  formatStopwatch,
  formatValue,
} from "./figures";
import { unitsFor } from "./units";

test("figures follow the units", () => {
  const { altitude, climb, temperature, mass, speed } = unitsFor("imperial");
  expect([
    formatQuantity(100, altitude),
    formatQuantity(2, climb),
    formatQuantity(-40, temperature),
    formatQuantity(250, mass),
    formatQuantity(10, speed),
    formatQuantity(10, unitsFor("metric", true).speed),
  ]).toEqual(["328 ft", "394 ft/min", "-40 °F", "551 lb", "22 mph", "19 kt"]);
  expect(temperature.toStored(212)).toBe(100);
});

test("pressures are written as pilots write them", () => {
  const { pressure, altitude } = unitsFor("metric");
  expect(formatQuantity(1013.25, pressure)).toBe("1013 hPa");
  expect(formatQuantity(1013.25, altitude)).toBe("1,013 m");
});

test("rounding gives no minus zero, 360° or 60 minutes", () => {
  expect(formatValue(-0.2, unitsFor("metric").altitude)).toBe("0");
  expect(formatDirection(359.7)).toBe("000°");
  expect(formatDuration(3_599_000)).toBe("1:00");
  expect(formatStopwatch(3_599_900)).toBe("0:59:59");
});

test("ages take the unit that suits them", () => {
  expect([-500, 3000, 21 * 60_000, 5 * 3_600_000, 50 * 3_600_000].map(formatAge)).toEqual([
    "0 s",
    "3 s",
    "21 min",
    "5 h",
    "2 days",
  ]);
});
