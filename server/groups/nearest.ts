import { NEAREST_PILOTS } from "@crownline/core/protocol/limits";
import type { Pilot } from "./pilot";

export const southToNorth = (pilots: Iterable<Pilot>): Pilot[] =>
  [...pilots].sort((a, b) => a.z - b.z);

/**
 * The nearest others heard from since `since`; any will do for a pilot who has no position yet.
 * `sorted` runs south to north, so the search ends where latitude alone puts a pilot too far.
 */
export const nearestTo = (own: Pilot, sorted: readonly Pilot[], since: number): Pilot[] => {
  const nearest: { pilot: Pilot; chordSquared: number }[] = [];
  let farthest = Infinity;

  /** False once nobody further this way can be near enough. */
  const consider = (pilot: Pilot | undefined): boolean => {
    if (!pilot || (pilot.z - own.z) ** 2 >= farthest) return false;
    const chordSquared = (pilot.x - own.x) ** 2 + (pilot.y - own.y) ** 2 + (pilot.z - own.z) ** 2;
    if (chordSquared < farthest && pilot.newestT >= since) {
      const nearer = nearest.findLastIndex((other) => other.chordSquared <= chordSquared);
      nearest.splice(nearer + 1, 0, { pilot, chordSquared });
      if (nearest.length > NEAREST_PILOTS) nearest.pop();
      farthest = nearest[NEAREST_PILOTS - 1]?.chordSquared ?? Infinity;
    }
    return true;
  };

  const start = sorted.indexOf(own);
  for (let step = 1, south = true, north = true; south || north; step++) {
    south &&= consider(sorted[start - step]);
    north &&= consider(sorted[start + step]);
  }
  return nearest.map(({ pilot }) => pilot);
};
