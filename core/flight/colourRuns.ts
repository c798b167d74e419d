import { SECOND_MS } from "../time";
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
    const band = bandAt(point.altM, bandHeightM);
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
