import type { MapMarker, MapViewProps } from "@crownline/mobile/types/map";
import * as Leaflet from "leaflet";
import { useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { fromLeaflet, type Scene } from "./leafletScene";

type Props = {
  scene: Scene;
  marker: MapMarker;
  order: number;
  onPress: MapViewProps["onMarkerPress"];
  onDrag: MapViewProps["onMarkerDrag"];
};

export const LeafletMarker = ({ scene, marker, order, onPress, onDrag }: Props) => {
  const { id, position, size, anchor, label, face, draggable = false } = marker;
  const [html] = useState(() => document.createElement("div"));
  const [pin] = useState(() =>
    Leaflet.marker(scene.place(position), {
      icon: Leaflet.divIcon({ html, className: "", iconSize: [0, 0] }),
      keyboard: false,
      draggable,
    }),
  );
  const pressed = useEffectEvent(() => onPress?.(id));
  const dragged = useEffectEvent(() => onDrag?.(id, fromLeaflet(pin.getLatLng())));

  useEffect(() => {
    pin.on({ click: () => pressed(), drag: () => dragged() }).addTo(scene.map);
    return () => void pin.remove().off();
  }, [pin, scene]);
  useEffect(
    () => void pin.setLatLng(scene.place(position)).setZIndexOffset(order * 1000),
    [pin, scene, position, order],
  );

  const box = { ...size, left: -anchor.x * size.width, top: -anchor.y * size.height };
  return createPortal(
    <div role="img" aria-label={label} className="map-marker" style={box}>
      {face}
    </div>,
    html,
  );
};
