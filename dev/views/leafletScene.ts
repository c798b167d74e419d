import { lonNear, signedDegrees } from "@crownline/core/flight/geo";
import type { Position } from "@crownline/core/flight/track";
import {
  FIRST_ZOOM,
  type LineBatch,
  MAX_FRAMING_ZOOM,
  MAP_LEVELS,
  type MapCamera,
  type MapPolygon,
  type MapViewport,
  type TileLayer,
} from "@crownline/mobile/types/map";
import * as Leaflet from "leaflet";
import { online } from "../phone/conditions";
import { storedTileUrl } from "../phone/tilePorts";
import { createLayerSync } from "./layerSync";

const MAX_ZOOM = 19;

class StoredTiles extends Leaflet.GridLayer {
  directory = "";

  protected override createTile({ z, x, y }: Leaflet.Coords, done: Leaflet.DoneCallback) {
    const cell = document.createElement("div");
    void storedTileUrl(this.directory, z, x, y).then((src) => {
      if (src) cell.append(Object.assign(new Image(), { src, alt: "", className: "stored-tile" }));
      done(undefined, cell);
    });
    return cell;
  }
}

/** Fails without signal and tries again once it is back, as a phone's map does. */
const networkTiles = (urlTemplate: string, zIndex: number) => {
  const tiles = Leaflet.tileLayer(urlTemplate, { zIndex, maxZoom: MAX_ZOOM, crossOrigin: true });
  const follow = (signal: boolean) =>
    signal ? tiles.setUrl(urlTemplate) : tiles.setUrl("data:,", true);
  follow(online.getState());
  return tiles.on("remove", online.subscribe(follow));
};

export const leafletTiles = (layer: TileLayer, zIndex: number): Leaflet.Layer =>
  layer.kind === "network"
    ? networkTiles(layer.urlTemplate, zIndex)
    : Object.assign(new StoredTiles({ zIndex, maxNativeZoom: layer.maxZoom }), {
        directory: layer.directory,
      });

export const fromLeaflet = ({ lat, lng }: Leaflet.LatLng): Position => ({
  lat,
  lon: signedDegrees(lng),
});

/** A Leaflet map that takes the app's plain map data. */
export const createScene = (element: HTMLElement, fixed: boolean) => {
  const map = Leaflet.map(element, {
    attributionControl: false,
    zoomControl: false,
    keyboard: false,
    zoomAnimation: false,
    fadeAnimation: false,
    zoomSnap: 0,
    minZoom: 2,
    maxZoom: MAX_ZOOM,
    dragging: !fixed,
    scrollWheelZoom: !fixed,
    doubleClickZoom: !fixed,
    touchZoom: !fixed,
  }).setView([0, 0], FIRST_ZOOM);
  MAP_LEVELS.forEach(
    (level, index) => (map.createPane(`level-${level}`).style.zIndex = String(401 + index)),
  );

  const place = ({ lat, lon }: Position, nearLon = map.getCenter().lng) =>
    Leaflet.latLng(lat, lonNear(lon, nearLon));
  const path = (points: readonly Position[]) => {
    let previous: Leaflet.LatLng | undefined;
    return points.map((point) => (previous = place(point, previous?.lng)));
  };

  return {
    map,
    place,
    drawLines: createLayerSync<LineBatch>(({ lines }) =>
      Leaflet.layerGroup(
        lines.map(({ points, level, colour, width, dashed }) =>
          Leaflet.polyline(path(points), {
            pane: `level-${level}`,
            color: colour,
            weight: width,
            dashArray: dashed ? [4, 4 + width] : undefined,
            interactive: false,
          }),
        ),
      ).addTo(map),
    ),
    drawPolygons: createLayerSync<MapPolygon>(({ outer, holes, colour, fill, width }) =>
      Leaflet.polygon([outer, ...holes].map(path), {
        pane: "level-overlay",
        color: colour,
        weight: width,
        fillColor: fill,
        fillOpacity: 1,
        interactive: false,
      }).addTo(map),
    ),
    aim(camera: MapCamera) {
      if ("bounds" in camera) {
        const [west, south, east, north] = camera.bounds;
        const corners = Leaflet.latLngBounds([south, west], [north, east]);
        map.fitBounds(corners, {
          padding: [camera.padding, camera.padding],
          maxZoom: MAX_FRAMING_ZOOM,
          animate: false,
        });
      } else {
        map.setView(place(camera.centre), camera.zoom, { animate: false });
      }
    },
    viewport(): MapViewport {
      const corners = map.getBounds();
      const west = signedDegrees(corners.getWest());
      return {
        centre: fromLeaflet(map.getCenter()),
        zoom: map.getZoom(),
        bounds: [
          west,
          corners.getSouth(),
          west + corners.getEast() - corners.getWest(),
          corners.getNorth(),
        ],
      };
    },
  };
};

export type Scene = ReturnType<typeof createScene>;
