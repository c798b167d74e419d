import { MINUTE_MS, SECOND_MS } from "../time";
import { bandAt } from "./bands";
import { GAP_MS } from "./colourRuns";
import { type Offset, offsetBetween } from "./geo";
import { type Drift, driftOver } from "./projection";
import type { TrackSample } from "./track";

export type BandWind = Drift & { band: number; fromAltM: number; measuredAt: number };

export type WindGauge = {
  /** Takes samples in order of time, at a constant cost each. Those seen before are passed over. */
  add(samples: readonly TrackSample[]): void;
  /** Lowest band first. The same array until a reading changes. */
  winds(): readonly BandWind[];
};

// A balloon that has not gone this far, across or up, in this time is standing still.
const STANDING = { withinMs: 30 * SECOND_MS, acrossM: 12, upM: 20 };
/** Faster than any wind that is flown in, so a jump of the receiver. */
const IMPOSSIBLE_SPEED_MS = 70;
const HALF_LIFE_MS = 1.5 * MINUTE_MS;
/** A band keeps its old reading until it has been flown again for this long. */
const MIN_EVIDENCE_S = 8;
const EDGE_WEIGHT = 0.05;

type Step = { from: TrackSample; to: TrackSample };
type BandTotal = Offset & { weightedS: number; flownS: number; t: number };

const hasMoved = (from: TrackSample, to: TrackSample): boolean => {
  const { eastM, northM } = offsetBetween(from, to);
  return (
    Math.hypot(eastM, northM) >= STANDING.acrossM || Math.abs(to.altM - from.altM) >= STANDING.upM
  );
};

/** Near a band's edge, an error in altitude would mix in the neighbour's wind. */
const weightAt = (fractionOfBand: number): number =>
  EDGE_WEIGHT + 4 * fractionOfBand * (1 - fractionOfBand);

/** Averages each band's wind as a vector, favouring recent readings. */
export const createWindGauge = (bandHeightM: number): WindGauge => {
  const totals = new Map<number, BandTotal>();
  const readings = new Map<number, BandWind>();
  let sorted: BandWind[] | null = [];
  let recent: TrackSample[] = [];
  // A step counts only with movement on both sides of it, which leaves out time on the ground.
  let unproven: Step[] = [];

  const count = ({ from, to }: Step) => {
    const seconds = (to.t - from.t) / SECOND_MS;
    const { eastM, northM } = offsetBetween(from, to);
    if (Math.hypot(eastM, northM) > IMPOSSIBLE_SPEED_MS * seconds) return;

    const altM = (from.altM + to.altM) / 2;
    const band = bandAt(altM, bandHeightM);
    const weight = weightAt(altM / bandHeightM - band);
    const before = totals.get(band) ?? { eastM: 0, northM: 0, weightedS: 0, flownS: 0, t: to.t };
    const kept = 0.5 ** ((to.t - before.t) / HALF_LIFE_MS);
    const total = {
      eastM: before.eastM * kept + eastM * weight,
      northM: before.northM * kept + northM * weight,
      weightedS: before.weightedS * kept + seconds * weight,
      flownS: before.flownS * kept + seconds,
      t: to.t,
    };
    totals.set(band, total);
    if (total.flownS < MIN_EVIDENCE_S) return;
    const drift = driftOver(total, total.weightedS);
    readings.set(band, { band, fromAltM: band * bandHeightM, ...drift, measuredAt: to.t });
    sorted = null;
  };

  const addSample = (sample: TrackSample) => {
    const [oldest, previous] = [recent[0], recent.at(-1)];
    if (previous && sample.t <= previous.t) return;
    if (!oldest || !previous || sample.t - previous.t > GAP_MS) {
      recent = [sample];
      unproven = [];
      return;
    }

    for (let step = unproven[0]; step; step = unproven[0]) {
      if (sample.t - step.to.t <= STANDING.withinMs) {
        if (!hasMoved(step.to, sample)) break;
        count(step);
      }
      unproven.shift();
    }
    if (hasMoved(oldest, previous)) unproven.push({ from: previous, to: sample });

    recent.push(sample);
    while (sample.t - (recent[0] ?? sample).t > STANDING.withinMs) recent.shift();
  };

  return {
    add: (samples) => samples.forEach(addSample),
    winds: () => (sorted ??= [...readings.values()].sort((a, b) => a.band - b.band)),
  };
};

/** The winds of a finished track, lowest band first. */
export const measureWinds = (
  samples: readonly TrackSample[],
  bandHeightM: number,
): readonly BandWind[] => {
  const gauge = createWindGauge(bandHeightM);
  gauge.add(samples);
  return gauge.winds();
};
