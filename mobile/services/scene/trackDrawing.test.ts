import { TRACK_OUTLINE_COLOUR } from "@crownline/core/flight/bands";
import { createTrackDrawing } from "./trackDrawing";

const CLIMB = Array.from({ length: 400 }, (_, index) => ({
  t: index * 2000,
  lat: 47 + index / 10_000,
  lon: 15,
  altM: index * 2.5,
}));

const drawn = (level: "track" | "group", points: typeof CLIMB) => {
  const drawing = createTrackDrawing("flight", level, 25);
  drawing.extend(points);
  return { ...drawing, lines: () => drawing.batches().flatMap(({ lines }) => lines) };
};

test("a new point replaces one batch, which holds one line and its outline", () => {
  const drawing = drawn("track", CLIMB.slice(0, 395));
  const before = drawing.batches();
  drawing.extend(CLIMB.slice(395, 396));
  expect(drawing.batches().filter((batch) => !before.includes(batch))).toMatchObject([
    { lines: [{ level: "trackOutline", colour: TRACK_OUTLINE_COLOUR }, { level: "track" }] },
  ]);
});

test("point by point gives the same batches as all at once, and no id twice", () => {
  const drawing = drawn("track", []);
  for (const point of CLIMB) drawing.extend([point]);
  expect(drawing.batches()).toEqual(drawn("track", CLIMB).batches());
  expect(drawing.batches()).toHaveLength(4);
  expect(new Set(drawing.lines().map(({ id }) => id)).size).toBe(80);
});

test("a gap is one dashed line", () => {
  const { lines } = drawn("track", [...CLIMB.slice(0, 5), ...CLIMB.slice(100, 105)]);
  expect(lines().filter(({ dashed }) => dashed)).toMatchObject([
    { points: [CLIMB[4], CLIMB[100]] },
  ]);
});

test("dropping the old part of a trail leaves the rest as it would have been", () => {
  const drawing = drawn("group", CLIMB.slice(0, 300));
  drawing.dropBefore(400_000);
  drawing.extend(CLIMB.slice(300));
  expect(drawing.batches()).toEqual(drawn("group", CLIMB).batches().slice(5));
});
