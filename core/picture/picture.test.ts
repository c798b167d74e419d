import { unitsFor } from "../display/units";
import { BAND_COLOURS } from "../flight/bands";
import { travel } from "../flight/geo";
import { pictureLegend } from "./pictureLegend";
import { pictureMap } from "./pictureMap";

const SIZE = { width: 270, height: 216 };

test.each([
  ["metric", { lat: 51.4, lon: -1.7 }, 12, 2],
  ["imperial", { lat: 35.2, lon: -106.6 }, 3, 0.5],
  ["metric", { lat: -16.8, lon: 179.95 }, 20, 5],
])("the %s scale bar measures a track from %j", (system, launch, flown, distance) => {
  const unit = unitsFor(system).distance;
  const track = [launch, travel(launch, 90, unit.toStored(flown))].map((at, t) => ({
    ...at,
    t,
    altM: t,
  }));
  const { takeoff, highest, landing, scaleBar } = pictureMap(track, SIZE, 100, unit);
  expect([takeoff.x, SIZE.width - landing.x]).toEqual([
    expect.closeTo(23, 0),
    expect.closeTo(23, 0),
  ]);
  expect(highest).toEqual(landing);
  expect(scaleBar.distance).toBe(distance);
  expect(((landing.x - takeoff.x) / scaleBar.length) * distance).toBeCloseTo(flown);
});

test("the legend runs from the lowest band flown to the highest", () => {
  expect(pictureLegend({ lowestM: -5, highestM: 160 }, 100)).toEqual({
    colours: [7, 0, 1].map((band) => BAND_COLOURS[band]),
    fromM: -100,
    toM: 200,
    repeats: false,
  });
});

test("an Alpine crossing's legend has one round of colours", () => {
  expect(pictureLegend({ lowestM: 810, highestM: 5500 }, 100)).toEqual({
    colours: BAND_COLOURS,
    fromM: 800,
    toM: 1600,
    repeats: true,
  });
});
