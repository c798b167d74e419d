import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Mark } from "../ui/Mark";
import { PICTURE } from "./pictureLayout";

const HILLS_HEIGHT = 80;
const HILLS = [
  "M0 30Q60 0 130 22T260 18T360 10V80H0Z",
  "M0 40Q70 58 160 38T360 42V80H0Z",
  "M0 62Q80 44 190 62T360 56V80H0Z",
];

type Props = { scale: number };

/** Fills the picture of a flight that was logged by hand. */
export const PictureSky = ({ scale }: Props) => {
  const { skyTop, skyBottom, tint, warningTint } = LIGHT_PALETTE;
  return (
    <LinearGradient
      colors={[skyTop, tint, warningTint]}
      locations={[0, 0.68, 0.85]}
      style={styles.fill}
    >
      <View style={[styles.fill, styles.centred]}>
        <Mark height={150 * scale} />
      </View>
      <Svg
        width={PICTURE.width * scale}
        height={HILLS_HEIGHT * scale}
        viewBox={`0 0 ${PICTURE.width} ${HILLS_HEIGHT}`}
      >
        {HILLS.map((d) => (
          <Path key={d} d={d} fill={skyBottom} opacity={0.4} />
        ))}
      </Svg>
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { alignItems: "center", justifyContent: "center" },
});
