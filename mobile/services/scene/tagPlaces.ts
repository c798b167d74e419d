import type { Pixel, Size } from "@crownline/core/map/mercator";

/** Where a pilot's name tag sits against their dot. */
export type TagPlace = "above" | "below" | "hidden";

/** A dot's place is in points from the own balloon's basket. */
type Tagged = Pixel & { tagWidth: number; isChosen: boolean };
/** About its centre. */
type Box = Pixel & Size;

export const BALLOON = { width: 33, height: 44 };
export const DOT = { width: 18, height: 18 };
export const TAG = { height: 22, gap: 3 };
const MOST_TAGS = 6;
const TAG_RISE = DOT.height / 2 + TAG.gap + TAG.height / 2;

const overlap = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const tagBox = ({ x, y, tagWidth }: Tagged, place: TagPlace): Box => ({
  x,
  y: place === "above" ? y - TAG_RISE : y + TAG_RISE,
  width: tagWidth,
  height: TAG.height,
});

const rank = ({ x, y, isChosen }: Tagged) => (isChosen ? -1 : Math.hypot(x, y));

/** Tags the chosen pilot, and then the nearest whose tags would hide no balloon or other tag. */
export const placeTags = (pilots: readonly Tagged[]): TagPlace[] => {
  const taken: Box[] = pilots.map(({ x, y }) => ({ x, y, ...DOT }));
  taken.push({ x: 0, y: -BALLOON.height / 2, ...BALLOON });
  const places = new Map<Tagged, TagPlace>();
  for (const pilot of [...pilots].sort((a, b) => rank(a) - rank(b))) {
    const clear = (["above", "below"] as const).find((place) => {
      const tag = tagBox(pilot, place);
      return !taken.some((box) => overlap(box, tag));
    });
    if (!clear && !pilot.isChosen) continue;
    const place = clear ?? "below";
    places.set(pilot, place);
    taken.push(tagBox(pilot, place));
    if (places.size === MOST_TAGS) break;
  }
  return pilots.map((pilot) => places.get(pilot) ?? "hidden");
};
