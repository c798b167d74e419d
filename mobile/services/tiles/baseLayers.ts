import { countTiles } from "@crownline/core/map/tileGrid";
import { OPEN_MAP_ATTRIBUTION } from "@crownline/core/map/tileServer";
import type { OfflineArea } from "@crownline/core/records/offlineArea";
import type { MapViewProps, TileLayer } from "../../types/map";
import type { TileConfig } from "./config";

/** `attribution` is "" for the commercial map, which draws its own. */
export type BaseLayers = Pick<MapViewProps, "mapType" | "tileLayers"> & { attribution: string };

type Conditions = {
  mapType: MapViewProps["mapType"];
  online: boolean;
  /** Since this map opened. It then keeps the tiles that it has, and does not go blank in mid-air. */
  hadSignal: boolean;
  config: TileConfig | null;
  directory: string;
  areas: readonly OfflineArea[];
};

/**
 * The deepest zooms of the areas, coarsest first. A layer enlarges the tiles of one zoom only, so
 * each depth needs its own. An unfinished area also counts the last zoom that it has in full.
 */
const depthsOf = (areas: readonly OfflineArea[]): number[] => {
  const depths = areas.flatMap((area) => {
    let whole = area.maxZoom;
    while (whole > area.minZoom && countTiles({ ...area, maxZoom: whole }) > area.storedCount)
      whole--;
    return [whole, area.maxZoom];
  });
  return [...new Set(depths)].sort((a, b) => a - b);
};

/** Downloads lie under the network's tiles, so they show wherever a weak signal leaves a gap. */
export const baseLayers = ({
  mapType,
  online,
  hadSignal,
  config,
  directory,
  areas,
}: Conditions): BaseLayers => {
  if (mapType === "commercial" && online) return { mapType, tileLayers: [], attribution: "" };
  const tileLayers = depthsOf(areas).map((maxZoom): TileLayer => ({
    kind: "downloaded",
    directory,
    maxZoom,
  }));
  if (hadSignal && config) tileLayers.push({ kind: "network", urlTemplate: config.tileUrl });
  return { mapType: "open", tileLayers, attribution: config?.attribution ?? OPEN_MAP_ATTRIBUTION };
};
