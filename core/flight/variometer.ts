import { SECOND_MS } from "../time";
import { pressureAltitudeM } from "./atmosphere";
import { climbMs } from "./series";

const SLOPE_WINDOW_MS = 5 * SECOND_MS;
const FEWEST_READINGS = 3;
const LONGEST_PAUSE_MS = 15 * SECOND_MS;
const PRESSURE_HPA = { min: 150, max: 1100 };
const TOP_CLIMB_MS = 15;
/** A balloon is too heavy to jerk, so true readings lie this close to a straight line. */
const ROUGHNESS = { noiseM: 1, bendMs2: 0.01 };
const REBOUND_MS = 0.5;
/** A barometer is stuck when GPS altitude changes this much and the reading not at all. */
const STUCK_AFTER_M = 20;

type Height = { t: number; altM: number };

export type Variometer = {
  /** Pressure altitudes over the slope's window. */
  heights: Height[];
  gpsAltAtLastChangeM: number;
};

const isSmooth = (heights: readonly Height[], slopeMs: number, spanS: number) => {
  const start = heights[0]?.t ?? 0;
  const levelled = heights.map(({ t, altM }) => altM - (slopeMs * (t - start)) / SECOND_MS);
  const roughnessM = (Math.max(...levelled) - Math.min(...levelled)) / 2;
  return roughnessM <= Math.max(ROUGHNESS.noiseM, ROUGHNESS.bendMs2 * spanS ** 2);
};

/** The ground alone can jerk a balloon: it ends a descent at once. */
const stopsSinking = (heights: readonly Height[]) => {
  const [beforeMs, nowMs] = [climbMs(heights.slice(0, -1)), climbMs(heights.slice(-2))];
  return beforeMs < nowMs && nowMs < REBOUND_MS;
};

/** Pressure altitude and its slope, or null while the barometer is not to be believed. */
export const readVariometer = (
  variometer: Variometer,
  t: number,
  pressureHpa: number | null,
  gpsAltM: number,
  wasBelieved: boolean,
): { pressureAltM: number; vSpeedMs: number } | null => {
  if (!pressureHpa || pressureHpa < PRESSURE_HPA.min || pressureHpa > PRESSURE_HPA.max) return null;
  const { heights } = variometer;
  const pressureAltM = pressureAltitudeM(pressureHpa);
  const previous = heights.at(-1);
  if (previous?.altM !== pressureAltM) variometer.gpsAltAtLastChangeM = gpsAltM;
  if (previous && t - previous.t > LONGEST_PAUSE_MS) heights.length = 0;
  heights.push({ t, altM: pressureAltM });
  while (heights.length > FEWEST_READINGS && t - (heights[1]?.t ?? t) >= SLOPE_WINDOW_MS)
    heights.shift();

  const vSpeedMs = climbMs(heights);
  const believable =
    heights.length >= FEWEST_READINGS &&
    Math.abs(vSpeedMs) <= TOP_CLIMB_MS &&
    Math.abs(gpsAltM - variometer.gpsAltAtLastChangeM) <= STUCK_AFTER_M &&
    (isSmooth(heights, vSpeedMs, (t - (heights[0]?.t ?? t)) / SECOND_MS) ||
      (wasBelieved && stopsSinking(heights)));
  return believable ? { pressureAltM, vSpeedMs } : null;
};
