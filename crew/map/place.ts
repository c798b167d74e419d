import { lonNear } from "@crownline/core/flight/geo";
import type { Position } from "@crownline/core/flight/track";
import * as L from "leaflet";

export type Place = (position: Position) => L.LatLng;

/** The map repeats the world. All goes on the copy that the flight began on, across the date line too. */
export const placeNear =
  (launch: Position): Place =>
  ({ lat, lon }) =>
    L.latLng(lat, lonNear(lon, launch.lon));
