import type { Unit } from "../display/units";
import { boundsOf, travel } from "../flight/geo";
import type { TrackSample } from "../flight/track";
import { trackPaths } from "../logbook/sketch";
import { frameBounds, type Framing, type Pixel, projector, type Size } from "../map/mercator";

type PictureMap = {
  framing: Framing;
  paths: ReturnType<typeof trackPaths>;
  takeoff: Pixel;
  highest: Pixel;
  landing: Pixel;
  /** A round number of the pilot's distance unit, and its length in the picture. */
  scaleBar: { distance: number; decimals: number; length: number };
};

/** Of the picture's width. It keeps the track clear of the scale and the attribution. */
const MARGIN = 0.085;
const LONGEST_SCALE_BAR = 0.25;
// A tethered flight still shows the fields around it.
const MAX_ZOOM = 14;

const roundDown = (value: number): number => {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([5, 2].find((step) => step * power <= value) ?? 1);
};

/** The track from above, as large as fits. Null without a track. */
export const pictureMap = (
  track: readonly TrackSample[],
  size: Size,
  bandHeightM: number,
  distanceUnit: Unit,
): PictureMap | null => {
  const [first, last, bounds] = [track[0], track.at(-1), boundsOf(track)];
  if (!first || !last || !bounds) return null;
  const margins = 2 * MARGIN * size.width;
  const framing = frameBounds(
    bounds,
    { width: size.width - margins, height: size.height - margins },
    MAX_ZOOM,
  );
  const place = projector(framing, size);
  const pixelsPerUnit =
    place(travel(framing.centre, 90, distanceUnit.toStored(1))).x - size.width / 2;
  const distance = roundDown((LONGEST_SCALE_BAR * size.width) / pixelsPerUnit);
  return {
    framing,
    paths: trackPaths(track, place, bandHeightM),
    takeoff: place(first),
    highest: place(track.reduce((best, point) => (point.altM > best.altM ? point : best))),
    landing: place(last),
    scaleBar: {
      distance,
      decimals: Math.max(0, -Math.floor(Math.log10(distance))),
      length: distance * pixelsPerUnit,
    },
  };
};
