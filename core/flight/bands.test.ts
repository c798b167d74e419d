import { BAND_COLOURS, bandAt, colourOfBand } from "./bands";

it("counts bands up and down from sea level", () => {
  expect([0, 99.9, 100, 350, -0.1, -101].map((altM) => bandAt(altM, 100))).toEqual([
    0, 0, 1, 3, -1, -2,
  ]);
  expect(bandAt(350, 25)).toBe(14);
});

it.each([-16, -8, 0, 8])("runs through the eight colours in order from band %d", (first) => {
  expect(BAND_COLOURS.map((_, index) => colourOfBand(first + index))).toEqual(BAND_COLOURS);
});
