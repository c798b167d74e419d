import { BarlowSemiCondensed_700Bold } from "@expo-google-fonts/barlow-semi-condensed/700Bold";
import { Barlow_500Medium } from "@expo-google-fonts/barlow/500Medium";
import { Barlow_600SemiBold } from "@expo-google-fonts/barlow/600SemiBold";
import { Barlow_700Bold } from "@expo-google-fonts/barlow/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { FONT } from "./tokens";

export const FONT_FILES = {
  [FONT.medium]: Barlow_500Medium,
  [FONT.semiBold]: Barlow_600SemiBold,
  [FONT.bold]: Barlow_700Bold,
  [FONT.figure]: BarlowSemiCondensed_700Bold,
  ...MaterialCommunityIcons.font,
};
