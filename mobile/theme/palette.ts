import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@crownline/core/display/palette";
import { Appearance } from "react-native";
import { create } from "zustand";

export type Tone = keyof Palette;

const phonePalette = () => (Appearance.getColorScheme() === "dark" ? DARK_PALETTE : LIGHT_PALETTE);

/** Follows the phone's setting, since flying days start before dawn. */
export const usePalette = create<Palette>(phonePalette);

Appearance.addChangeListener(() => usePalette.setState(phonePalette(), true));
