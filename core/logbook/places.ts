import { distanceM } from "../flight/geo";
import type { Position } from "../flight/track";
import { foldText } from "./foldText";

/** Where an earlier flight began or ended, and what the pilot called it. */
export type NamedPlace = Position & { name: string };

// A large launch field, or the fields round one farm.
const NEARBY_M = 750;
const MOST_SUGGESTIONS = 3;

/** The names given to places near `position`, nearest first. */
export const namesNear = (position: Position, places: readonly NamedPlace[]): string[] => {
  const nearby = places
    .map((place) => ({ name: place.name, metres: distanceM(position, place) }))
    .filter(({ metres }) => metres <= NEARBY_M)
    .sort((a, b) => a.metres - b.metres);
  const names = new Map<string, string>();
  for (const { name } of nearby) {
    const folded = foldText(name);
    if (!names.has(folded)) names.set(folded, name);
  }
  return [...names.values()].slice(0, MOST_SUGGESTIONS);
};
