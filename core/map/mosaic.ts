import { type Framing, type Size, TILE_PIXELS, toWorld } from "./mercator";
import { type Tile, wrapColumn } from "./tileGrid";

export type Box = Size & { left: number; top: number };
export type Cell = { tile: Tile; box: Box };

const DEEPEST_ZOOM = 17;

/** The tiles that fill a picture. Cells meet on whole pixels, so that no seams show. */
export const mosaicCells = ({ centre, zoom }: Framing, size: Size, zoomOffset = 0): Cell[] => {
  const z = Math.max(0, Math.min(DEEPEST_ZOOM, Math.round(zoom + zoomOffset)));
  const side = TILE_PIXELS * 2 ** (zoom - z);
  const middle = toWorld(centre);
  const spans = (world: number, length: number) => {
    const origin = length / 2 - world * 2 ** z * side;
    const first = Math.floor(-origin / side);
    return Array.from({ length: Math.ceil((length - origin) / side) - first }, (_, step) => {
      const start = Math.round(origin + (first + step) * side);
      const end = Math.round(origin + (first + step + 1) * side);
      return { index: first + step, start, length: end - start };
    });
  };
  const rows = spans(middle.y, size.height).filter(({ index }) => index >= 0 && index < 2 ** z);
  return spans(middle.x, size.width).flatMap((column) =>
    rows.map((row) => ({
      tile: { z, x: wrapColumn(column.index, z), y: row.index },
      box: { left: column.start, top: row.start, width: column.length, height: row.length },
    })),
  );
};

/** The tile of a coarser zoom that holds a cell's tile, placed relative to that cell. */
export const enlargedFrom = ({ tile, box }: Cell, z: number): Cell => {
  const scale = 2 ** (tile.z - z);
  return {
    tile: { z, x: Math.floor(tile.x / scale), y: Math.floor(tile.y / scale) },
    box: {
      left: -(tile.x % scale) * box.width,
      top: -(tile.y % scale) * box.height,
      width: box.width * scale,
      height: box.height * scale,
    },
  };
};
