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

test("a new point replaces one batch, and in it one line and its outline", () => {
  const drawing = drawn("track", CLIMB.slice(0, 395));
  const [batches, lines] = [drawing.batches(), drawing.lines()];
  drawing.extend(CLIMB.slice(395, 396));

  expect(batches).toHaveLength(3);
  expect(drawing.batches().filter((batch) => !batches.includes(batch))).toHaveLength(1);
  expect(drawing.lines().filter((line) => !lines.includes(line))).toMatchObject([
    { level: "trackOutline", colour: TRACK_OUTLINE_COLOUR },
    { level: "track" },
  ]);
  expect(drawing.lines().map(({ id }) => id)).toEqual([...new Set(lines.map(({ id }) => id))]);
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
