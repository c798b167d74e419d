import { standardPressureHpa } from "@crownline/core/flight/atmosphere";
import { moveBy, travel } from "@crownline/core/flight/geo";
import type { Fix, Position, TrackSample } from "@crownline/core/flight/track";
import { SECOND_MS } from "@crownline/core/time";
import { type Random, seededRandom } from "./random";

/** What the sensors report in one second: a row of a replay file. */
export type Reading = TrackSample & { accuracyM: number; pressureHpa: number | null };

/** Blows from its altitude up to the next layer's. */
export type WindLayer = { fromAltM: number; towardsDeg: number; speedMs: number };

export type Leg =
  | { kind: "stand"; seconds: number }
  /** Drifts with the wind, climbing or sinking evenly. */
  | { kind: "fly"; seconds: number; toAltM: number }
  /** Walks or drives. */
  | { kind: "move"; seconds: number; towardsDeg: number; speedMs: number; toAltM?: number };

export type FlightPlan = {
  startAt: number;
  launch: Position & { altM: number };
  /** Lowest first. */
  winds: readonly WindLayer[];
  legs: readonly Leg[];
  /** One standard deviation of the horizontal error. The vertical one is twice that. */
  gpsNoiseM?: number;
  barometer?: boolean;
  seed?: number;
};

const PRESSURE_NOISE_HPA = 0.015;
const ERROR_MEMORY = 0.95;

/** GPS errors wander rather than jump. */
const wanderingError = (random: Random, deviation: number) => {
  let error = 0;
  const step = deviation * Math.sqrt(1 - ERROR_MEMORY ** 2);
  return () => (error = error * ERROR_MEMORY + random.normal() * step);
};

/** One reading a second. */
export const simulateFlight = (plan: FlightPlan): Reading[] => {
  const { gpsNoiseM = 1, barometer = true } = plan;
  const random = seededRandom(plan.seed ?? 1);
  const eastError = wanderingError(random, gpsNoiseM);
  const northError = wanderingError(random, gpsNoiseM);
  const altitudeError = wanderingError(random, 2 * gpsNoiseM);
  const readings: Reading[] = [];
  let position: Position = plan.launch;
  let { altM } = plan.launch;

  for (const leg of plan.legs) {
    const climbMs = leg.kind === "stand" ? 0 : ((leg.toAltM ?? altM) - altM) / leg.seconds;
    for (let second = 0; second < leg.seconds; second++) {
      altM += climbMs;
      const wind = plan.winds.findLast((layer) => layer.fromAltM <= altM) ?? plan.winds[0];
      const motion = leg.kind === "move" ? leg : leg.kind === "fly" ? wind : undefined;
      if (motion) position = travel(position, motion.towardsDeg, motion.speedMs);
      const pressureHpa = standardPressureHpa(altM) + random.normal() * PRESSURE_NOISE_HPA;
      readings.push({
        t: plan.startAt + (readings.length + 1) * SECOND_MS,
        ...moveBy(position, { eastM: eastError(), northM: northError() }),
        altM: altM + altitudeError(),
        accuracyM: Math.max(5, 2 * gpsNoiseM),
        pressureHpa: barometer ? pressureHpa : null,
      });
    }
  }
  return readings;
};

/** Speed and heading stay unknown, as they sometimes are on a phone. */
export const toFix = ({ t, lat, lon, altM, accuracyM }: Reading): Fix => ({
  t,
  lat,
  lon,
  altM,
  accuracyM,
  speedMs: null,
  headingDeg: null,
});
