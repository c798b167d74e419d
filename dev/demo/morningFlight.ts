import type { FlightPlan } from "../simulator/flight";

export const DEMO_GROUP_CODE = "MEADOW";

/** Half an hour over Rutland, in a wind that veers with height. */
export const MORNING_FLIGHT: FlightPlan = {
  startAt: 0,
  launch: { lat: 52.63, lon: -0.7, altM: 110 },
  winds: Array.from({ length: 30 }, (_, layer) => ({
    fromAltM: 100 + layer * 20,
    towardsDeg: (335 + layer * 4.3) % 360,
    speedMs: 2.3 + layer * 0.07,
  })),
  legs: [
    { kind: "stand", seconds: 40 },
    { kind: "fly", seconds: 110, toAltM: 250 },
    { kind: "fly", seconds: 140, toAltM: 370 },
    { kind: "fly", seconds: 220, toAltM: 560 },
    { kind: "fly", seconds: 130, toAltM: 540 },
    { kind: "fly", seconds: 240, toAltM: 340 },
    { kind: "fly", seconds: 200, toAltM: 170 },
    { kind: "fly", seconds: 130, toAltM: 180 },
    { kind: "fly", seconds: 220, toAltM: 440 },
    { kind: "fly", seconds: 240, toAltM: 190 },
    { kind: "fly", seconds: 130, toAltM: 115 },
  ],
};
