import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

const CROSS = "M14 3v7M14 18v7M3 14h7M18 14h7";

/** Marks the middle of the map, whose wind the panel gives. */
export const Crosshair = () => (
  <View aria-hidden style={[StyleSheet.absoluteFill, styles.middle]}>
    <Svg width={28} height={28}>
      <Path d={CROSS} stroke={LIGHT_PALETTE.card} strokeWidth={6} strokeLinecap="round" />
      <Path d={CROSS} stroke={LIGHT_PALETTE.ink} strokeWidth={2.5} strokeLinecap="round" />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  middle: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
