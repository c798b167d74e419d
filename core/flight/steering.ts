import { SECOND_MS } from "../time";
import { bearingDeg, distanceM, RADIANS, signedDegrees } from "./geo";
import { CALM_MS } from "./projection";
import type { Position } from "./track";
import type { BandWind } from "./winds";

/** How near one band's wind would carry the balloon to the target. */
export type Pass = {
  wind: BandWind;
  missM: number;
  /** The side of the target that the balloon passes on, looking along its track. */
  side: "left" | "right";
  inMs: number;
};

export type Steering = {
  bearingDeg: number;
  distanceM: number;
  /** Null when no measured band goes that way. */
  closest: Pass | null;
};

/** Further off than this, a band misses by more than it gains. */
const WIDEST_ANGLE_DEG = 45;

export const steerTo = (from: Position, target: Position, winds: readonly BandWind[]): Steering => {
  const bearing = bearingDeg(from, target);
  const distance = distanceM(from, target);
  let closest: Pass | null = null;
  for (const wind of winds) {
    const offDeg = signedDegrees(wind.towardsDeg - bearing);
    if (wind.speedMs < CALM_MS || Math.abs(offDeg) > WIDEST_ANGLE_DEG) continue;
    const missM = Math.abs(distance * Math.sin(offDeg * RADIANS));
    if (closest && closest.missM <= missM) continue;
    const inMs = ((distance * Math.cos(offDeg * RADIANS)) / wind.speedMs) * SECOND_MS;
    closest = { wind, missM, side: offDeg < 0 ? "left" : "right", inMs };
  }
  return { bearingDeg: bearing, distanceM: distance, closest };
};
