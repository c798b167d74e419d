import { type Tile, tilePath } from "@crownline/core/map/tileGrid";
import { Directory, File, Paths } from "expo-file-system";
import type { TilePorts, TileStore } from "../tiles/ports";

const openTileStore = (): TileStore => {
  // Not under the cache, which the system may empty just before a flight.
  const directory = new Directory(Paths.document, "tiles");
  const fileOf = (tile: Tile) => new File(directory, tilePath(tile));
  const stored = (tile: Tile) => {
    const file = fileOf(tile);
    return file.exists ? file : null;
  };
  return {
    directory: directory.uri.replace(/\/$/, ""),
    // A power cut just after a save can leave an empty file.
    sizeOf: async (tile) => stored(tile)?.size || null,
    uriOf: async (tile) => stored(tile)?.uri ?? null,
    save: async (tile, bytes) => {
      // Writing is not atomic, but moving within a folder is.
      const part = new File(directory, `${tilePath(tile)}.part`);
      part.create({ intermediates: true, overwrite: true });
      try {
        part.write(bytes);
        await part.move(fileOf(tile), { overwrite: true });
      } catch (error) {
        part.delete();
        throw error;
      }
    },
    remove: async (tile) => stored(tile)?.delete(),
    freeBytes: async () => Paths.availableDiskSpace,
  };
};

type Build = { userAgent: string; builtInTileUrl: string | null };

export const createTilePorts = ({ userAgent, builtInTileUrl }: Build): TilePorts => ({
  builtInTileUrl,
  userAgent,
  source: (url, signal) => fetch(url, { signal, headers: { "User-Agent": userAgent } }),
  store: openTileStore(),
});
