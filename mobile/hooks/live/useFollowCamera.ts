import type { Position } from "@crownline/core/flight/track";
import { fromWorld, TILE_PIXELS, toWorld } from "@crownline/core/map/mercator";
import { useMemo, useState } from "react";
import type { MapCamera, MapViewport } from "../../types/map";

const WHOLE_WORLD = { centre: { lat: 30, lon: 0 }, zoom: 2 };
/** Shows about a quarter of an hour of a gentle flight in every direction. */
const FLYING_ZOOM = 13;
const WIDEST_FOLLOWED_ZOOM = 8;

/** Follows `position`, `belowCentre` points under the map's middle, until the pilot looks elsewhere. */
export const useFollowCamera = (position: Position | null, belowCentre: number) => {
  const [held, setHeld] = useState<MapCamera | null>(null);
  const [zoom, setZoom] = useState(WHOLE_WORLD.zoom);

  const followed = useMemo((): MapCamera => {
    if (!position) return WHOLE_WORLD;
    if (zoom < WIDEST_FOLLOWED_ZOOM) return { centre: position, zoom: FLYING_ZOOM };
    const { x, y } = toWorld(position);
    return { centre: fromWorld({ x, y: y - belowCentre / (TILE_PIXELS * 2 ** zoom) }) };
  }, [position, belowCentre, zoom]);

  return {
    camera: held ?? followed,
    zoom,
    isFollowing: held === null,
    follow: () => setHeld(null),
    lookAt: setHeld,
    // Holding the camera that the map already has leaves it wherever it is dragged to.
    onPan: () => setHeld(held ?? followed),
    onViewportChange: (viewport: MapViewport) => setZoom(Math.round(viewport.zoom * 4) / 4),
  };
};
