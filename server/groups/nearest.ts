import { NEAREST_PILOTS } from "@crownline/core/protocol/limits";
import type { Pilot } from "./pilot";

/** The nearest others heard from since `since`. Any will do for a pilot who has no position yet. */
export const nearestTo = (own: Pilot, pilots: Iterable<Pilot>, since: number): Pilot[] => {
  const nearest: { pilot: Pilot; chord: number }[] = [];
  let farthest = Infinity;
  for (const pilot of pilots) {
    const chord = (pilot.x - own.x) ** 2 + (pilot.y - own.y) ** 2 + (pilot.z - own.z) ** 2;
    if (chord >= farthest || pilot.newestT < since || pilot === own) continue;
    const nearer = nearest.findLastIndex((other) => other.chord <= chord);
    nearest.splice(nearer + 1, 0, { pilot, chord });
    if (nearest.length > NEAREST_PILOTS) nearest.pop();
    farthest = nearest[NEAREST_PILOTS - 1]?.chord ?? Infinity;
  }
  return nearest.map(({ pilot }) => pilot);
};
