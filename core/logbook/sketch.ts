import { colourRuns } from "../flight/colourRuns";
import { boundsOf } from "../flight/geo";
import type { Profile } from "../flight/profile";
import type { TrackSample } from "../flight/track";
import { frameBounds, projector } from "../map/mercator";

const INSET = 9;
// Any closer, and a tethered flight's GPS noise would fill the picture.
const MAX_ZOOM = 13;

/** A track seen from above, as SVG path data for a square picture. */
export const sketchTrack = (
  track: readonly TrackSample[],
  side: number,
  bandHeightM: number,
): Pick<Profile, "line" | "bands"> | null => {
  const bounds = boundsOf(track);
  if (!bounds) return null;
  const room = side - 2 * INSET;
  const framing = frameBounds(bounds, { width: room, height: room }, MAX_ZOOM);
  const place = projector(framing, { width: side, height: side });
  const placed = track.map((sample) => {
    const { x, y } = place(sample);
    return { ...sample, spot: `${x.toFixed(1)} ${y.toFixed(1)}` };
  });
  const through = (spots: readonly { spot: string }[]) =>
    `M${spots.map(({ spot }) => spot).join("L")}`;

  const paths = new Map<string, string>();
  for (const { colour, points } of colourRuns(placed, bandHeightM)) {
    paths.set(colour, (paths.get(colour) ?? "") + through(points));
  }
  return { line: through(placed), bands: Array.from(paths, ([colour, d]) => ({ colour, d })) };
};
