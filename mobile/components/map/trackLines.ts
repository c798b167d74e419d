import type { TrackSample } from "@crownline/core/flight/track";
import { createTrackDrawing } from "../../services/scene/trackDrawing";
import type { LineBatch } from "../../types/map";

/** A finished track in its band colours over an ink outline, with its gaps dashed. */
export const trackBatches = (
  points: readonly TrackSample[],
  bandHeightM: number,
): readonly LineBatch[] => {
  const drawing = createTrackDrawing("track", "track", bandHeightM);
  drawing.extend(points);
  return drawing.batches();
};
