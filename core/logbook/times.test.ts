import fc from "fast-check";
import { moveMarker, stepAlong, timesByRecording, timesOnDay } from "./times";

const RECORDING = [0, 2, 4, 6, 100, 102].map((seconds) => ({ t: seconds * 1000 }));
const WHOLE = { takeoffAt: 0, landingAt: 102_000 };
const at = (localTime) => new Date(localTime).getTime();

test("a marker lands on the nearest point", () => {
  expect(moveMarker(WHOLE, "takeoffAt", 2900, RECORDING)).toEqual({ ...WHOLE, takeoffAt: 2000 });
  expect(moveMarker(WHOLE, "landingAt", 60_000, RECORDING)).toEqual({
    ...WHOLE,
    landingAt: 100_000,
  });
});

test("however they are dragged, the markers stay on the recording and in order", () => {
  const drag = fc.tuple(
    fc.constantFrom("takeoffAt", "landingAt"),
    fc.integer({ min: -50_000, max: 200_000 }),
  );
  fc.assert(
    fc.property(fc.array(drag), (drags) => {
      const times = drags.reduce(
        (last, [marker, t]) => moveMarker(last, marker, t, RECORDING),
        WHOLE,
      );
      expect(times.takeoffAt).toBeLessThan(times.landingAt);
      for (const t of Object.values(times)) expect(RECORDING).toContainEqual({ t });
    }),
    { seed: 2 },
  );
});

test("a nudge crosses a gap in the recording", () => {
  expect(stepAlong(RECORDING, 6000, 10_000)).toBe(100_000);
  expect(stepAlong(RECORDING, 100_000, -10_000)).toBe(6000);
});

test.each([
  ["06:10:45", "07:25", "2025-12-31T06:10", "2025-12-31T07:25"],
  ["23:30", "00:40", "2025-12-31T23:30", "2026-01-01T00:40"],
  ["07:00", "06:00", "2025-12-31T07:00", "2025-12-31T06:00"],
])("%s to %s on New Year's Eve is %s to %s", (takeoff, landing, takeoffAt, landingAt) => {
  const typed = { takeoffAt: at(`2026-06-14T${takeoff}`), landingAt: at(`2026-06-14T${landing}`) };
  expect(timesOnDay(at("2025-12-31T15:00"), typed)).toEqual({
    takeoffAt: at(takeoffAt),
    landingAt: at(landingAt),
  });
});

test.each([
  [
    "a landing after the battery died",
    "14T23:10 14T23:50",
    "14T23:20 14T00:30",
    "14T23:20 15T00:30",
  ],
  ["a landing put back", "14T23:10 15T00:20", "14T23:20 15T23:58", "14T23:20 14T23:58"],
  [
    "a take-off before the recording",
    "15T00:05 15T01:00",
    "15T23:55 15T01:00",
    "14T23:55 15T01:00",
  ],
  ["a flight of two days", "14T06:00 16T08:00", "14T06:10 16T07:50", "14T06:10 16T07:50"],
])("%s is on the right side of midnight", (_, ...spans) => {
  const [recorded, picked, logged] = spans.map((span) =>
    span.split(" ").map((time) => at(`2026-06-${time}`)),
  );
  const recording = recorded.map((t) => ({ t }));
  expect(timesByRecording(recording, { takeoffAt: picked[0], landingAt: picked[1] })).toEqual({
    takeoffAt: logged[0],
    landingAt: logged[1],
  });
});
