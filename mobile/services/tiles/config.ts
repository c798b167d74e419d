import { allowsDownloads, OPEN_MAP_ATTRIBUTION } from "@crownline/core/map/tileServer";
import { type ConfigReply, configReplySchema } from "@crownline/core/protocol/replies";
import ky from "ky";
import { createStore } from "zustand/vanilla";
import type { Watchable } from "../../types/system";
import type { Foundation } from "../foundation";

/** `retentionDays` is null until a server has answered. */
export type TileConfig = Omit<ConfigReply, "retentionDays"> & { retentionDays: number | null };

export type ConfigStore = Watchable<TileConfig | null> & {
  /** Asks the server again. Without an answer, the last one stands. */
  refresh(): Promise<void>;
};

export type ConfigNeeds = Pick<
  Foundation,
  "keyValues" | "serverUrl" | "settings" | "online" | "inFront" | "tilePorts"
>;

const CONFIG_KEY = "crownline.serverConfig";

const builtIn = (tileUrl: string): TileConfig => ({
  tileUrl,
  attribution: OPEN_MAP_ATTRIBUTION,
  downloadable: allowsDownloads(tileUrl),
  retentionDays: null,
});

/** Why no area can be downloaded, or null when one can. */
export const downloadProblem = (config: TileConfig | null): string | null => {
  if (!config)
    return "The server has not answered yet. Check your signal, and the server in Settings.";
  return config.downloadable
    ? null
    : "This map comes from OpenStreetMap's public server, which forbids downloads. Choose a server with its own map in Settings.";
};

export const openConfig = async (needs: ConfigNeeds): Promise<ConfigStore> => {
  const { keyValues, serverUrl, settings, online, inFront } = needs;
  const { builtInTileUrl } = needs.tilePorts;
  const stored: unknown = JSON.parse((await keyValues.getItem(CONFIG_KEY)) ?? "null");
  const { setState, ...watchable } = createStore<TileConfig | null>(
    () =>
      configReplySchema.safeParse(stored).data ?? (builtInTileUrl ? builtIn(builtInTileUrl) : null),
  );

  const refresh = async () => {
    if (!online.getState() || !inFront.getState()) return;
    const asked = serverUrl();
    try {
      const config = configReplySchema.parse(await ky(`${asked}/config`).json());
      const text = JSON.stringify(config);
      if (asked !== serverUrl() || text === JSON.stringify(watchable.getState())) return;
      setState(config, true);
      await keyValues.setItem(CONFIG_KEY, text);
    } catch {
      // The remembered answer stands.
    }
  };

  settings.subscribe((now, before) => now.serverUrl !== before.serverUrl && refresh());
  online.subscribe(refresh);
  inFront.subscribe(refresh);
  void refresh();
  return { ...watchable, refresh };
};
