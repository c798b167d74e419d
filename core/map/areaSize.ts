import { formatNumber } from "../display/figures";
import { MAX_AREA_TILES } from "../records/offlineArea";

const MEGABYTE = 1e6;
const GIGABYTE = 1e9;

/** An allowance for a 256-pixel street map tile. Open country takes less, and cities more. */
const TYPICAL_TILE_BYTES = 20_000;

/** Maps never take the last of the phone's space, which recording needs. */
export const RESERVED_BYTES = 100 * MEGABYTE;

export const estimateBytes = (tileCount: number): number => tileCount * TYPICAL_TILE_BYTES;

export const sizeFigure = (bytes: number): { value: string; unit: string } => {
  if (bytes >= GIGABYTE) return { value: formatNumber(bytes / GIGABYTE, 1), unit: "GB" };
  if (bytes < MEGABYTE) return { value: formatNumber(bytes / 1000), unit: "kB" };
  return { value: formatNumber(bytes / MEGABYTE, bytes < 10 * MEGABYTE ? 1 : 0), unit: "MB" };
};

/** "4.2 MB" */
const formatBytes = (bytes: number): string => {
  const { value, unit } = sizeFigure(bytes);
  return `${value} ${unit}`;
};

/** Why so many tiles cannot be downloaded, or null when they can. */
export const sizeProblem = (tileCount: number, freeBytes: number): string | null => {
  if (tileCount > MAX_AREA_TILES) {
    return `An area holds at most ${formatNumber(MAX_AREA_TILES)} tiles. Shrink it, or lower the zoom.`;
  }
  const shortBy = estimateBytes(tileCount) + RESERVED_BYTES - freeBytes;
  return shortBy > 0
    ? `Not enough space. Free ${formatBytes(shortBy)}, or choose a smaller area.`
    : null;
};
