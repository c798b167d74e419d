import { colourRuns } from "../flight/colourRuns";
import { boundsOf } from "../flight/geo";
import type { Profile } from "../flight/profile";
import type { Position, TrackSample } from "../flight/track";
import { frameBounds, type Pixel, projector } from "../map/mercator";

type Paths = Pick<Profile, "line" | "bands">;

const through = (spots: readonly { spot: string }[]) =>
  `M${spots.map(({ spot }) => spot).join("L")}`;

/** A track seen from above, as SVG path data: the whole line, and one path for each colour. */
export const trackPaths = (
  track: readonly TrackSample[],
  place: (at: Position) => Pixel,
  bandHeightM: number,
): Paths => {
  const placed = track.map((sample) => {
    const { x, y } = place(sample);
    return { ...sample, spot: `${x.toFixed(1)} ${y.toFixed(1)}` };
  });
  const paths = new Map<string, string>();
  for (const { colour, points } of colourRuns(placed, bandHeightM)) {
    paths.set(colour, (paths.get(colour) ?? "") + through(points));
  }
  return { line: through(placed), bands: Array.from(paths, ([colour, d]) => ({ colour, d })) };
};

const INSET = 9;
// Any closer, and the picture would be a tethered flight's GPS noise.
const MAX_ZOOM = 15;

/** Fits a track into a square thumbnail. Null when it went nowhere. */
export const sketchTrack = (
  track: readonly TrackSample[],
  side: number,
  bandHeightM: number,
): Paths | null => {
  const bounds = boundsOf(track);
  if (!bounds) return null;
  const room = side - 2 * INSET;
  const framing = frameBounds(bounds, { width: room, height: room }, MAX_ZOOM);
  if (framing.zoom === MAX_ZOOM) return null;
  return trackPaths(track, projector(framing, { width: side, height: side }), bandHeightM);
};
