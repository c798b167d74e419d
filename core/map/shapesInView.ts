import simplify from "simplify-js";
import { type Bounds, lonNear, RADIANS } from "../flight/geo";
import type { Position } from "../flight/track";
import { type Path, PATH_UNITS_PER_DEGREE } from "../records/overlay";
import { degreesPerPixel, type Framing } from "./mercator";
import { positionsOf } from "./paths";
import type { Piece, ShapeIndex } from "./shapeIndex";

/** The same object for as long as it looks the same, so that maps need not redraw it. */
export type DrawnShape = { piece: Piece; points: Position[]; holes: Position[][] };

type View = Framing & { bounds: Bounds };

/** Each kind has places of its own, so that a mesh of power lines never crowds out a zone. */
export const MAX_DRAWN = { polygon: 400, line: 400, point: 50 };
const KINDS = ["polygon", "line", "point"] as const;

/** Of the view's size, on each side, so that a small move shows no bare edge. */
const MARGIN = 0.2;
const SHARE_FOR_NEAREST = 0.8;
/** About 10 m. It gives a point a size. */
const SPECK_DEGREES = 0.0001;

const simplified = (path: Path, tolerance: number, leastCorners: number): Path => {
  if (path.length <= 2 * 12) return path;
  const stretch = 1 / Math.cos(((path[1] ?? 0) / PATH_UNITS_PER_DEGREE) * RADIANS);
  const corners = [];
  for (let at = 0; at < path.length; at += 2) {
    corners.push({ x: path[at] ?? 0, y: (path[at + 1] ?? 0) * stretch });
  }
  const kept = simplify(corners, tolerance);
  if (kept.length >= leastCorners) return kept.flatMap(({ x, y }) => [x, Math.round(y / stretch)]);
  // A zone smaller than a pixel still shows, as a speck.
  return tolerance > 1 ? simplified(path, tolerance / 8, leastCorners) : path;
};

const drawings = new WeakMap<Piece, { level: number; shape: DrawnShape }>();

const draw = (piece: Piece, level: number): DrawnShape => {
  const before = drawings.get(piece);
  if (before?.level === level) return before.shape;
  const tolerance = degreesPerPixel(level) * PATH_UNITS_PER_DEGREE;
  const trace = (path: Path) =>
    positionsOf(simplified(path, tolerance, piece.kind === "polygon" ? 4 : 2));
  const points = trace(piece.path);
  const isUnchanged = !piece.holes && before?.shape.points.length === points.length;
  const shape = isUnchanged
    ? before.shape
    : { piece, points, holes: piece.holes?.map(trace) ?? [] };
  drawings.set(piece, { level, shape });
  return shape;
};

/** The `count` pieces of the lowest score. A typed array sorts far quicker than the pieces do. */
const lowest = (pieces: Piece[], scores: number[], count: number): Piece[] => {
  const sorted = new Float64Array(scores).sort();
  const cut = sorted[count] ?? Infinity;
  let tiesAllowed = count - sorted.indexOf(cut);
  return pieces.filter((_, index) => {
    const score = scores[index] ?? 0;
    return score < cut || (score === cut && tiesAllowed-- > 0);
  });
};

/** The nearest get most places. The rest go to those that loom largest, as seen from there. */
const choose = (pieces: Piece[], limit: number, from: Position): Piece[] => {
  if (pieces.length <= limit) return pieces;
  const squeeze = Math.cos(from.lat * RADIANS);
  // To the box, which is never further than the shape's edge, and is 0 from inside it.
  const distanceTo = ({ box }: Piece) => {
    const lon = lonNear(from.lon, (box[0] + box[2]) / 2);
    return Math.hypot(
      Math.max(0, box[0] - lon, lon - box[2]) * squeeze,
      Math.max(0, box[1] - from.lat, from.lat - box[3]),
    );
  };
  const distances = new Float64Array(pieces.map(distanceTo));
  const near = distances.slice().sort()[limit * SHARE_FOR_NEAREST] ?? 0;
  const scores = pieces.map(({ box }, index) => {
    const distance = distances[index] ?? 0;
    const size = (box[2] - box[0]) * squeeze + box[3] - box[1];
    return distance < near ? 0 : (distance + SPECK_DEGREES) / (size + SPECK_DEGREES);
  });
  return lowest(pieces, scores, limit);
};

/** Whether the shapes chosen for one view no longer serve another. */
export const viewHasMoved = (before: View, now: View): boolean => {
  const [west, south, east, north] = before.bounds;
  const slack = [(east - west) * MARGIN, (north - south) * MARGIN];
  return (
    Math.round(before.zoom) !== Math.round(now.zoom) ||
    now.bounds.some((edge, at) => Math.abs(edge - (before.bounds[at] ?? 0)) > (slack[at % 2] ?? 0))
  );
};

/** What to hand the map, simplified to about a pixel. `isPartial` when there was too much. */
export const shapesInView = (
  indexes: readonly ShapeIndex[],
  { bounds: [west, south, east, north], centre, zoom }: View,
  balloon: Position | null,
): { shapes: DrawnShape[]; isPartial: boolean } => {
  const [across, up] = [(east - west) * MARGIN, (north - south) * MARGIN];
  const reach: Bounds = [west - across, south - up, east + across, north + up];
  const found = indexes.flatMap((search) => search(reach)).filter(({ isRepeat }) => !isRepeat);
  const isInReach = ({ lat, lon }: Position) =>
    lat >= reach[1] &&
    lat <= reach[3] &&
    Math.abs(lonNear(lon, centre.lon) - centre.lon) <= (reach[2] - reach[0]) / 2;
  const from = balloon && isInReach(balloon) ? balloon : centre;
  const chosen = KINDS.flatMap((kind) => {
    const ofKind = found.filter((piece) => piece.kind === kind);
    return choose(ofKind, MAX_DRAWN[kind], from);
  });
  return {
    shapes: chosen.map((piece) => draw(piece, Math.round(zoom))),
    isPartial: chosen.length < found.length,
  };
};
