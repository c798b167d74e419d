import { countTiles } from "@crownline/core/map/tileGrid";
import { baseLayers } from "./baseLayers";

const area = (maxZoom, storedTo = maxZoom) => {
  const coverage = { bounds: [8, 47, 8.3, 47.2], minZoom: 8, maxZoom };
  return { ...coverage, storedCount: countTiles({ ...coverage, maxZoom: storedTo }) };
};
const downloaded = (maxZoom) => ({ kind: "downloaded", directory: "/tiles", maxZoom });
const usual = {
  mapType: "open",
  online: true,
  hadSignal: true,
  config: { tileUrl: "/{z}/{x}/{y}.png", attribution: "Club map" },
  directory: "/tiles",
  areas: [area(15), area(12), area(15)],
};

test("each depth of download has a layer, coarsest lowest, under the network's", () => {
  expect(baseLayers(usual).tileLayers).toEqual([
    downloaded(12),
    downloaded(15),
    { kind: "network", urlTemplate: "/{z}/{x}/{y}.png" },
  ]);
});

test("an unfinished area shows the last zoom that it has in full", () => {
  expect(
    baseLayers({ ...usual, online: false, hadSignal: false, areas: [area(15, 13)] }).tileLayers,
  ).toEqual([downloaded(13), downloaded(15)]);
});

test("the commercial map has no layers, and without signal gives way to the downloads", () => {
  const commercial = { ...usual, mapType: "commercial" };
  expect(baseLayers(commercial)).toEqual({
    mapType: "commercial",
    tileLayers: [],
    attribution: "",
  });
  expect(baseLayers({ ...commercial, online: false, hadSignal: false })).toEqual({
    mapType: "open",
    tileLayers: [downloaded(12), downloaded(15)],
    attribution: "Club map",
  });
});
