import { RESERVED_BYTES } from "@crownline/core/map/areaSize";
import { type Coverage, type Tile, tilesOf } from "@crownline/core/map/tileGrid";
import type { OfflineArea } from "@crownline/core/records/offlineArea";
import { eachTile } from "./eachTile";
import type { TileStore } from "./ports";
import type { TileReply } from "./requestTile";

export type Tally = Pick<OfflineArea, "storedCount" | "bytes">;

/** What the phone holds of an area, and the tiles that it lacks. */
export const takeStock = async (
  store: TileStore,
  coverage: Coverage,
): Promise<{ tally: Tally; lacking: Tile[] }> => {
  const tally = { storedCount: 0, bytes: 0 };
  const lacking: Tile[] = [];
  await eachTile(tilesOf(coverage), async (tile) => {
    const size = await store.sizeOf(tile);
    if (size === null) return void lacking.push(tile);
    tally.storedCount += 1;
    tally.bytes += size;
  });
  return { tally, lacking };
};

type Download = {
  store: TileStore;
  fetchTile(tile: Tile): Promise<TileReply>;
  signal: AbortSignal;
  /** Whether the phone holds other tiles of the area, as when a download resumes. */
  hasOthers: boolean;
  onStored(bytes: number): void;
};

/** After so many failures in a row the server is blocking or broken, and is left alone. */
const FAILURES_TO_GIVE_UP = 12;
const TILES_BETWEEN_SPACE_CHECKS = 100;

/** Fetches and stores tiles. The result is what went wrong, or null when all are stored. */
export const downloadTiles = async (
  tiles: readonly Tile[],
  { store, fetchTile, signal, hasOthers, onStored }: Download,
): Promise<OfflineArea["problem"]> => {
  let stoppedBy: OfflineArea["problem"] = null;
  let stored = 0;
  let failuresInARow = 0;

  const keep = async (tile: Tile, bytes: Uint8Array<ArrayBuffer>) => {
    await store.save(tile, bytes);
    onStored(bytes.length);
    const timeToCheck = ++stored % TILES_BETWEEN_SPACE_CHECKS === 0;
    if (timeToCheck && (await store.freeBytes()) < RESERVED_BYTES) stoppedBy = "noSpace";
  };

  await eachTile(
    tiles,
    async (tile) => {
      const reply = await fetchTile(tile);
      if (reply.kind === "image") {
        failuresInARow = 0;
        await keep(tile, reply.bytes).catch(() => (stoppedBy = "noSpace"));
        return;
      }
      // A server that covers one country lacks whole runs of tiles beyond the border.
      const beyondItsEdge = reply.kind === "absent" && (hasOthers || stored > 0);
      if (!beyondItsEdge && ++failuresInARow >= FAILURES_TO_GIVE_UP) {
        stoppedBy = reply.kind === "absent" ? "missing" : "refused";
      }
    },
    () => !signal.aborted && !stoppedBy,
  );

  if (stored === tiles.length) return null;
  return signal.aborted ? "cancelled" : (stoppedBy ?? "missing");
};
