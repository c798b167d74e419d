import { compassDegrees, RADIANS, signedDegrees } from "@crownline/core/flight/geo";
import type { Position } from "@crownline/core/flight/track";
import { frameBounds, type Size, TILE_PIXELS } from "@crownline/core/map/mercator";
import type { LatLng, Region } from "react-native-maps";
import { FIRST_ZOOM, type MapCamera, type MapViewport, MAX_FRAMING_ZOOM } from "../../../types/map";

export const toLatLng = ({ lat, lon }: Position): LatLng => ({
  latitude: lat,
  longitude: signedDegrees(lon),
});

export const fromLatLng = ({ latitude, longitude }: LatLng): Position => ({
  lat: latitude,
  lon: longitude,
});

/** Regions, because Apple's camera has an altitude where Google's has a zoom. */
export const regionOf = (camera: MapCamera, { width, height }: Size): Region => {
  const { centre, zoom = FIRST_ZOOM } =
    "bounds" in camera
      ? frameBounds(
          camera.bounds,
          {
            width: Math.max(1, width - 2 * camera.padding),
            height: Math.max(1, height - 2 * camera.padding),
          },
          MAX_FRAMING_ZOOM,
        )
      : camera;
  const degreesPerPixel = 360 / (TILE_PIXELS * 2 ** zoom);
  // Apple's map throws on a region larger than the world.
  return {
    ...toLatLng(centre),
    longitudeDelta: Math.min(359, width * degreesPerPixel),
    latitudeDelta: Math.min(
      2 * (90 - Math.abs(centre.lat)),
      height * degreesPerPixel * Math.cos(centre.lat * RADIANS),
    ),
  };
};

export const viewportOf = (region: Region, { width }: Size): MapViewport => {
  // Android's span is negative across the date line.
  const span = compassDegrees(region.longitudeDelta) || 360;
  const west = signedDegrees(region.longitude - span / 2);
  const reach = region.latitudeDelta / 2;
  return {
    centre: fromLatLng(region),
    zoom: Math.log2((360 * width) / (span * TILE_PIXELS)),
    bounds: [west, region.latitude - reach, west + span, region.latitude + reach],
  };
};
