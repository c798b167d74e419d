import { TILE_PIXELS } from "@crownline/core/map/mercator";
import { UrlTile } from "react-native-maps";
import type { TileLayer } from "../../../types/map";

type Props = { layers: readonly TileLayer[] };

/**
 * Downloads have a layer of their own that never fetches, since iOS would store error pages in
 * it. The order is negative because Android leaves every polygon at 0.
 */
export const Tiles = ({ layers }: Props) =>
  layers.map((layer, index) => (
    <UrlTile
      key={index}
      zIndex={index - layers.length}
      tileSize={TILE_PIXELS}
      shouldReplaceMapContent={index === 0}
      {...(layer.kind === "network"
        ? { urlTemplate: layer.urlTemplate }
        : {
            // Never read, but iOS makes no layer without one.
            urlTemplate: `${layer.directory}/{z}/{x}/{y}`,
            tileCachePath: layer.directory,
            maximumNativeZ: layer.maxZoom,
            offlineMode: true,
          })}
    />
  ));
