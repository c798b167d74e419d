import { BAND_COLOURS, bandAt, colourOfBand } from "../flight/bands";
import type { Profile } from "../flight/profile";

const MOST_STRIPES = 2 * BAND_COLOURS.length;

/** A stripe for each band flown. Where those would be too thin to tell apart, one round of colours. */
export const pictureLegend = (
  { lowestM, highestM }: Pick<Profile, "lowestM" | "highestM">,
  bandHeightM: number,
): { colours: string[]; fromM: number; toM: number; repeats: boolean } => {
  const lowest = bandAt(lowestM, bandHeightM);
  const flown = bandAt(highestM, bandHeightM) - lowest + 1;
  const length = flown > MOST_STRIPES ? BAND_COLOURS.length : flown;
  return {
    colours: Array.from({ length }, (_, step) => colourOfBand(lowest + step)),
    fromM: lowest * bandHeightM,
    toM: (lowest + length) * bandHeightM,
    repeats: length < flown,
  };
};
