import type { Tile } from "@crownline/core/map/tileGrid";

const AT_ONCE = 4;
const TILES_BETWEEN_BREATHS = 64;

/** Works through tiles a few at a time, for as long as `goOn` holds. */
export const eachTile = async (
  tiles: readonly Tile[],
  work: (tile: Tile) => Promise<void>,
  goOn: () => boolean = () => true,
): Promise<void> => {
  let next = 0;
  let breath: Promise<void> | undefined;
  const worker = async () => {
    for (let tile; goOn() && (tile = tiles[next++]);) {
      // The phone's file calls are synchronous, and thousands in a row would freeze the screen.
      if (next % TILES_BETWEEN_BREATHS === 0) breath = new Promise((done) => setTimeout(done));
      await breath;
      await work(tile);
    }
  };
  await Promise.all(Array.from({ length: AT_ONCE }, worker));
};
