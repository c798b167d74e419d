import type { DrawnShape } from "@crownline/core/map/shapesInView";
import type { LineBatch, MapMarker, MapPolygon } from "../../types/map";
import { POINT_ANCHOR, PointFace, pointSize } from "./PointFace";
import { nameOf } from "./tappedShape";

type OverlayLayers = { lineBatches: LineBatch[]; polygons: MapPolygon[]; markers: MapMarker[] };

/** Light enough that stacked zones leave the fields below them readable. */
export const ZONE_FILL_ALPHA = "24";

const layersOf = (
  { piece, points, holes }: DrawnShape,
  colour: string,
  caption: string,
): Partial<OverlayLayers> => {
  const { id, kind } = piece;
  if (kind === "line") {
    return { lineBatches: [{ id, lines: [{ id, level: "overlay", points, colour, width: 3 }] }] };
  }
  if (kind === "polygon") {
    return {
      polygons: [{ id, outer: points, holes, colour, fill: colour + ZONE_FILL_ALPHA, width: 2 }],
    };
  }
  return {
    markers: points.map((position) => ({
      id,
      position,
      label: nameOf(piece),
      face: <PointFace colour={colour} caption={caption} />,
      faceKey: colour + caption,
      size: pointSize(caption),
      anchor: POINT_ANCHOR,
    })),
  };
};

// A map redraws only what is a new object.
const dressed = new WeakMap<DrawnShape, { look: string } & Partial<OverlayLayers>>();

export const overlayLayers = (
  shapes: readonly DrawnShape[],
  colours: ReadonlyMap<string, string>,
  withCaptions: boolean,
): OverlayLayers => {
  const parts = shapes.map((shape) => {
    const { overlayId, kind, feature } = shape.piece;
    const colour = colours.get(overlayId) ?? "";
    const caption = withCaptions && kind === "point" ? feature.name : "";
    const before = dressed.get(shape);
    if (before?.look === colour + caption) return before;
    const part = { look: colour + caption, ...layersOf(shape, colour, caption) };
    dressed.set(shape, part);
    return part;
  });
  return {
    lineBatches: parts.flatMap((part) => part.lineBatches ?? []),
    polygons: parts.flatMap((part) => part.polygons ?? []),
    markers: parts.flatMap((part) => part.markers ?? []),
  };
};
