import { StyleSheet, View } from "react-native";
import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import { Words } from "../ui/Words";

const DOT = 18;
const HEIGHT = 48;
const DOT_TOP = 7;
const LETTER_WIDTH = 7.5;
const WIDEST = 140;

export const POINT_ANCHOR = { x: 0.5, y: (DOT_TOP + DOT / 2) / HEIGHT };

export const pointSize = (caption: string) => ({
  width: Math.min(WIDEST, Math.max(HEIGHT, Math.ceil(caption.length * LETTER_WIDTH) + 20)),
  height: HEIGHT,
});

type Props = { colour: string; caption: string };

export const PointFace = ({ colour, caption }: Props) => (
  <View style={[styles.face, pointSize(caption)]}>
    <View style={[styles.dot, { backgroundColor: colour }]} />
    {caption ? (
      <Words kind="strong" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.caption}>
        {caption}
      </Words>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  face: { alignItems: "center", paddingTop: DOT_TOP, gap: 5 },
  dot: {
    width: DOT,
    height: DOT,
    // A diamond, since round dots are the pilot and other balloons.
    transform: [{ rotate: "45deg" }],
    borderRadius: 4,
    borderWidth: 2.5,
    borderColor: LIGHT_PALETTE.card,
  },
  caption: {
    fontSize: 12,
    lineHeight: 18,
    paddingHorizontal: 7,
    borderRadius: 9,
    overflow: "hidden",
    color: LIGHT_PALETTE.ink,
    backgroundColor: LIGHT_PALETTE.card,
  },
});
