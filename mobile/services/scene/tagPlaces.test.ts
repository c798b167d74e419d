import { placeTags } from "./tagPlaces";

const at = (x: number, y: number, isChosen = false) => ({ x, y, tagWidth: 120, isChosen });

test("a tag sits above its dot, or below if it would hide a balloon there", () => {
  expect(placeTags([at(200, 0), at(0, 0), at(-200, 0), at(-210, -20)])).toEqual([
    "above",
    "below",
    "below",
    "above",
  ]);
});

test("a pilot who is hemmed in has no tag until chosen", () => {
  const neighbours = [at(200, -25), at(200, 25)];
  expect(placeTags([at(200, 0), ...neighbours])[0]).toBe("hidden");
  expect(placeTags([at(200, 0, true), ...neighbours])[0]).toBe("below");
});

test("of a crowd, the nearest six are tagged", () => {
  const farthestFirst = Array.from({ length: 25 }, (_, index) => at(0, 100 * (25 - index)));
  expect(placeTags(farthestFirst)).toEqual([
    ...Array(19).fill("hidden"),
    ...Array(6).fill("above"),
  ]);
});
