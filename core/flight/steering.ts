import { SECOND_MS } from "../time";
import { BAND_HEIGHT_M } from "./bands";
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
/** No balloon changes height faster. */
const FASTEST_CLIMB_MS = 5;
/** Takes in the balloon's own band, however tall the bands are. */
const ALWAYS_IN_REACH_M = BAND_HEIGHT_M.max;

/** A band that cannot be reached in time is advised only if no other goes that way. */
export const steerTo = (
  from: Position & { altM?: number },
  target: Position,
  winds: readonly BandWind[],
): Steering => {
  const bearing = bearingDeg(from, target);
  const distance = distanceM(from, target);
  const passes = winds
    .flatMap((wind): Pass | [] => {
      const offDeg = signedDegrees(wind.towardsDeg - bearing);
      if (wind.speedMs < CALM_MS || Math.abs(offDeg) > WIDEST_ANGLE_DEG) return [];
      return {
        wind,
        missM: Math.abs(distance * Math.sin(offDeg * RADIANS)),
        side: offDeg < 0 ? "left" : "right",
        inMs: ((distance * Math.cos(offDeg * RADIANS)) / wind.speedMs) * SECOND_MS,
      };
    })
    .sort((a, b) => a.missM - b.missM);
  const isInReach = ({ wind, inMs }: Pass) =>
    Math.abs(wind.fromAltM - (from.altM ?? wind.fromAltM)) <=
    Math.max(ALWAYS_IN_REACH_M, (FASTEST_CLIMB_MS * inMs) / SECOND_MS);
  return {
    bearingDeg: bearing,
    distanceM: distance,
    closest: passes.find(isInReach) ?? passes[0] ?? null,
  };
};
