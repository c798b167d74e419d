import type { TrackSample } from "@crownline/core/flight/track";
import { GONE_AFTER_MS, STALE_AFTER_MS } from "@crownline/core/protocol/limits";
import type { ServerMessageOf } from "@crownline/core/protocol/messages";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Clock } from "../../types/system";
import type { GroupPilot } from "./types";

/** Half an hour, at a point every 5 s. */
const MAX_TRAIL_POINTS = 360;
/** Dropping many at once lets a map keep a trail's finished lines between times. */
const KEPT_TRAIL_POINTS = 300;

/** The other pilots of the group, as last heard. */
export const createGroup = (clock: Clock) => {
  const pilots = createStore<readonly GroupPilot[]>(() => []);
  const heard = new Map<string, GroupPilot>();
  /** Their trails are kept, since the server sends only what is new when they come back. */
  const hidden = new Set<string>();

  const tick = () => {
    const now = clock.now();
    heard.forEach((pilot, pilotId) => {
      const ageMs = now - (pilot.trail.at(-1)?.t ?? 0);
      const stale = ageMs > STALE_AFTER_MS;
      if (ageMs > GONE_AFTER_MS) heard.delete(pilotId);
      else if (stale !== pilot.stale) heard.set(pilotId, { ...pilot, stale });
    });
    const shown = [...heard.values()].filter(({ pilotId }) => !hidden.has(pilotId));
    if (!shallow(pilots.getState(), shown)) pilots.setState(shown, true);
  };

  return {
    pilots,
    tick,
    hear({ positions, outOfView = [] }: ServerMessageOf<"others">, serverAheadMs: number): void {
      const trails = new Map<string, TrackSample[]>();
      outOfView.forEach((pilotId) => hidden.add(pilotId));
      for (const { pilotId, name, status, t: time, lat, lon, altM } of positions) {
        const trail = trails.get(pilotId) ?? [...(heard.get(pilotId)?.trail ?? [])];
        const t = Date.parse(time) - serverAheadMs;
        if (t > (trail.at(-1)?.t ?? -Infinity)) trail.push({ t, lat, lon, altM });
        if (trail.length > MAX_TRAIL_POINTS) trail.splice(0, trail.length - KEPT_TRAIL_POINTS);
        trails.set(pilotId, trail);
        heard.set(pilotId, { pilotId, name, status, trail, stale: false });
        hidden.delete(pilotId);
      }
      tick();
    },
    clear(): void {
      heard.clear();
      hidden.clear();
      tick();
    },
  };
};
