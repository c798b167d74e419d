import { type AreaNeeds, type OfflineAreas, openAreas } from "./areas";
import { type ConfigNeeds, type ConfigStore, openConfig } from "./config";

export type Tiles = { config: ConfigStore; areas: OfflineAreas };

/** Never waits for the network. */
export const openTiles = async (needs: ConfigNeeds & AreaNeeds): Promise<Tiles> => {
  const config = await openConfig(needs);
  return { config, areas: await openAreas(needs, config) };
};
