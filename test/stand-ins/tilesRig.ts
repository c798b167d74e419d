import { openSettings } from "@crownline/mobile/services/settings";
import { openDatabase } from "@crownline/mobile/services/storage/database";
import type { TileSource } from "@crownline/mobile/services/tiles/ports";
import type { Watchable } from "@crownline/mobile/types/system";
import { createStore } from "zustand/vanilla";
import { createMemoryKeyValues } from "./memoryKeyValues";
import { openNodeSqlite } from "./sqlite";
import { createMemoryTileStore } from "./tileFolder";

/** What `openTiles` needs of a phone. Opening it again on the same one is a restart. */
export const createTilesPhone = async (firstServer: string) => {
  const keyValues = createMemoryKeyValues();
  const settings = await openSettings(keyValues);
  const source: TileSource = (url, signal) => fetch(url, { signal });
  let count = 0;
  return {
    keyValues,
    settings,
    database: await openDatabase(openNodeSqlite()),
    serverUrl: () => settings.getState().serverUrl ?? firstServer,
    online: createStore(() => true),
    inFront: createStore(() => true),
    clock: { now: () => ++count },
    newId: () => `area-${++count}`,
    crashReports: {
      report: (error: unknown) => {
        throw error;
      },
    },
    tilePorts: {
      builtInTileUrl: null as string | null,
      userAgent: "Crownline",
      source,
      store: createMemoryTileStore(),
    },
  };
};

export const whenState = <Value>(
  store: Watchable<Value>,
  holds: (value: Value) => unknown,
): Promise<Value> =>
  new Promise((resolve) => {
    const check = () => holds(store.getState()) && resolve(store.getState());
    store.subscribe(check);
    check();
  });
