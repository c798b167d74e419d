import { formatNumber } from "../display/figures";
import type { Unit } from "../display/units";
import { type Bounds, offsetBetween, signedDegrees } from "../flight/geo";
import type { Position } from "../flight/track";
import {
  degreesPerPixel,
  type Framing,
  fromWorld,
  type Pixel,
  type Size,
  TILE_PIXELS,
  toWorld,
} from "./mercator";

/** A rectangle on a map view, in fractions of the view's size. */
export type AreaFrame = { left: number; top: number; right: number; bottom: number };

export type Corner = { across: "left" | "right"; down: "top" | "bottom" };

/** Keeps the corners within reach of a finger, and apart. */
const EDGE = 0.06;
const SMALLEST = 0.16;

const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

export const moveCorner = (frame: AreaFrame, { across, down }: Corner, to: Pixel): AreaFrame => ({
  ...frame,
  [across]:
    across === "left"
      ? clamp(to.x, EDGE, frame.right - SMALLEST)
      : clamp(to.x, frame.left + SMALLEST, 1 - EDGE),
  [down]:
    down === "top"
      ? clamp(to.y, EDGE, frame.bottom - SMALLEST)
      : clamp(to.y, frame.top + SMALLEST, 1 - EDGE),
});

/** The rectangle that a drag draws, in any direction. */
export const frameBetween = (from: Pixel, to: Pixel): AreaFrame =>
  moveCorner(
    {
      left: clamp(Math.min(from.x, to.x), EDGE, 1 - EDGE - SMALLEST),
      top: clamp(Math.min(from.y, to.y), EDGE, 1 - EDGE - SMALLEST),
      right: 1,
      bottom: 1,
    },
    { across: "right", down: "bottom" },
    { x: Math.max(from.x, to.x), y: Math.max(from.y, to.y) },
  );

export const boundsInFrame = (frame: AreaFrame, { centre, zoom }: Framing, size: Size): Bounds => {
  const middle = toWorld(centre);
  const worldPixels = TILE_PIXELS * 2 ** zoom;
  const at = (x: number, y: number) =>
    fromWorld({
      x: middle.x + ((x - 0.5) * size.width) / worldPixels,
      y: middle.y + ((y - 0.5) * size.height) / worldPixels,
    });
  const { lat: north, lon: west } = at(frame.left, frame.top);
  const width = (frame.right - frame.left) * size.width * degreesPerPixel(zoom);
  return [west, at(frame.right, frame.bottom).lat, west + width, north];
};

export const middleOf = ([west, south, east, north]: Bounds): Position => ({
  lat: (south + north) / 2,
  lon: signedDegrees((west + east) / 2),
});

/** "24 × 18", without the unit's symbol. */
export const formatExtent = ([west, south, east, north]: Bounds, unit: Unit): string => {
  const { eastM, northM } = offsetBetween({ lat: south, lon: 0 }, { lat: north, lon: 1 });
  const sides = [eastM * (east - west), northM].map(unit.fromStored);
  return sides.map((side) => formatNumber(side, Math.min(...sides) < 3 ? 1 : 0)).join(" × ");
};
