import { BAND_COLOURS } from "../flight/bands";

const ENVELOPE =
  "M24 2C11.3 2 2 11.4 2 23.2 2 34.6 12.6 43 18.2 51h11.6C35.4 43 46 34.6 46 23.2 46 11.4 36.7 2 24 2Z";
const BASKET =
  "M21 56h6a1.5 1.5 0 0 1 1.5 1.5v3A1.5 1.5 0 0 1 27 62h-6a1.5 1.5 0 0 1-1.5-1.5v-3A1.5 1.5 0 0 1 21 56Z";

/** The Crownline mark, an envelope with gores in the band colours, as SVG paths in drawing order. */
export const MARK = {
  width: 48,
  height: 64,
  strokeWidth: 2.4,
  paths: [
    { d: ENVELOPE, fill: BAND_COLOURS[4], stroke: "none" },
    {
      d: "M24 2C15.5 2 10 11.4 10 23.2 10 34.6 17 43 20.3 51h7.4C31 43 38 34.6 38 23.2 38 11.4 32.5 2 24 2Z",
      fill: BAND_COLOURS[3],
      stroke: "none",
    },
    {
      d: "M24 2c-3.4 0-5.6 9.4-5.6 21.2 0 11.4 3 19.8 4.3 27.8h2.6c1.3-8 4.3-16.4 4.3-27.8C29.6 11.4 27.4 2 24 2Z",
      fill: BAND_COLOURS[5],
      stroke: "none",
    },
    { d: `${ENVELOPE}M19.5 51l1.5 5M28.5 51 27 56`, fill: "none", stroke: "#FFFFFF" },
    { d: BASKET, fill: "#7A4A21", stroke: "#FFFFFF" },
  ],
} as const;
