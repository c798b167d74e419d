import { TRACK_OUTLINE_COLOUR } from "@crownline/core/flight/bands";
import { type ColourRun, extendRuns } from "@crownline/core/flight/colourRuns";
import type { TrackSample } from "@crownline/core/flight/track";
import type { LineBatch, MapLine } from "../../types/map";

export type TrackDrawing = {
  /** Takes later points. Lines and batches that they don't touch keep their identity. */
  extend(points: readonly TrackSample[]): void;
  /** Lets go of the batches that end before `t`. */
  dropBefore(t: number): void;
  batches(): readonly LineBatch[];
};

const STYLES = {
  track: { outlineLevel: "trackOutline", width: 5, outlineWidth: 8, runsPerBatch: 16 },
  group: { outlineLevel: "groupOutline", width: 3, outlineWidth: 5, runsPerBatch: 4 },
} as const;

const GAP_WIDTH = 2;

export const createTrackDrawing = (
  trackId: string,
  level: keyof typeof STYLES,
  bandHeightM: number,
): TrackDrawing => {
  const { outlineLevel, width, outlineWidth, runsPerBatch } = STYLES[level];
  const runs: ColourRun[] = [];
  const linesByRun: MapLine[][] = [];
  let batches: LineBatch[] = [];
  let droppedRuns = 0;

  const idAt = (index: number) => `${trackId}-${droppedRuns + index}`;

  const linesOf = ({ points, colour, isGap }: ColourRun, id: string): MapLine[] => {
    if (points.length < 2) return [];
    const ink = { id: `${id}-ink`, level: outlineLevel, points, colour: TRACK_OUTLINE_COLOUR };
    if (isGap) return [{ ...ink, width: GAP_WIDTH, dashed: true }];
    return [
      { ...ink, width: outlineWidth },
      { id, level, points, colour, width },
    ];
  };

  return {
    extend(points) {
      if (points.length === 0) return;
      const [count, lastRun] = [runs.length, runs.at(-1)];
      extendRuns(runs, points, bandHeightM);
      const firstChanged = runs[count - 1] === lastRun ? count : count - 1;
      runs.slice(firstChanged).forEach((run, offset) => {
        linesByRun[firstChanged + offset] = linesOf(run, idAt(firstChanged + offset));
      });

      batches = batches.slice(0, Math.floor(firstChanged / runsPerBatch));
      for (let start = batches.length * runsPerBatch; start < runs.length; start += runsPerBatch) {
        batches.push({
          id: idAt(start),
          lines: linesByRun.slice(start, start + runsPerBatch).flat(),
        });
      }
    },
    dropBefore(t) {
      while ((runs[runsPerBatch]?.points[0]?.t ?? t) < t) {
        runs.splice(0, runsPerBatch);
        linesByRun.splice(0, runsPerBatch);
        batches = batches.slice(1);
        droppedRuns += runsPerBatch;
      }
    },
    batches: () => batches,
  };
};
