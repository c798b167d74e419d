import { RADIANS } from "@crownline/core/flight/geo";
import type { FlightStatus } from "@crownline/core/protocol/fields";
import { pilotIdOf } from "@crownline/core/protocol/keys";
import { GONE_AFTER_MS } from "@crownline/core/protocol/limits";
import type { LivePosition } from "@crownline/core/protocol/messages";
import { toIso } from "@crownline/core/time";
import type { PointWrite, StatusWrite, StoredPoint } from "../rooms/store";
import { thinTrail } from "../rooms/trail";

/** Left unthinned, so that those who have the pilot in view miss none between two messages. */
const RECENT_POINTS = 12;

/** What a group knows of one of its pilots. */
export type Pilot = {
  pilotId: string;
  name: string;
  status: FlightStatus;
  statusT: number;
  /** Oldest first. */
  trail: StoredPoint[];
  newestT: number;
  /** The newest point on the unit sphere, where distances compare without trigonometry. */
  x: number;
  y: number;
  z: number;
  /** The newest point as JSON, once someone has needed it. */
  newestText: string | null;
};

export const createPilot = (roomId: string): Pilot => ({
  pilotId: pilotIdOf(roomId),
  name: "",
  status: "waiting",
  statusT: -Infinity,
  trail: [],
  newestT: -Infinity,
  x: 0,
  y: 0,
  z: 0,
  newestText: null,
});

export const addPoint = (pilot: Pilot, { name, t, lat, lon, altM, vSpeedMs }: PointWrite): void => {
  const before = pilot.trail.findLastIndex((point) => point.t <= t);
  if (pilot.trail[before]?.t === t) return;
  pilot.trail.splice(before + 1, 0, { t, lat, lon, altM, vSpeedMs });
  if (t > pilot.newestT) {
    pilot.name = name;
    pilot.newestT = t;
    pilot.newestText = null;
    pilot.x = Math.cos(lat * RADIANS) * Math.cos(lon * RADIANS);
    pilot.y = Math.cos(lat * RADIANS) * Math.sin(lon * RADIANS);
    pilot.z = Math.sin(lat * RADIANS);
  }
  const recent = pilot.trail.splice(-RECENT_POINTS);
  const older = pilot.trail.filter((point) => point.t >= pilot.newestT - GONE_AFTER_MS);
  pilot.trail = thinTrail(older).concat(recent);
};

export const setStatus = (pilot: Pilot, { t, status }: StatusWrite): void => {
  if (t < pilot.statusT) return;
  pilot.status = status;
  pilot.statusT = t;
  pilot.newestText = null;
};

const round = (value: number, steps: number): number => Math.round(value * steps) / steps;

/** A point of the pilot's trail as JSON, without digits finer than 10 cm: phones pay for each. */
export const positionText = (pilot: Pilot, point: StoredPoint): string => {
  const isNewest = point.t === pilot.newestT;
  if (isNewest && pilot.newestText) return pilot.newestText;
  const text = JSON.stringify({
    pilotId: pilot.pilotId,
    name: pilot.name,
    status: pilot.status,
    t: toIso(point.t),
    lat: round(point.lat, 1e6),
    lon: round(point.lon, 1e6),
    altM: round(point.altM, 10),
    vSpeedMs: point.vSpeedMs === null ? undefined : round(point.vSpeedMs, 100),
  } satisfies LivePosition);
  if (isNewest) pilot.newestText = text;
  return text;
};
