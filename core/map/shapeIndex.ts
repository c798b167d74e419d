import Flatbush from "flatbush";
import type { Bounds } from "../flight/geo";
import type { Feature, Shape } from "../records/overlay";
import { pathBounds } from "./paths";

/** A shape, or a stretch of a long line. */
export type Piece = Shape & {
  id: string;
  overlayId: string;
  feature: Feature;
  box: Bounds;
  /** The same outline as the piece before, as with an airspace's ceiling and floor. */
  isRepeat: boolean;
};

/** Finds the pieces whose boxes touch `bounds`. */
export type ShapeIndex = (bounds: Bounds) => Piece[];

const STRETCH_LENGTH = 2 * 1000;

const stretchesOf = (shape: Shape): Shape[] => {
  const { kind, path } = shape;
  if (kind !== "line") return [shape];
  const stretches: Shape[] = [];
  for (let from = 0; from < path.length - 2; from += STRETCH_LENGTH) {
    stretches.push({ kind, path: path.slice(from, from + STRETCH_LENGTH + 2) });
  }
  return stretches;
};

const repeats = (shape: Shape, before: Shape | undefined) =>
  before?.kind === shape.kind &&
  !before.holes &&
  before.path.length === shape.path.length &&
  before.path.every((value, at) => value === shape.path[at]);

export const createShapeIndex = (overlayId: string, features: readonly Feature[]): ShapeIndex => {
  const pieces: Piece[] = [];
  for (const feature of features) {
    for (const shape of feature.shapes.flatMap(stretchesOf)) {
      pieces.push({
        kind: shape.kind,
        path: shape.path,
        holes: shape.holes,
        id: `overlay-${overlayId}-${pieces.length}`,
        overlayId,
        feature,
        box: pathBounds(shape.path),
        isRepeat: repeats(shape, pieces[pieces.length - 1]),
      });
    }
  }
  if (pieces.length === 0) return () => [];

  const tree = new Flatbush(pieces.length);
  for (const { box } of pieces) tree.add(box[0], box[1], box[2], box[3]);
  tree.finish();

  return ([west, south, east, north]) => {
    // Either the view or a shape may run past the date line.
    const found = [0, -360, 360]
      .filter((turn) => west + turn <= tree.maxX && east + turn >= tree.minX)
      .flatMap((turn) => tree.search(west + turn, south, east + turn, north));
    return Array.from(Uint32Array.from(new Set(found)).sort(), (index) => pieces[index] as Piece);
  };
};
