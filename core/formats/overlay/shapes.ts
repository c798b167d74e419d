import type { Element } from "@xmldom/xmldom";
import { FULL_TURN, HALF_TURN, pathBounds } from "../../map/paths";
import { type Path, PATH_UNITS_PER_DEGREE, type Shape } from "../../records/overlay";
import { childrenOf, childText, textOf } from "../xml";
import { readCoordinates } from "./coordinates";

const TRIANGLE_LENGTH = 6;

const pathOf = (element: Element) => readCoordinates(childText(element, "coordinates"));

const ringOf = (element: Element): Path | null => {
  const path = pathOf(element);
  if (!path) return null;
  const last = path.length - 2;
  if (last > 0 && path[0] === path[last] && path[1] === path[last + 1]) path.length = last;
  return path;
};

const line = (path: Path | null): Shape | null =>
  path?.length ? { kind: path.length > 2 ? "line" : "point", path } : null;

/** Seen from above, an upright wall is a line. */
const area = (path: Path | null): Shape | null =>
  path && path.length >= TRIANGLE_LENGTH ? { kind: "polygon", path } : line(path);

const polygon = (element: Element): Shape | null => {
  let shape: Shape | null = null;
  const holes: Path[] = [];
  for (const child of childrenOf(element)) {
    if (child.localName === "LinearRing") shape ??= area(ringOf(child));
    for (const ring of childrenOf(child, "LinearRing")) {
      const path = ringOf(ring);
      if (child.localName === "outerBoundaryIs") shape ??= area(path);
      else if (path && path.length >= TRIANGLE_LENGTH) holes.push(path);
    }
  }
  if (shape?.kind !== "polygon" || holes.length === 0) return shape;
  const east = pathBounds(shape.path)[2] * PATH_UNITS_PER_DEGREE;
  const pastDateLine = (hole: Path) =>
    (hole[0] ?? 0) + FULL_TURN < east
      ? hole.map((value, at) => (at % 2 === 0 ? value + FULL_TURN : value))
      : hole;
  return { ...shape, holes: holes.map(pastDateLine) };
};

const track = (element: Element): Shape | null => {
  const tuples = childrenOf(element, "coord").map((coord) =>
    textOf(coord)
      .split(/[\s,]+/, 2)
      .join(","),
  );
  return line(readCoordinates(tuples.join(" ")));
};

const point = (element: Element): Shape | null => {
  const [lon, lat] = pathOf(element) ?? [];
  if (lon === undefined || lat === undefined) return null;
  return { kind: "point", path: [((lon + HALF_TURN) % FULL_TURN) - HALF_TURN, lat] };
};

/** By element name. A reader gives null when the coordinates are missing or unreadable. */
export const SHAPE_READERS = new Map<string | null, (element: Element) => Shape | null>([
  ["Point", point],
  ["LineString", (element) => line(pathOf(element))],
  ["LinearRing", (element) => area(ringOf(element))],
  ["Polygon", polygon],
  ["Track", track],
]);
