import { TRACK_OUTLINE_COLOUR } from "@crownline/core/flight/bands";
import { type ColourRun, extendRuns } from "@crownline/core/flight/colourRuns";
import type { TrackSample } from "@crownline/core/flight/track";
import type { LineBatch, MapLine } from "../../types/map";

export type TrackDrawing = {
  /** Takes later points. The growing run is a batch of its own, so a map redraws only that. */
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
  const linesOfFinished: MapLine[][] = [];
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
      const finishedBefore = linesOfFinished.length;
      extendRuns(runs, points, bandHeightM);
      const changed = runs
        .slice(finishedBefore)
        .map((run, offset) => linesOf(run, idAt(finishedBefore + offset)));
      const growing = { id: `${trackId}-growing`, lines: changed.pop() ?? [] };

      batches = batches.slice(
        0,
        changed.length > 0 ? Math.floor(finishedBefore / runsPerBatch) : -1,
      );
      for (const lines of changed) linesOfFinished.push(lines);
      for (
        let start = batches.length * runsPerBatch;
        start < linesOfFinished.length;
        start += runsPerBatch
      ) {
        batches.push({
          id: idAt(start),
          lines: linesOfFinished.slice(start, start + runsPerBatch).flat(),
        });
      }
      batches.push(growing);
    },
    dropBefore(t) {
      while ((runs[runsPerBatch]?.points[0]?.t ?? t) < t) {
        runs.splice(0, runsPerBatch);
        linesOfFinished.splice(0, runsPerBatch);
        batches = batches.slice(1);
        droppedRuns += runsPerBatch;
      }
    },
    batches: () => batches,
  };
};
