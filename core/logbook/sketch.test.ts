import { BAND_COLOURS } from "../flight/bands";
import { outlineTrack } from "../records/flight";
import { sketchTrack } from "./sketch";

test("a climb across the date line fills the thumbnail from west to east, in its colours", () => {
  const track = outlineTrack([
    [-17, 179.95, 50],
    [-17, 180, 50],
    [-17, -179.95, 150],
  ]);
  expect(sketchTrack(track, 64, 100)).toEqual({
    line: "M9.0 32.0L32.0 32.0L55.0 32.0",
    bands: [
      { colour: BAND_COLOURS[0], d: "M9.0 32.0L32.0 32.0" },
      { colour: BAND_COLOURS[1], d: "M32.0 32.0L55.0 32.0" },
    ],
  });
});

test("a tethered flight, or one with no track, has no sketch", () => {
  const tethered = outlineTrack([
    [52, 0, 10],
    [52.0001, 0, 40],
  ]);
  expect(sketchTrack(tethered, 64, 100)).toBeNull();
  expect(sketchTrack([], 64, 100)).toBeNull();
});
