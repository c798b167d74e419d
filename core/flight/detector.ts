// A recording is a row of movements with rests between them. The flight is made of those
// movements that look most like flying, so a drive counts only when there is nothing better.
import { SECOND_MS } from "../time";
import { distanceM } from "./geo";
import { judgeMotion, type Motion } from "./motion";
import { haltedAt, movingSince, REST_MS, restingSince } from "./rest";
import { atOrBefore, since } from "./series";
import type { TrackPoint } from "./track";

const LIKENESS = { drive: 0, unproven: 1, flight: 2 };
/** The steep climb or sink that proves a flight, in multiples of what noise could explain. */
const PROOF_HEIGHTS = { unproven: 1.5, drive: 4 };
export const COUNTDOWN_MS = 60 * SECOND_MS;
/** Moving on this soon after a landing, before its countdown is over, needs no new proof. */
const GOES_ON_WITHIN_MS = REST_MS + COUNTDOWN_MS;

/** A movement this brief that got no further than this was a jump of the receiver. */
const NOISE = { withinMs: 45 * SECOND_MS, withinM: 30 };

type Kind = keyof typeof LIKENESS;

type Detection = { takeoffAt: number | null; landingAt: number | null; landings: number };

/** `isDrive`: the recording holds nothing more like a flight than a road journey. */
export type Outcome = Detection & { touchedDown: boolean; isDrive: boolean };

export type Detector = {
  /** The finished movements of the best kind so far, taken together. */
  best: { kind: Kind; takeoffAt: number; landingAt: number; landings: number } | null;
  movement: { kind: Kind; since: number } | null;
  /** When the last movement of any kind ended. */
  restedAt: number | null;
};

const NO_FLIGHT: Detection = { takeoffAt: null, landingAt: null, landings: 0 };

export const newDetector = (): Detector => ({ best: null, movement: null, restedAt: null });

const kindAfter = (kind: keyof typeof PROOF_HEIGHTS, motion: Motion): Kind => {
  if (motion.steepHeights >= PROOF_HEIGHTS[kind]) return "flight";
  if (motion.driving || kind === "drive") return "drive";
  return motion.slanting ? "flight" : kind;
};

/** What `best` becomes if the movement under way ends at `landingAt`. */
const bestAfter = ({ best, movement }: Detector, landingAt: number): Detector["best"] => {
  if (!movement) return best;
  const { kind } = movement;
  const alone = { kind, takeoffAt: movement.since, landingAt, landings: 1 };
  if (!best) return alone;
  const goesOn =
    kind !== "drive" &&
    best.kind !== "drive" &&
    movement.since - best.landingAt <= GOES_ON_WITHIN_MS;
  const isBetter = LIKENESS[kind] > LIKENESS[best.kind];
  if (kind !== best.kind && !goesOn) return isBetter ? alone : best;
  return {
    kind: isBetter ? kind : best.kind,
    takeoffAt: best.takeoffAt,
    landingAt,
    landings: best.landings + 1,
  };
};

const movementAt = ({ movement }: Detector, points: readonly TrackPoint[], now: TrackPoint) => {
  if (movement?.kind === "flight") return movement;
  const motion = judgeMotion(points, now);
  const kind = kindAfter(movement?.kind ?? "unproven", motion);
  // Proof alone begins a flight too: a balloon that was becalmed, or on a summit, leaves by sinking.
  const begins = movement
    ? movement.kind === "drive" && kind === "flight"
    : motion.takingOff || kind === "flight";
  return begins ? { kind, since: movingSince(points, now) } : movement && { ...movement, kind };
};

const isNoise = (points: readonly TrackPoint[], fromT: number, toT: number) => {
  const [from, to] = [atOrBefore(points, fromT), atOrBefore(points, toT)];
  return toT - fromT < NOISE.withinMs && from && to && distanceM(from, to) < NOISE.withinM;
};

/** Takes in the latest minutes of track, which end at `now`. */
export const detect = (
  detector: Detector,
  points: readonly TrackPoint[],
  now: TrackPoint,
): void => {
  const movement = movementAt(detector, since(points, detector.restedAt ?? -Infinity), now);
  detector.movement = movement;
  const restedAt = movement && restingSince(since(points, movement.since), now);
  if (!movement || restedAt === null) return;
  if (!isNoise(points, movement.since, restedAt)) detector.best = bestAfter(detector, restedAt);
  detector.movement = null;
  detector.restedAt = restedAt;
};

/** A drive that follows no proven flight may be the way to the launch field. */
export const isDrivingHome = ({ best, movement }: Detector): boolean =>
  best?.kind === "flight" && movement?.kind === "drive";

/** The flight so far, with no landing while it is in the air. A drive counts only once it is over. */
export const flightSoFar = (detector: Detector): Detection => {
  const flight = bestAfter(detector, Infinity);
  if (!flight || (flight.kind === "drive" && detector.movement)) return NO_FLIGHT;
  const { takeoffAt, landingAt, landings } = flight;
  return landingAt === Infinity
    ? { takeoffAt, landingAt: null, landings: landings - 1 }
    : { takeoffAt, landingAt, landings };
};

/** The flight, if the recording ends here. Without a touchdown, it lasts to the last point. */
export const flightAtEnd = (detector: Detector, points: readonly TrackPoint[]): Outcome => {
  const now = points.at(-1);
  const { movement } = detector;
  const touchdownAt = now && movement ? haltedAt(since(points, movement.since), now) : null;
  const flight = now && bestAfter(detector, touchdownAt ?? now.t);
  if (!flight) return { ...NO_FLIGHT, touchedDown: false, isDrive: false };
  const { takeoffAt, landingAt, landings } = flight;
  return {
    takeoffAt,
    landingAt,
    landings,
    touchedDown: touchdownAt !== null || flight === detector.best,
    isDrive: flight.kind === "drive",
  };
};
