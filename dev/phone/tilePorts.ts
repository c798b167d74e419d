import { type Tile, tilePath } from "@crownline/core/map/tileGrid";
import type { TilePorts } from "@crownline/mobile/services/tiles/ports";

const DIRECTORY = "/downloaded-tiles";

// Cache Storage is the browser's lasting file store. It answers with the network off.
const opened = caches.open("crownline-tiles");
const objectUrls = new Map<string, string>();

const keyOf = (tile: Tile, directory = DIRECTORY) => `${directory}/${tilePath(tile)}`;
const read = async (key: string) => (await (await opened).match(key))?.blob();

/** An address for an `<img>`, or null for a tile that is not stored. Callers do not revoke it. */
export const storedTileUrl = async (
  directory: string,
  z: number,
  x: number,
  y: number,
): Promise<string | null> => {
  const key = keyOf({ z, x, y }, directory);
  if (!objectUrls.has(key)) {
    const picture = await read(key);
    if (picture) objectUrls.set(key, URL.createObjectURL(picture));
  }
  return objectUrls.get(key) ?? null;
};

export const browserTilePorts: TilePorts = {
  builtInTileUrl: null,
  userAgent: navigator.userAgent,
  source: (url, signal) => fetch(url, { signal, cache: "no-store" }),
  store: {
    directory: DIRECTORY,
    sizeOf: async (tile) => (await read(keyOf(tile)))?.size ?? null,
    uriOf: ({ z, x, y }) => storedTileUrl(DIRECTORY, z, x, y),
    save: async (tile, bytes) => (await opened).put(keyOf(tile), new Response(bytes)),
    remove: async (tile) => {
      const key = keyOf(tile);
      await (await opened).delete(key);
      URL.revokeObjectURL(objectUrls.get(key) ?? "");
      objectUrls.delete(key);
    },
    freeBytes: async () => {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  },
};
