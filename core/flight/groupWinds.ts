import { MINUTE_MS } from "../time";
import { distanceM } from "./geo";
import type { Position, TrackSample } from "./track";
import type { BandWind } from "./winds";

/** `measuredBy` names the pilot of a reading that is not the balloon's own. */
export type KnownWind = BandWind & { measuredBy?: string };

export type AirbornePilot = { name: string; position: Position; winds: readonly BandWind[] };

// A reading from further away or longer ago than this is of other air.
const NEARBY_M = 20_000;
const RECENT_MS = 30 * MINUTE_MS;

/** Adds the nearest and freshest of the group's readings to each band not flown. Lowest first. */
export const fillFromGroup = (
  own: readonly BandWind[],
  here: TrackSample,
  pilots: readonly AirbornePilot[],
): KnownWind[] => {
  const flown = new Set(own.map(({ band }) => band));
  const best = new Map<number, { wind: BandWind; name: string; remoteness: number }>();
  for (const { name, position, winds } of pilots) {
    const farness = distanceM(here, position) / NEARBY_M;
    if (farness > 1) continue;
    for (const wind of winds) {
      const oldness = (here.t - wind.measuredAt) / RECENT_MS;
      if (oldness > 1 || flown.has(wind.band)) continue;
      const remoteness = farness + oldness;
      if (remoteness < (best.get(wind.band)?.remoteness ?? Infinity)) {
        best.set(wind.band, { wind, name, remoteness });
      }
    }
  }
  const borrowed = [...best.values()].map(({ wind, name }) => ({ ...wind, measuredBy: name }));
  return [...own, ...borrowed].sort((a, b) => a.band - b.band);
};
