import type { MapViewProps, TileLayer } from "@crownline/mobile/types/map";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { LeafletMarker } from "./LeafletMarker";
import { createScene, fromLeaflet, leafletTiles, type Scene } from "./leafletScene";

/** Stands in for react-native-maps. A browser has no commercial map, so it says so instead. */
export const LeafletMap = (props: MapViewProps) => {
  const { mapType, camera, lineBatches, polygons, markers, fixed = false } = props;
  const container = useRef<HTMLDivElement>(null);
  const [scene, setScene] = useState<Scene | null>(null);
  const [shown, setShown] = useState(false);
  const aimedAt = useRef<typeof camera>(null);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    const element = container.current;
    if (!element) return;
    const created = createScene(element, fixed);
    created.map.on({
      moveend: () => aimedAt.current && latest().onViewportChange?.(created.viewport()),
      dragstart: () => latest().onPan?.(),
      click: ({ latlng }) => latest().onPress?.(fromLeaflet(latlng)),
      contextmenu: ({ latlng }) => latest().onLongPress?.(fromLeaflet(latlng)),
    });
    // A mouse held still is a long press too.
    let hold: ReturnType<typeof setTimeout> | undefined;
    created.map.on("mouseup dragstart contextmenu", () => clearTimeout(hold));
    created.map.on("mousedown", ({ latlng }) => {
      hold = setTimeout(() => latest().onLongPress?.(fromLeaflet(latlng)), 600);
    });
    // A screen that another one covers has no size, and cannot be aimed.
    const sizes = new ResizeObserver(() => {
      if (element.clientWidth > 0) created.map.invalidateSize();
      setShown(element.clientWidth > 0);
      setScene(created);
    });
    sizes.observe(element);
    return () => {
      sizes.disconnect();
      aimedAt.current = null;
      created.map.remove();
    };
  }, [fixed]);

  useEffect(() => {
    if (!scene || !shown || aimedAt.current === camera) return;
    aimedAt.current = camera;
    scene.aim(camera);
  }, [scene, shown, camera]);

  const tileLayers = JSON.stringify(props.tileLayers);
  useEffect(() => {
    if (!scene) return;
    const layers = (JSON.parse(tileLayers) as TileLayer[]).map((layer, index) =>
      leafletTiles(layer, index).addTo(scene.map),
    );
    return () => layers.forEach((layer) => layer.remove());
  }, [scene, tileLayers]);
  useEffect(() => scene?.drawPolygons(polygons ?? []), [scene, polygons]);
  useEffect(() => scene?.drawLines(lineBatches ?? []), [scene, lineBatches]);

  return (
    <div className="map" data-map-type={mapType}>
      <div ref={container} data-testid="map" className="map" />
      {scene &&
        markers?.map((marker, order) => (
          <LeafletMarker
            key={marker.id}
            scene={scene}
            marker={marker}
            order={order}
            onPress={props.onMarkerPress}
            onDrag={props.onMarkerDrag}
          />
        ))}
    </div>
  );
};
