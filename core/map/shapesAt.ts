import { lonNear, RADIANS } from "../flight/geo";
import type { Position } from "../flight/track";
import { type Path, PATH_UNITS_PER_DEGREE } from "../records/overlay";
import { degreesPerPixel, type Pixel } from "./mercator";
import type { Piece, ShapeIndex } from "./shapeIndex";

/** Half the width of a gloved finger. */
const REACH_PIXELS = 24;
const KIND_ORDER = { point: 0, line: 1, polygon: 2 };

type Edge = [Pixel, Pixel];

const distanceFromOrigin = ([from, to]: Edge): number => {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = Math.max(0, Math.min(1, -(from.x * dx + from.y * dy) / (dx * dx + dy * dy) || 0));
  return Math.hypot(from.x + along * dx, from.y + along * dy);
};

const crossesRayEast = ([from, to]: Edge): boolean =>
  from.y > 0 !== to.y > 0 && from.x - (from.y * (to.x - from.x)) / (to.y - from.y) > 0;

/** What a tap touches: the nearest point first, then the nearest line, then the smallest zone. */
export const shapesAt = (indexes: readonly ShapeIndex[], tap: Position, zoom: number): Piece[] => {
  const lonPerPixel = degreesPerPixel(zoom);
  const latPerPixel = lonPerPixel * Math.cos(tap.lat * RADIANS);
  const [across, up] = [lonPerPixel * REACH_PIXELS, latPerPixel * REACH_PIXELS];

  const rankOf = ({ kind, path, holes = [], box }: Piece): number => {
    const lon = lonNear(tap.lon, (box[0] + box[2]) / 2);
    const edgesOf = (ring: Path): Edge[] => {
      const corner = (at: number): Pixel => ({
        x: ((ring[2 * at] ?? 0) / PATH_UNITS_PER_DEGREE - lon) / lonPerPixel,
        y: ((ring[2 * at + 1] ?? 0) / PATH_UNITS_PER_DEGREE - tap.lat) / latPerPixel,
      });
      const count = ring.length / 2;
      const beforeFirst = kind === "polygon" ? count - 1 : 0;
      return Array.from({ length: count }, (_, at) => [
        corner(at ? at - 1 : beforeFirst),
        corner(at),
      ]);
    };
    const edges = [path, ...holes].flatMap(edgesOf);
    const pixels = edges.reduce(
      (least, edge) => Math.min(least, distanceFromOrigin(edge)),
      Infinity,
    );
    const isInside = kind === "polygon" && edges.filter(crossesRayEast).length % 2 === 1;
    // Below zero, so that a zone round the tap comes before one beside it.
    if (isInside) return -1 / ((box[2] - box[0]) * (box[3] - box[1]));
    return pixels <= REACH_PIXELS ? pixels : Infinity;
  };

  return indexes
    .flatMap((search) => search([tap.lon - across, tap.lat - up, tap.lon + across, tap.lat + up]))
    .map((piece) => ({ piece, rank: rankOf(piece) }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => KIND_ORDER[a.piece.kind] - KIND_ORDER[b.piece.kind] || a.rank - b.rank)
    .map(({ piece }) => piece);
};
