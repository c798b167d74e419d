import type { Tile } from "@crownline/core/map/tileGrid";

export type TileSource = (url: string, signal: AbortSignal) => Promise<Response>;

/** The downloaded tiles, kept as `{directory}/{z}/{x}/{y}`. */
export type TileStore = {
  directory: string;
  /** In bytes, or null for a tile that is not stored. */
  sizeOf(tile: Tile): Promise<number | null>;
  /** For an `Image`, or null for a tile that is not stored. */
  uriOf(tile: Tile): Promise<string | null>;
  /** Stores all of the tile or none of it. */
  save(tile: Tile, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(tile: Tile): Promise<void>;
  freeBytes(): Promise<number>;
};

export type TilePorts = {
  /** The build's own tile address, which serves until a server has announced one. */
  builtInTileUrl: string | null;
  /** Tile servers block clients that do not name themselves. */
  userAgent: string;
  source: TileSource;
  store: TileStore;
};
