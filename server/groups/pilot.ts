import { RADIANS } from "@crownline/core/flight/geo";
import type { FlightStatus } from "@crownline/core/protocol/fields";
import { pilotIdOf } from "@crownline/core/protocol/keys";
import { GONE_AFTER_MS } from "@crownline/core/protocol/limits";
import { toLivePoint } from "../rooms/livePoint";
import type { PointWrite, StatusWrite, StoredPoint } from "../rooms/store";
import { thinTrail } from "../rooms/trail";

/** Left unthinned, so that those who have the pilot in view miss none between two messages. */
const RECENT_POINTS = 12;
/** Gives steps of 6 mm, in integers small enough for V8 to keep inside the object. */
const SPHERE_RADIUS = 1e9;

/** A point with its fields already as JSON, since many pilots will be sent it. */
export type TrailPoint = { t: number; json: string };

/** What a group knows of one of its pilots. */
export type Pilot = {
  pilotId: string;
  name: string;
  status: FlightStatus;
  statusT: number;
  /** Oldest first. */
  trail: TrailPoint[];
  newestT: number;
  /** The newest point on a sphere, where distances compare without trigonometry. */
  x: number;
  y: number;
  z: number;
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
});

const round = (value: number, steps: number): number => Math.round(value * steps) / steps;

/** Without digits finer than 10 cm: phones pay for each. */
const toTrailPoint = ({ t, lat, lon, altM, vSpeedMs }: StoredPoint): TrailPoint => {
  const place = { lat: round(lat, 1e6), lon: round(lon, 1e6), altM: round(altM, 10) };
  const point = toLivePoint({ t, ...place, vSpeedMs: vSpeedMs && round(vSpeedMs, 100) });
  return { t, json: JSON.stringify(point) };
};

export const addPoint = (pilot: Pilot, point: PointWrite): void => {
  const before = pilot.trail.findLastIndex(({ t }) => t <= point.t);
  if (pilot.trail[before]?.t === point.t) return;
  pilot.trail.splice(before + 1, 0, toTrailPoint(point));
  if (point.t > pilot.newestT) {
    const [lat, lon] = [point.lat * RADIANS, point.lon * RADIANS];
    pilot.name = point.name;
    pilot.newestT = point.t;
    pilot.x = (SPHERE_RADIUS * Math.cos(lat) * Math.cos(lon)) | 0;
    pilot.y = (SPHERE_RADIUS * Math.cos(lat) * Math.sin(lon)) | 0;
    pilot.z = (SPHERE_RADIUS * Math.sin(lat)) | 0;
  }
  const older = pilot.trail.slice(0, -RECENT_POINTS);
  const kept = thinTrail(older.filter(({ t }) => t >= pilot.newestT - GONE_AFTER_MS));
  pilot.trail.splice(0, older.length, ...kept);
};

export const setStatus = (pilot: Pilot, { t, status }: StatusWrite): void => {
  if (t < pilot.statusT) return;
  pilot.status = status;
  pilot.statusT = t;
};

/** Points of the pilot's trail as JSON for `others`, with commas between. */
export const positionsJson = ({ pilotId, name, status }: Pilot, points: TrailPoint[]): string => {
  const who = JSON.stringify({ pilotId, name, status }).slice(0, -1);
  return points.map(({ json }) => `${who},${json.slice(1)}`).join();
};
