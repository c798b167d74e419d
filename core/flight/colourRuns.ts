import { MINUTE_MS, SECOND_MS } from "../time";
import { bandAt, colourOfBand } from "./bands";
import type { TrackSample } from "./track";

/** A stretch of track in one band. Neighbours share an end point. */
export type ColourRun<Point extends TrackSample = TrackSample> = {
  band: number;
  colour: string;
  /** Nothing is known between the two points, so it is drawn dashed. */
  isGap: boolean;
  points: readonly Point[];
};

export const GAP_MS = 30 * SECOND_MS;

// A map resends all of a line's points when one is added, so long runs are cut up.
const MAX_RUN_POINTS = 120;

const WOBBLE = { withinMs: MINUTE_MS, pastEdgeM: 15 };

/**
 * Level flight along a band's edge crosses it with every flicker of the altitude. So a run that
 * has only just left a band does not go back to it until the balloon is well inside.
 */
const bandToDraw = (runs: readonly ColourRun[], point: TrackSample, bandHeightM: number) => {
  const band = bandAt(point.altM, bandHeightM);
  const last = runs[runs.length - 1];
  if (!last || last.band === band || runs[runs.length - 2]?.band !== band) return band;
  const edgeM = (band > last.band ? last.band + 1 : last.band) * bandHeightM;
  const isWobble =
    point.t - (last.points[0] ?? point).t < WOBBLE.withinMs &&
    Math.abs(point.altM - edgeM) < WOBBLE.pastEdgeM;
  return isWobble ? last.band : band;
};

/**
 * Adds later points to `runs`. Only the last run is replaced: the finished ones keep their
 * index and identity, so a map need not redraw them.
 */
export const extendRuns = <Point extends TrackSample>(
  runs: ColourRun<Point>[],
  points: readonly Point[],
  bandHeightM: number,
): void => {
  let growing: Point[] | null = null;
  for (const point of points) {
    const last = runs[runs.length - 1];
    const previous = last?.points[last.points.length - 1];
    const band = bandToDraw(runs, point, bandHeightM);
    const isGap = previous !== undefined && point.t - previous.t > GAP_MS;
    if (last?.band === band && !last.isGap && !isGap && last.points.length < MAX_RUN_POINTS) {
      if (!growing) {
        growing = [...last.points];
        runs[runs.length - 1] = { ...last, points: growing };
      }
      growing.push(point);
    } else {
      growing = previous ? [previous, point] : [point];
      runs.push({ band, colour: colourOfBand(band), isGap, points: growing });
    }
  }
};

export const colourRuns = <Point extends TrackSample>(
  points: readonly Point[],
  bandHeightM: number,
): ColourRun<Point>[] => {
  const runs: ColourRun<Point>[] = [];
  extendRuns(runs, points, bandHeightM);
  return runs;
};
