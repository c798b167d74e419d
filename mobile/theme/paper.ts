import { DARK_PALETTE, type Palette } from "@crownline/core/display/palette";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { FONT } from "./tokens";

export const paperTheme = (palette: Palette): MD3Theme => {
  const base = palette === DARK_PALETTE ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: FONT.medium, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.card,
      surface: palette.card,
      surfaceVariant: palette.tint,
      onSurface: palette.ink,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      outlineVariant: palette.rule,
      error: palette.danger,
      backdrop: palette.scrim,
      inverseSurface: palette.ink,
      inverseOnSurface: palette.card,
      elevation: { ...base.colors.elevation, level3: palette.card },
    },
  };
};
