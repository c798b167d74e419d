import fc from "fast-check";
import { readFileSync } from "node:fs";
import { enlargedFrom, mosaicCells } from "./mosaic";
import { countTiles, coveredBy, tilePath, tilesOf } from "./tileGrid";
import { isWholeImage } from "./tileImage";
import { allowsDownloads, tileAddress } from "./tileServer";

describe("the tile grid", () => {
  test("finds the tile of Trafalgar Square", () => {
    const bounds = [-0.128, 51.508, -0.128, 51.508];
    expect(tilesOf({ bounds, minZoom: 14, maxZoom: 15 }).map(tilePath)).toEqual([
      "14/8186/5448",
      "15/16372/10896",
    ]);
  });

  test("an area across the date line takes only the columns beside it", () => {
    const tiles = tilesOf({ bounds: [179.9, -16.9, 180.1, -16.8], minZoom: 8, maxZoom: 8 });
    expect(tiles.map(({ x }) => x)).toEqual([255, 0]);
  });

  test("the count, the list and the membership test agree", () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(between(-180, 180), between(-89, 88), between(0, 1), (west, south, side) => {
        const coverage = {
          bounds: [west, south, west + side, south + side],
          minZoom: 8,
          maxZoom: 9,
        };
        const paths = new Set(tilesOf(coverage).map(tilePath));
        expect(paths.size).toBe(countTiles(coverage));
        const nearby = tilesOf(coverage).flatMap(({ z, x, y }) => [
          { z, x, y },
          { z, x: (x + 1) % 2 ** z, y },
          { z, x, y: y - 1 },
        ]);
        expect(nearby.map(coveredBy([coverage]))).toEqual(
          nearby.map((tile) => paths.has(tilePath(tile))),
        );
      }),
      { seed: 1 },
    );
  });
});

describe("a mosaic", () => {
  test("covers its picture exactly, and wraps at the date line", () => {
    const cells = mosaicCells(
      { centre: { lat: -16.8, lon: 179.99 }, zoom: 9.3 },
      { width: 500, height: 300 },
    );
    const inside = (start, length, limit) => Math.min(limit, start + length) - Math.max(0, start);
    const areas = cells.map(
      ({ box }) => inside(box.left, box.width, 500) * inside(box.top, box.height, 300),
    );
    expect(areas.reduce((a, b) => a + b)).toBe(500 * 300);
    expect(new Set(cells.map(({ tile }) => tile.x))).toEqual(new Set([511, 0]));
  });

  test("enlarges the right part of a coarser tile", () => {
    const cell = {
      tile: { z: 14, x: 4003, y: 2001 },
      box: { left: 7, top: 9, width: 200, height: 200 },
    };
    expect(enlargedFrom(cell, 12)).toEqual({
      tile: { z: 12, x: 1000, y: 500 },
      box: { left: -600, top: -200, width: 800, height: 800 },
    });
  });
});

test.each(["png", "jpeg", "webp"])("a whole %s is an image, and no part of one is", (format) => {
  const bytes = readFileSync(`${__dirname}/../../test/stand-ins/tiles/8/127/83.${format}`);
  expect(isWholeImage(bytes)).toBe(true);
  expect([...bytes.keys()].filter((length) => isWholeImage(bytes.subarray(0, length)))).toEqual([]);
});

test("only OpenStreetMap's public servers forbid downloads", () => {
  const hosts = [
    "tile.openstreetmap.org",
    "A.Tile.OSM.org:443",
    "openstreetmap.org.example",
    "tiles.example",
  ];
  expect(hosts.map((host) => allowsDownloads(`https://${host}/{z}/{x}/{y}.png`))).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

test("an address may order its parts as it likes", () => {
  expect(tileAddress("/map/{z}/{y}/{x}?key=1", { z: 9, x: 4, y: 7 })).toBe("/map/9/7/4?key=1");
});
