import { unitsFor } from "@crownline/core/display/units";
import { toIso } from "@crownline/core/time";
import { simulateFlight } from "@crownline/dev/simulator/flight";
import fc from "fast-check";
import { applyMessage, emptyRoom } from "./room";
import { createSighting } from "./sight";

const TAKEOFF_AT = 120_000;
const MESSAGES = simulateFlight({
  startAt: 0,
  launch: { lat: 51, lon: 0, altM: 50 },
  winds: [{ fromAltM: 0, towardsDeg: 40, speedMs: 4 }],
  legs: [
    { kind: "move", seconds: 120, towardsDeg: 200, speedMs: 20, toAltM: 150 },
    { kind: "fly", seconds: 180, toAltM: 290 },
  ],
})
  .filter((_, index) => index % 5 === 0)
  .map(({ t, ...point }) => ({ type: "pos", ...point, t: toIso(t), serverTime: toIso(300_000) }));

const sightAfter = (messages) => {
  const room = { ...emptyRoom(), status: "flying", statusAt: TAKEOFF_AT, bandHeightM: 100 };
  const sightIn = createSighting({ room, link: "online", now: () => 300_000 });
  const sights = messages.map((message) => {
    applyMessage(room, message);
    return sightIn(unitsFor("metric"));
  });
  return sights.at(-1);
};

test("late and repeated points give the same picture as points in order", () => {
  const twice = [...MESSAGES, ...MESSAGES];
  fc.assert(
    fc.property(fc.shuffledSubarray(twice, { minLength: twice.length }), (shuffled) => {
      expect(sightAfter(shuffled)).toEqual(sightAfter(MESSAGES));
    }),
    { seed: 1, numRuns: 20 },
  );
});

test("the drive to the launch field is in the legend, but is not a wind", () => {
  expect(sightAfter(MESSAGES).bands).toMatchObject([
    { band: 2, wind: { speedMs: expect.closeTo(4, 0) } },
    { band: 1, wind: { speedMs: expect.closeTo(4, 0) } },
    { band: 0, wind: undefined },
  ]);
});
