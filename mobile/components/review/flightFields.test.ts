import { unitsFor } from "@crownline/core/display/units";
import { blankFlight } from "@crownline/core/records/flight";
import { flightRules, toChange, toFields } from "./flightFields";

const at = (time) => new Date(`2026-06-${time}`).getTime();

test("a landing picked after midnight is accepted for a track that ends before it", () => {
  const points = ["14T23:20", "14T23:50"].map((time) => ({
    t: at(time),
    lat: 52,
    lon: 0,
    altM: 90,
    vSpeedMs: 0,
  }));
  const picked = { takeoffAt: at("14T23:20"), landingAt: at("14T00:30") };
  const rules = flightRules(unitsFor("metric"), { now: () => at("15T01:00") }, points);
  const fields = rules.validateSync(
    toFields({ ...blankFlight("late", "review", 0), ...picked }, true),
  );
  expect(toChange(fields, points)).toMatchObject({
    ...picked,
    landingAt: at("15T00:30"),
    maxAltM: 90,
  });
});
