import { localTime } from "./localTime";

const MAX_TITLE_LETTERS = 40;

/** "Manton-meadow-2026-06-14.kml". Only letters and digits of the title reach the file system. */
export const fileName = (title: string, t: number, extension: string): string => {
  const words = [...title]
    .slice(0, MAX_TITLE_LETTERS)
    .join("")
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return `${words?.join("-") ?? "Flight"}-${localTime(t).date}.${extension}`;
};
