import { useStore } from "zustand";
import { useRuntime } from "../providers/RuntimeProvider";
import type { TileLayer } from "../types/map";

export const useBaseLayers = () => {
  const config = useStore(useRuntime().tiles.config);
  const tileLayers: TileLayer[] = config ? [{ kind: "network", urlTemplate: config.tileUrl }] : [];
  return { mapType: "open" as const, tileLayers, attribution: config?.attribution };
};
