import { type Bounds, lonNear, RADIANS, signedDegrees } from "../flight/geo";
import type { Position } from "../flight/track";

export type Size = { width: number; height: number };
export type Pixel = { x: number; y: number };

export const TILE_PIXELS = 256;
const MAX_LAT = 85.051128;

/** Web Mercator, with the world as a unit square from its north-west corner. */
export const toWorld = ({ lat, lon }: Position): Pixel => {
  const radians = Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * RADIANS;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
};

export const fromWorld = ({ x, y }: Pixel): Position => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lon: signedDegrees((x - 0.5) * 360),
});

/** At zoom 0 the world is one tile wide. Zooms may be fractional. */
export type Framing = { centre: Position; zoom: number };

/** Of longitude. */
export const degreesPerPixel = (zoom: number): number => 360 / (TILE_PIXELS * 2 ** zoom);

/** The closest view that shows all of `bounds` within `size`. */
export const frameBounds = (
  [west, south, east, north]: Bounds,
  size: Size,
  maxZoom: number,
): Framing => {
  const topLeft = toWorld({ lat: north, lon: west });
  const bottomRight = toWorld({ lat: south, lon: east });
  const worldPixels = Math.min(
    size.width / (bottomRight.x - topLeft.x),
    size.height / (bottomRight.y - topLeft.y),
  );
  return {
    centre: fromWorld({ x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 }),
    zoom: Math.min(maxZoom, Math.log2(worldPixels / TILE_PIXELS)),
  };
};

/** Places positions in a picture of `size` that shows `framing`. */
export const projector = ({ centre, zoom }: Framing, size: Size): ((at: Position) => Pixel) => {
  const middle = toWorld(centre);
  const worldPixels = TILE_PIXELS * 2 ** zoom;
  return ({ lat, lon }) => {
    const { x, y } = toWorld({ lat, lon: lonNear(lon, centre.lon) });
    return {
      x: (x - middle.x) * worldPixels + size.width / 2,
      y: (y - middle.y) * worldPixels + size.height / 2,
    };
  };
};
