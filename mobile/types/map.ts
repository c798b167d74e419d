import type { Bounds } from "@crownline/core/flight/geo";
import type { Position } from "@crownline/core/flight/track";
import type { Framing, Pixel, Size } from "@crownline/core/map/mercator";
import type { ReactElement } from "react";

export type TileLayer =
  | { kind: "network"; urlTemplate: string }
  /** Reads `{directory}/{z}/{x}/{y}`, and enlarges those of `maxZoom` for deeper zooms. */
  | { kind: "downloaded"; directory: string; maxZoom: number };

/** Drawing order above the tiles, bottom first. Markers are above them all. */
export const MAP_LEVELS = [
  "overlay",
  "groupOutline",
  "group",
  "trackOutline",
  "track",
  "guide",
] as const;
export type MapLevel = (typeof MAP_LEVELS)[number];

export type MapLine = {
  id: string;
  level: MapLevel;
  points: readonly Position[];
  colour: string;
  width: number;
  dashed?: boolean;
};

/** Lines that change together. A map passes over a batch that is the same object as before. */
export type LineBatch = { id: string; lines: readonly MapLine[] };

/** Always at the "overlay" level. */
export type MapPolygon = {
  id: string;
  outer: readonly Position[];
  holes: readonly (readonly Position[])[];
  colour: string;
  /** `#RRGGBBAA` */
  fill: string;
  width: number;
};

export type MapMarker = {
  id: string;
  position: Position;
  /** What a screen reader says. */
  label: string;
  face: ReactElement;
  /** Differs whenever `face` would look different: native maps draw it once, to a bitmap. */
  faceKey: string;
  size: Size;
  /** The spot of the face that sits on the position, in fractions of its size. */
  anchor: Pixel;
  draggable?: boolean;
};

export const FIRST_ZOOM = 14;
/** Bounds round a very short track are shown no closer than this. */
export const MAX_FRAMING_ZOOM = 16;

/** Without a zoom, the map keeps the one that it has. */
export type MapCamera = { centre: Position; zoom?: number } | { bounds: Bounds; padding: number };

export type MapViewport = Framing & { bounds: Bounds };

/** A line, polygon or marker is redrawn only when it is a new object. */
export type MapViewProps = {
  mapType: "open" | "commercial";
  /** Bottom first. */
  tileLayers: readonly TileLayer[];
  /** The map moves whenever this is a new object. */
  camera: MapCamera;
  lineBatches?: readonly LineBatch[];
  polygons?: readonly MapPolygon[];
  /** Bottom first. */
  markers?: readonly MapMarker[];
  /** A fixed map ignores gestures, so the page around it scrolls. */
  fixed?: boolean;
  /** Once the map is ready, and after every move. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** The pilot began to drag the map. */
  onPan?: () => void;
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  onMarkerPress?: (id: string) => void;
  onMarkerDrag?: (id: string, position: Position) => void;
};
