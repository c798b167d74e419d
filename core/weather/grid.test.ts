import fc from "fast-check";
import { cellAt, cellKey, fieldCells } from "./grid";

const degrees = (min, max) => fc.double({ min, max, noNaN: true });

test.each([
  [52.63, -0.71, "52.65,-0.7"],
  [-0.01, -0.02, "0,0"],
  [-90, 179.99, "-90,-180"],
  [0.149, -180, "0.15,-180"],
])("%d, %d lies in cell %s", (lat, lon, key) => {
  expect(cellKey(cellAt({ lat, lon }))).toBe(key);
});

test("a view has at most 20 arrows, each on its own cell of the grid", () => {
  fc.assert(
    fc.property(degrees(-180, 180), degrees(-75, 75), degrees(0.2, 2), (west, south, size) => {
      const cells = fieldCells([west, south, west + size, south + size]);
      expect(cells.length).toBeGreaterThanOrEqual(4);
      expect(cells.length).toBeLessThanOrEqual(20);
      expect(cells.map(cellAt)).toEqual(cells);
      expect(new Set(cells.map(cellKey)).size).toBe(cells.length);
    }),
    { seed: 1 },
  );
});

test("a small pan asks only for the cells that come into view", () => {
  const before = fieldCells([-0.95, 52.45, -0.45, 52.82]).map(cellKey);
  const added = fieldCells([-0.87, 52.45, -0.37, 52.82]).filter(
    (cell) => !before.includes(cellKey(cell)),
  );
  expect(added.map(({ lon }) => lon)).toEqual([-0.4, -0.4, -0.4, -0.4]);
});

test("arrows cross the date line", () => {
  expect(fieldCells([179.94, -16.81, 180.06, -16.79]).map(({ lon }) => lon)).toEqual([
    179.95, -180, -179.95,
  ]);
});

test("a continent has none", () => {
  expect(fieldCells([-10, 35, 30, 60])).toBeNull();
});
