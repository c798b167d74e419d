import { SECOND_MS } from "@crownline/core/time";

/** Short enough for the phone to draw a trail unbroken, and to read the wind from it. */
export const TRAIL_STEP_MS = 20 * SECOND_MS;

/** Keeps a trail's first point and the last of each step. Thinning twice changes nothing. */
export const thinTrail = <Point extends { t: number }>(
  trail: readonly Point[],
  stepMs = TRAIL_STEP_MS,
): Point[] =>
  trail.filter(({ t }, place) => {
    const next = trail[place + 1];
    return place === 0 || !next || Math.floor(next.t / stepMs) !== Math.floor(t / stepMs);
  });
