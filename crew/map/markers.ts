import { TRACK_OUTLINE_COLOUR } from "@crownline/core/flight/bands";
import * as L from "leaflet";

export type Marker = { kind: string; label: string; html: string; at: L.LatLng };

/** Shows these markers, each over those before it, and takes away any others. */
export const createMarkerLayer = (map: L.Map) => {
  let shown = new Map<string, L.Marker>();
  return (markers: readonly Marker[]): void => {
    const before = shown;
    shown = new Map();
    markers.forEach(({ kind, label, html, at }, order) => {
      const key = `${kind} ${label}`;
      const marker =
        before.get(key) ??
        L.marker(at, {
          interactive: false,
          keyboard: false,
          icon: L.divIcon({
            className: "",
            iconSize: [0, 0],
            html: `<div class="marker ${kind}" role="img" aria-label="${label}">${html}</div>`,
          }),
        }).addTo(map);
      before.delete(key);
      shown.set(key, marker.setLatLng(at).setZIndexOffset(order * 1000));
    });
    before.forEach((marker) => marker.remove());
  };
};

export const createProjectionLine = (map: L.Map): L.Polyline =>
  L.polyline([], {
    interactive: false,
    color: TRACK_OUTLINE_COLOUR,
    weight: 2,
    dashArray: "5 6",
    lineCap: "butt",
  }).addTo(map);
