import type { FlightStatus } from "@crownline/core/protocol/fields";
import { GONE_AFTER_MS } from "@crownline/core/protocol/limits";
import { toIso } from "@crownline/core/time";
import { thinTrail } from "../rooms/trail";
import { nearestTo } from "./nearest";
import { positionText, type Pilot } from "./pilot";

/** The next `others` message for one socket, or null if there is nothing new. */
export type View = (own: Pilot, pilots: Iterable<Pilot>, now: number) => string | null;

export const createView = (): View => {
  // Outlasts being in view, so that a pilot on the edge of it does not bring a whole trail each time.
  const sent = new Map<Pilot, { t: number; status: FlightStatus }>();
  let inView: Pilot[] = [];

  const unsentPoints = (pilot: Pilot, since: number) => {
    const last = sent.get(pilot);
    const wasInView = inView.includes(pilot);
    if (last?.t === pilot.newestT) {
      return wasInView && last.status === pilot.status ? [] : pilot.trail.slice(-1);
    }
    const points = pilot.trail.filter(({ t }) => t >= since && (!last || t > last.t));
    return wasInView ? points : thinTrail(points);
  };

  return (own, pilots, now) => {
    const since = now - GONE_AFTER_MS;
    const nearest = nearestTo(own, pilots, since);
    const positions: string[] = [];
    for (const pilot of nearest) {
      const points = unsentPoints(pilot, since);
      if (points.length > 0) sent.set(pilot, { t: pilot.newestT, status: pilot.status });
      for (const point of points) positions.push(positionText(pilot, point));
    }
    const left = inView.filter((pilot) => !nearest.includes(pilot)).map(({ pilotId }) => pilotId);
    inView = nearest;
    for (const [pilot, { t }] of sent) if (t < since) sent.delete(pilot);

    if (positions.length === 0 && left.length === 0) return null;
    const outOfView = left.length > 0 ? `,"outOfView":${JSON.stringify(left)}` : "";
    return `{"type":"others","serverTime":"${toIso(now)}","positions":[${positions.join()}]${outOfView}}`;
  };
};
