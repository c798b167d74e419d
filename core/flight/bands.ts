/** Neighbours stay apart under all three kinds of colour blindness. */
export const BAND_COLOURS = [
  "#2563EB",
  "#3FE0F0",
  "#0A7D3B",
  "#FFE81A",
  "#F57C00",
  "#A50F26",
  "#FF8AD8",
  "#3F0A66",
] as const;

/** Drawn under every coloured line, so that pale bands show on a pale map. */
export const TRACK_OUTLINE_COLOUR = "#10222E";

export const BAND_HEIGHT_M = { min: 25, standard: 100, max: 500 } as const;

/** Negative below sea level. */
export const bandAt = (altM: number, bandHeightM: number): number => Math.floor(altM / bandHeightM);

export const colourOfBand = (band: number): string =>
  BAND_COLOURS.at(band % BAND_COLOURS.length) ?? BAND_COLOURS[0];
