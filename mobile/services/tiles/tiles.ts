import ky from "ky";
import { createStore } from "zustand/vanilla";
import type { Watchable } from "../../types/system";
import type { Foundation } from "../foundation";

export type TilePorts = Record<string, never>;

type TileConfig = { tileUrl: string; attribution: string; downloadable: boolean };

export type Tiles = { config: Watchable<TileConfig | null> };

export const openTiles = async ({ serverUrl }: Pick<Foundation, "serverUrl">): Promise<Tiles> => {
  const config = createStore<TileConfig | null>(() => null);
  ky(`${serverUrl()}/config`)
    .json<TileConfig>()
    .then(config.setState, () => undefined);
  return { config };
};
