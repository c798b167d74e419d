import { type Coverage, tilePath } from "@crownline/core/map/tileGrid";
import type { TileStore } from "@crownline/mobile/services/tiles/ports";
import { once } from "node:events";
import { existsSync, readFileSync } from "node:fs";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";

/** What the folder holds. Each tile shows its own path. */
export const FOLDER_COVERAGE: Coverage = {
  bounds: [-0.85, 52.55, -0.55, 52.7],
  minZoom: 8,
  maxZoom: 12,
};

export const folderTile = (path: string): Buffer<ArrayBuffer> | null => {
  const file = join(__dirname, "tiles", `${path}.png`);
  return /^\d+\/\d+\/\d+$/.test(path) && existsSync(file) ? readFileSync(file) : null;
};

/** Serves the folder, and a `/config` that announces it. */
export const serveTileFolder = async () => {
  const server = createServer((request, response) => {
    if (request.url === "/config") return response.end(JSON.stringify(folder.config));
    const path = (request.url ?? "").slice(1, -".png".length);
    folder.requests.push(path);
    if (folder.fault?.(path, response)) return;
    const tile = folderTile(path);
    response.writeHead(tile ? 200 : 404).end(tile);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const folder = {
    url,
    config: {
      tileUrl: `${url}/{z}/{x}/{y}.png`,
      attribution: "Test tiles",
      downloadable: true,
      retentionDays: 30,
    },
    requests: [] as string[],
    /** Takes over a request by returning something truthy. */
    fault: null as ((path: string, response: ServerResponse) => unknown) | null,
    close: () => server.close().closeAllConnections(),
  };
  return folder;
};

export const createMemoryTileStore = () => {
  const files = new Map<string, Uint8Array>();
  const store: TileStore = {
    directory: "/tiles",
    sizeOf: async (tile) => files.get(tilePath(tile))?.length ?? null,
    uriOf: async (tile) => (files.has(tilePath(tile)) ? `/tiles/${tilePath(tile)}` : null),
    save: async (tile, bytes) => void files.set(tilePath(tile), bytes),
    remove: async (tile) => void files.delete(tilePath(tile)),
    freeBytes: async () => 10e9,
  };
  return { ...store, files };
};
