import type { Position } from "@crownline/core/flight/track";
import { shapesAt } from "@crownline/core/map/shapesAt";
import { shapesInView, viewHasMoved } from "@crownline/core/map/shapesInView";
import { useCallback, useMemo, useRef, useState } from "react";
import { useOverlays } from "../../hooks/overlays/useOverlays";
import { useShapeIndexes } from "../../hooks/overlays/useShapeIndexes";
import type { MapViewport } from "../../types/map";
import { overlayLayers } from "./overlayLayers";
import { describeTap, type TappedShape } from "./tappedShape";

const CAPTIONS_FROM_ZOOM = 12;
/** About 500 m, so that the shapes are not chosen anew with every fix. */
const BALLOON_GRID_DEGREES = 0.005;

const onGrid = (degrees: number | undefined) =>
  degrees === undefined ? null : Math.round(degrees / BALLOON_GRID_DEGREES) * BALLOON_GRID_DEGREES;

/** What a map draws of the visible overlays. The map's `onViewportChange` must reach this one. */
export const useOverlayShapes = (balloon: Position | null) => {
  const overlays = useOverlays().data;
  const indexes = useShapeIndexes(
    overlays?.flatMap(({ id, visible }) => (visible ? id : [])) ?? [],
  );
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const drawnFor = useRef(viewport);
  const [lat, lon] = [onGrid(balloon?.lat), onGrid(balloon?.lon)];

  const onViewportChange = useCallback((now: MapViewport) => {
    if (drawnFor.current && !viewHasMoved(drawnFor.current, now)) return;
    drawnFor.current = now;
    setViewport(now);
  }, []);

  const drawn = useMemo(() => {
    const { shapes, isPartial } = viewport
      ? shapesInView(indexes, viewport, lat === null || lon === null ? null : { lat, lon })
      : { shapes: [], isPartial: false };
    const colours = new Map(overlays?.map(({ id, colour }) => [id, colour]));
    const withCaptions = Math.round(viewport?.zoom ?? 0) >= CAPTIONS_FROM_ZOOM;
    return { ...overlayLayers(shapes, colours, withCaptions), isPartial };
  }, [indexes, overlays, viewport, lat, lon]);

  const shapeAt = (tap: Position): TappedShape | null =>
    viewport && describeTap(tap, shapesAt(indexes, tap, viewport.zoom), overlays ?? []);

  const shapeOfMarker = (id: string): TappedShape | null => {
    const marker = drawn.markers.find((each) => each.id === id);
    return marker ? shapeAt(marker.position) : null;
  };

  return { ...drawn, onViewportChange, shapeAt, shapeOfMarker };
};
