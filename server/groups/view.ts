import type { FlightStatus } from "@crownline/core/protocol/fields";
import { GONE_AFTER_MS, NEAREST_PILOTS } from "@crownline/core/protocol/limits";
import { MINUTE_MS, toIso } from "@crownline/core/time";
import { createAllowance } from "../live/allowance";
import { thinTrail, TRAIL_STEP_MS } from "../rooms/trail";
import { nearestTo } from "./nearest";
import { positionsJson, type Pilot, type TrailPoint } from "./pilot";

// In a dense crowd pilots come into view all the time. Past 1.7 MB an hour their trails are coarser.
const TRAIL_POINTS_PER_SECOND = 3;
const TRAIL_POINTS_AT_ONCE = NEAREST_PILOTS * (GONE_AFTER_MS / TRAIL_STEP_MS + 2);
const COARSE_STEP_MS = 3 * MINUTE_MS;
const REMEMBERED_PILOTS = 2 * NEAREST_PILOTS;

/** The next `others` message for one socket, or null if there is nothing new. */
export type View = (own: Pilot, sorted: readonly Pilot[], now: number) => string | null;

export const createView = (): View => {
  // Outlasts being in view, so that a pilot on the edge of it does not bring a whole trail each time.
  const sent = new Map<Pilot, { t: number; status: FlightStatus }>();
  const mayBring = createAllowance(TRAIL_POINTS_PER_SECOND, TRAIL_POINTS_AT_ONCE);
  let inView: Pilot[] = [];

  const unsentPoints = (pilot: Pilot, since: number): TrailPoint[] => {
    const last = sent.get(pilot);
    const wasInView = inView.includes(pilot);
    if (last?.t === pilot.newestT) {
      return wasInView && last.status === pilot.status ? [] : pilot.trail.slice(-1);
    }
    const known = pilot.trail.findLastIndex(({ t }) => t < since || (last && t <= last.t));
    const points = pilot.trail.slice(known + 1);
    if (wasInView) return points;
    const trail = thinTrail(points);
    return mayBring(trail.length) ? trail : thinTrail(trail, COARSE_STEP_MS);
  };

  return (own, sorted, now) => {
    const since = now - GONE_AFTER_MS;
    const nearest = nearestTo(own, sorted, since);
    const positions = nearest.flatMap((pilot) => {
      const points = unsentPoints(pilot, since);
      if (points.length === 0) return [];
      sent.set(pilot, { t: pilot.newestT, status: pilot.status });
      return positionsJson(pilot, points);
    });
    const left = inView.filter((pilot) => !nearest.includes(pilot)).map(({ pilotId }) => pilotId);
    inView = nearest;
    for (const pilot of sent.keys()) {
      if (sent.size <= REMEMBERED_PILOTS) break;
      if (!inView.includes(pilot)) sent.delete(pilot);
    }

    if (positions.length === 0 && left.length === 0) return null;
    const outOfView = left.length > 0 ? `,"outOfView":${JSON.stringify(left)}` : "";
    return `{"type":"others","serverTime":"${toIso(now)}","positions":[${positions.join()}]${outOfView}}`;
  };
};
