import fc from "fast-check";
import { distanceM } from "../flight/geo";
import { createShapeIndex } from "./shapeIndex";
import { shapesAt } from "./shapesAt";
import { MAX_DRAWN, shapesInView, viewHasMoved } from "./shapesInView";

const path = (degrees) => degrees.map((value) => Math.round(value * 1e6));
const square = (lon, lat, side) =>
  path([lon, lat, lon + side, lat, lon + side, lat + side, lon, lat + side]);
const feature = (name, kind, points, holes) => ({
  name,
  description: "",
  shapes: [{ kind, path: points, holes }],
});
const zone = (name, ...where) => feature(name, "polygon", square(...where));
const indexOf = (features) => [createShapeIndex("test", features)];
const view = (lon, lat, half, zoom) => ({
  centre: { lat, lon },
  zoom,
  bounds: [lon - half, lat - half, lon + half, lat + half],
});
const drawnNames = ({ shapes }) => shapes.map(({ piece }) => piece.feature.name);

const spots = Array.from({ length: 10_000 }, (_, n) => ({
  lon: (n % 100) * 0.05,
  lat: 45 + Math.floor(n / 100) * 0.05,
}));
const nation = indexOf([
  ...spots.map(({ lon, lat }, n) => zone(`${n}`, lon, lat, 0.004)),
  zone("Large and far", 4, 49, 0.9),
]);

describe("shapes in view", () => {
  test("are only those in or just beyond the view", () => {
    const result = shapesInView(nation, view(1.025, 46.025, 0.04, 13), null);
    expect(drawnNames(result)).toEqual(["2020", "2021", "2120", "2121"]);
    expect(result.isPartial).toBe(false);
  });

  test("include every zone near the balloon and the large ones, however many there are", () => {
    const offset = fc.double({ min: 0, max: 5, noNaN: true });
    fc.assert(
      fc.property(offset, offset, (lon, north) => {
        const balloon = { lon, lat: 45 + north };
        const result = shapesInView(nation, view(2.5, 47.5, 3, 6), balloon);
        const near = spots.flatMap((spot, n) => (distanceM(spot, balloon) < 10_000 ? `${n}` : []));
        expect(drawnNames(result)).toEqual(expect.arrayContaining([...near, "Large and far"]));
        expect([result.shapes.length, result.isPartial]).toEqual([MAX_DRAWN.polygon, true]);
      }),
      { seed: 1, numRuns: 10 },
    );
  });

  test("never lose a zone to a crowd of points", () => {
    const pylons = spots.map(({ lon, lat }) =>
      feature("Pylon", "point", path([8 + lon / 1000, lat / 1000])),
    );
    const result = shapesInView(
      indexOf([...pylons, zone("Zone", 8.05, 0.05, 0.001)]),
      view(8, 0.045, 0.1, 12),
      null,
    );
    expect(drawnNames(result)).toEqual(["Zone", ...Array(MAX_DRAWN.point).fill("Pylon")]);
  });

  test("never lose a zone to a mesh of power lines that are nearer", () => {
    const spans = spots.map(({ lon, lat }) => {
      const [x, y] = [8 + lon / 500, lat / 500];
      return feature("Span", "line", path([x, y, x + 0.001, y]));
    });
    const index = indexOf([...spans, zone("Stud farm", 8.02, 0.095, 0.001)]);
    const result = shapesInView(index, view(8, 0.095, 0.1, 12), { lon: 8.005, lat: 0.095 });
    expect(drawnNames(result)).toEqual(["Stud farm", ...Array(MAX_DRAWN.line).fill("Span")]);
  });

  test("keep the large zones round and beside the balloon among a crowd of nearer fields", () => {
    const fields = spots.map(({ lon, lat }, n) => zone(`${n}`, 8 + lon / 50, lat / 50, 0.0008));
    const index = indexOf([...fields, zone("Round", 7, 0, 2), zone("Beside", 8.1, 0.8, 0.3)]);
    const names = drawnNames(
      shapesInView(index, view(8.05, 0.95, 0.1, 12), { lon: 8.05, lat: 0.95 }),
    );
    expect(names).toEqual(expect.arrayContaining(["Round", "Beside", "5050", "5555"]));
    expect(names).toHaveLength(MAX_DRAWN.polygon);
  });

  test("hold only the nearby stretch of a long line, and less detail from afar", () => {
    const wave = Array.from({ length: 10_000 }, (_, n) => [
      8 + n / 5000,
      47 + Math.sin(n / 20) / 500,
    ]);
    const index = indexOf([feature("Line", "line", path(wave.flat()))]);
    const close = shapesInView(index, view(8.1, 47, 0.01, 15), null).shapes;
    const far = shapesInView(index, view(9, 47, 2, 7), null).shapes;
    expect([close.length, far.length]).toEqual([1, 10]);
    expect(close[0].points.length).toBeGreaterThan(100);
    expect(far[0].points).toHaveLength(2);
    expect(far[1].points[0]).toEqual(far[0].points[1]);
  });

  test("keep a zone that is smaller than a pixel", () => {
    const ring = Array.from({ length: 60 }, (_, n) => [
      8 + Math.cos(n / 10) / 1000,
      47 + Math.sin(n / 10) / 1000,
    ]);
    const [{ points }] = shapesInView(
      indexOf([feature("Mast", "polygon", path(ring.flat()))]),
      view(8, 47, 9, 4),
      null,
    ).shapes;
    expect(points.length).toBeGreaterThan(3);
  });

  test("stay the same objects as the view drifts", () => {
    const [before, after] = [1, 1.002].map((lon) => view(lon, 46, 0.02, 13));
    expect(shapesInView(nation, before, null).shapes[0]).toBe(
      shapesInView(nation, after, null).shapes[0],
    );
    expect(viewHasMoved(before, after)).toBe(false);
    expect(viewHasMoved(before, view(1.01, 46, 0.02, 13))).toBe(true);
  });

  test("are found from either side of the date line", () => {
    const index = indexOf([zone("Across", 179.95, -17, 0.1), zone("East", -179.99, -17, 0.01)]);
    expect(drawnNames(shapesInView(index, view(179.99, -17, 0.05, 12), null))).toEqual([
      "Across",
      "East",
    ]);
    expect(drawnNames(shapesInView(index, view(-179.96, -17, 0.005, 15), null))).toEqual([
      "Across",
    ]);
  });
});

describe("a tap", () => {
  const index = indexOf([
    feature("Control zone", "polygon", square(8, 47, 1), [square(8.7, 47.7, 0.2)]),
    zone("Farm ceiling", 8.1, 47.1, 0.05),
    zone("Farm floor", 8.1, 47.1, 0.05),
    feature("Wires", "line", path([8, 47.5, 8.4, 47.5, 8.4, 47.9])),
    feature("Target", "point", path([8.2, 47.5])),
  ]);
  const touched = (lon, lat, zoom = 13) =>
    shapesAt(index, { lon, lat }, zoom).map((piece) => piece.feature.name);

  test("finds points, then lines, then zones from the smallest", () => {
    expect(touched(8.201, 47.501)).toEqual(["Target", "Wires", "Control zone"]);
    expect(touched(8.12, 47.12)).toEqual(["Farm ceiling", "Farm floor", "Control zone"]);
  });

  test("reaches as far as a finger does at that zoom", () => {
    expect(touched(8.3, 47.51)).not.toContain("Wires");
    expect(touched(8.3, 47.51, 10)).toContain("Wires");
  });

  test("misses a hole, and the gap between a line's two ends", () => {
    expect(touched(8.8, 47.8)).toEqual([]);
    expect(touched(8.2, 47.7)).toEqual(["Control zone"]);
  });
});
