// What the last minutes of a track say about how it is moving.
import { SECOND_MS } from "../time";
import { distanceM } from "./geo";
import { median } from "./series";
import type { TrackPoint } from "./track";

const TAKEOFF = { speedMs: 2, climbMs: 0.5, heldS: 20 };
/** A change of height that the sensor's own wandering does not reach. */
const SURE_HEIGHT_M = { barometer: 10, gps: 20 };
/** No road is this steep, and nobody walks uphill this fast. */
const BALLOON = { gradient: 0.2, climbMs: 0.3 };
/** Wind flattens a balloon's climb. A road that keeps up this gradient for this height has bends. */
const WINDY = { gradient: 0.125, heightM: 80, straightness: 0.97 };
/** The faintest drift that GPS can tell from standing still. */
export const DRIFT_MS = 0.35;
const ROAD = { speedMs: 12, reachedWithinS: 60 };

/** Slower climbs take longer to show through the noise. */
const CLIMB_WINDOWS_S = [20, 40, 80, 160];
const LOOK_BACK_MS = 170 * SECOND_MS;
const STRIDE_MS = 3.5 * SECOND_MS;
const LONGEST_STRIDE_S = 60;
const FEWEST_STRIDES = 3;
/** A receiver smooths a jump over up to this many strides. */
const JUMP_STRIDES = 4;
const ACCURACY_M = { sharp: 5, blurred: 20 };

/** A few seconds of track. */
type Stride = { from: TrackPoint; to: TrackPoint; speedMs: number; climbMs: number };

const secondsOf = ({ from, to }: Pick<Stride, "from" | "to">) => (to.t - from.t) / SECOND_MS;

const strideBetween = (from: TrackPoint, to: TrackPoint): Stride => {
  const seconds = secondsOf({ from, to });
  return {
    from,
    to,
    speedMs: distanceM(from, to) / seconds,
    climbMs: (to.altM - from.altM) / seconds,
  };
};

/** From 1 to 4: how much more evidence a poor signal calls for. */
export const blurOf = ({ accuracyM }: TrackPoint): number =>
  Math.min(Math.max(accuracyM, ACCURACY_M.sharp), ACCURACY_M.blurred) / ACCURACY_M.sharp;

/** Newest first. */
const latestStrides = (points: readonly TrackPoint[], now: TrackPoint) => {
  const strides: Stride[] = [];
  let to = now;
  for (let index = points.length - 1; index >= 0; index--) {
    const from = points[index];
    if (!from || to.t - from.t < STRIDE_MS) continue;
    strides.push(strideBetween(from, to));
    if (now.t - from.t > LOOK_BACK_MS && strides.length >= FEWEST_STRIDES) break;
    to = from;
  }
  return strides;
};

const windowOf = (strides: readonly Stride[], now: TrackPoint, seconds: number) => {
  const end = strides.findIndex(
    ({ from }, index) => index >= FEWEST_STRIDES - 1 && now.t - from.t >= seconds * SECOND_MS,
  );
  const oldest = strides[end];
  return oldest && { whole: strideBetween(oldest.from, now), parts: strides.slice(0, end + 1) };
};

type Window = NonNullable<ReturnType<typeof windowOf>>;

/**
 * The rate kept up both from end to end and in most strides, so that a jump holds none. A window
 * that one jump could fill has to keep it up in every stride.
 */
const held = (wholeRate: number, strideRates: readonly number[]) => {
  const excused = Math.max(0, (strideRates.length - JUMP_STRIDES) >> 1);
  return Math.min(wholeRate, Float64Array.from(strideRates).sort()[excused] ?? 0);
};

const heldSpeedMs = (window: Window | undefined) =>
  window
    ? held(
        window.whole.speedMs,
        window.parts.map((stride) => stride.speedMs),
      )
    : 0;

/** While the barometer is being calibrated its altitude shifts, but its vertical speed does not. */
const climbIn = ({ to, climbMs }: Stride) => (to.baroAltM === null ? null : to.vSpeedMs) ?? climbMs;

const climbOver = (window: Window) => {
  const { whole, parts } = window;
  const byGps = parts.some(({ from, to }) => from.baroAltM === null || to.baroAltM === null);
  const rateMs = held(
    Math.abs(whole.climbMs),
    parts.map((stride) => climbIn(stride) * Math.sign(whole.climbMs)),
  );
  const heightM =
    rateMs * parts.reduce((sum, stride) => sum + Math.min(secondsOf(stride), LONGEST_STRIDE_S), 0);
  const blur = Math.max(blurOf(whole.from), blurOf(whole.to));
  const sureHeights = heightM / (byGps ? SURE_HEIGHT_M.gps * blur : SURE_HEIGHT_M.barometer);
  // Along the path, since hairpin bends make a road look steep from end to end.
  const speedMs = parts.reduce((sum, stride) => sum + stride.speedMs, 0) / parts.length;
  const isSteep = rateMs > Math.max(BALLOON.gradient * speedMs, BALLOON.climbMs);
  // GPS altitude wanders furthest on the ground, beside trees and vehicles.
  const weight = byGps && whole.speedMs < DRIFT_MS ? 0.5 : 1;
  return {
    liftsOff: whole.climbMs > 0 && rateMs > TAKEOFF.climbMs && sureHeights >= 1,
    steepHeights: isSteep ? sureHeights * weight : 0,
    slants:
      heightM >= WINDY.heightM &&
      sureHeights >= 1 &&
      rateMs > WINDY.gradient * speedMs &&
      whole.speedMs > Math.max(WINDY.straightness * speedMs, TAKEOFF.speedMs),
  };
};

/** Wind changes a balloon's speed with height. A car gets up to speed, and brakes, on the level. */
const isDriving = (strides: readonly Stride[], now: TrackPoint) => {
  const lately = windowOf(strides, now, ROAD.reachedWithinS);
  if (!lately?.parts.some((stride) => stride.speedMs < ROAD.speedMs / 2)) return false;
  const fast = lately.parts.filter((stride) => stride.speedMs > ROAD.speedMs);
  return (
    fast.length >= FEWEST_STRIDES &&
    Math.abs(median(fast.map((stride) => stride.climbMs))) < TAKEOFF.climbMs &&
    Math.abs(lately.whole.climbMs) < TAKEOFF.climbMs
  );
};

export type Motion = {
  /** Fast enough, or climbing fast enough, for a take-off. */
  takingOff: boolean;
  /** The climb or sink that no road could explain, in multiples of what noise could. */
  steepHeights: number;
  /** A shallow climb or sink, too long and straight for a slow road. */
  slanting: boolean;
  driving: boolean;
};

export const judgeMotion = (points: readonly TrackPoint[], now: TrackPoint): Motion => {
  const strides = latestStrides(points, now);
  const climbs = CLIMB_WINDOWS_S.flatMap((seconds) => windowOf(strides, now, seconds) ?? []).map(
    climbOver,
  );
  return {
    takingOff:
      heldSpeedMs(windowOf(strides, now, TAKEOFF.heldS * blurOf(now))) > TAKEOFF.speedMs ||
      climbs.some((climb) => climb.liftsOff),
    steepHeights: Math.max(0, ...climbs.map((climb) => climb.steepHeights)),
    slanting: climbs.some((climb) => climb.slants),
    driving: isDriving(strides, now),
  };
};
