import { readCoordinates } from "./coordinates";

const degrees = (text) => readCoordinates(text)?.map((value) => value / 1e6) ?? null;

test.each([
  "8.1,47.1 8.2,47.2 8.3,47.3",
  "8.1,47.1,0\r\n\t\t8.2,47.2\n8.3,47.3,1200.5",
  "8.1, 47.1, 0 8.2, 47.2, 0 8.3, 47.3, 0",
  "8.1 ,47.1 8.2 , 47.2,\n5 8.3,47.3",
  "8.1,47.1,0, 8.2,47.2,0, 8.3,47.3,0,",
  "8.1,47.1,0,8.2,47.2,0,8.3,47.3,0",
  "8.1,47.1,8.2,47.2,8.3,47.3",
  "8.1 47.1 0 8.2 47.2 0 8.3 47.3 0",
  "8.1,47.1;8.2,47.2;8.3,47.3",
  "+8.1,4.71e1\u00A08.2,47.2  8.2,47.2 8.3,47.3",
])("reads %j", (text) => {
  expect(degrees(text)).toEqual([8.1, 47.1, 8.2, 47.2, 8.3, 47.3]);
});

test("tells two triples from three pairs", () => {
  expect(degrees("8.1,47.1,0,8.2,47.2,0")).toEqual([8.1, 47.1, 8.2, 47.2]);
});

test.each([
  ["a grid reference", "2600000.5,1200000.5"],
  ["a latitude past the pole", "35.2,-106.6"],
  ["decimal commas", "8,5,47,3,0 8,6,47,4,0"],
  ["degrees and minutes", "8°30.5',47°10.2'"],
  ["a missing latitude", "8.1,,0"],
  ["a lone number among tuples", "8.1,47.1,0 8.2 8.3,47.3"],
  ["one bad corner", "8.1,47.1 NaN,NaN 8.3,47.3"],
])("does not guess at %s", (_, text) => {
  expect(degrees(text)).toBeNull();
});

test("crosses the date line the short way", () => {
  expect(degrees("-179.5,-17 179.5,-16")).toEqual([180.5, -17, 179.5, -16]);
});

test("reads longitudes counted to 360", () => {
  expect(degrees("253.4,35.2")).toEqual([-106.6, 35.2]);
});

test("keeps a band round the whole earth", () => {
  expect(degrees("-180,60 180,60 180,70 -180,70")).toEqual([-180, 60, 180, 60, 180, 70, -180, 70]);
});
