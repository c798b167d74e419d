import type { TextStyle } from "react-native";

export const GUTTER = 16;
export const GAP = 12;
export const RADIUS = { card: 16, control: 12, sheet: 24 } as const;
/** The pilot wears gloves. */
export const TARGET = { ground: 48, flight: 56 } as const;
export const SHADOW = { boxShadow: "0 3px 10px rgba(0, 24, 40, 0.18)" } as const;
/** Keeps a column readable on a tablet. */
export const COLUMN = { width: "100%", maxWidth: 640, alignSelf: "center" } as const;

export const FONT = {
  medium: "Barlow_500Medium",
  semiBold: "Barlow_600SemiBold",
  bold: "Barlow_700Bold",
  figure: "BarlowSemiCondensed_700Bold",
} as const;

export const TEXT_STYLES = {
  brand: { fontFamily: FONT.bold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONT.bold, fontSize: 21, lineHeight: 26 },
  heading: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 23 },
  strong: { fontFamily: FONT.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT.medium, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 18 },
  fine: { fontFamily: FONT.medium, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: FONT.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  figure: { fontFamily: FONT.figure, fontSize: 20, fontVariant: ["tabular-nums"] },
} satisfies Record<string, TextStyle>;
