import { lastActiveAt, type Outing } from "@crownline/core/flight/outing";
import type { Fix } from "@crownline/core/flight/track";
import { SECOND_MS } from "@crownline/core/time";

const CLOCK_SLACK_MS = 30 * SECOND_MS;
/** A remembered fix keeps its time. A receiver with a wrong date keeps step with the clock. */
const IN_STEP = { forMs: 5 * SECOND_MS, withinMs: 3 * SECOND_MS };

/**
 * Makes a function that sorts a delivery and drops the fixes from outside the recording's time.
 * When the receiver's date proves wrong it sets `dateShiftMs`, and the fixes are kept.
 */
export const createFixDater = (outing: Outing) => {
  let suspect: { t: number; shiftMs: number } | null = null;

  const noteMisdated = (t: number, shiftMs: number) => {
    if (!suspect || Math.abs(shiftMs - suspect.shiftMs) > IN_STEP.withinMs)
      suspect = { t, shiftMs };
    else if (t - suspect.t >= IN_STEP.forMs) outing.dateShiftMs = Math.round(shiftMs);
  };

  return (fixes: readonly Fix[], now: number): Fix[] => {
    const sorted = fixes.filter((fix) => Number.isFinite(fix.t)).sort((a, b) => a.t - b.t);
    // The track's own time counts too, in case the phone's clock is set back in flight.
    const present = Math.max(now, lastActiveAt(outing));
    const timeOf = (fix: Fix) =>
      [fix.t + outing.dateShiftMs, fix.t].find(
        (t) => t >= outing.startedAt - CLOCK_SLACK_MS && t <= present + CLOCK_SLACK_MS,
      );

    const newest = sorted.at(-1);
    if (newest && timeOf(newest) === undefined) noteMisdated(newest.t, now - newest.t);
    return sorted.flatMap((fix) => {
      const t = timeOf(fix);
      return t === undefined ? [] : { ...fix, t: Math.round(t) };
    });
  };
};
