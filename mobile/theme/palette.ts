import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@crownline/core/display/palette";
import { useColorScheme } from "react-native";

export type Tone = keyof Palette;

/** Follows the phone's setting, since flying days start before dawn. */
export const usePalette = (): Palette =>
  useColorScheme() === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
