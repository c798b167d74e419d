import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import { signedDegrees } from "@crownline/core/flight/geo";
import type { OfflineArea } from "@crownline/core/records/offlineArea";
import type { MapPolygon } from "../../types/map";

export const AREA_COLOURS = {
  ready: LIGHT_PALETTE.good,
  downloading: LIGHT_PALETTE.primary,
  failed: LIGHT_PALETTE.warning,
};

export const areaOutline = ({
  id,
  status,
  bounds: [west, south, east, north],
}: OfflineArea): MapPolygon => ({
  id,
  outer: [
    { lat: north, lon: west },
    { lat: north, lon: signedDegrees(east) },
    { lat: south, lon: signedDegrees(east) },
    { lat: south, lon: west },
  ],
  holes: [],
  colour: AREA_COLOURS[status],
  fill: `${AREA_COLOURS[status]}1F`,
  width: 2.5,
});
