import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import type { ProjectionMark } from "@crownline/core/flight/projection";
import type { Position } from "@crownline/core/flight/track";
import type { Target } from "@crownline/core/records/target";
import { StyleSheet, Text, View } from "react-native";
import { TARGET_COLOUR } from "../../services/scene/scene";
import { BALLOON, DOT } from "../../services/scene/tagPlaces";
import { FONT } from "../../theme/tokens";
import type { MapMarker } from "../../types/map";
import { Mark } from "../ui/Mark";

// The map is pale in dark mode too.
const { card: WHITE, ink: INK, primary: BLUE } = LIGHT_PALETTE;
const CENTRE = { x: 0.5, y: 0.5 };
const RING = { width: 30, height: 30 };
const MINUTE_MARK = { width: 40, height: 25, dot: 11 };

export const Dot = ({ colour }: { colour: string }) => (
  <View style={[styles.dot, { backgroundColor: colour }]} />
);

export const balloonMarker = (position: Position): MapMarker => ({
  id: "balloon",
  position,
  label: "Your balloon",
  face: <Mark height={BALLOON.height} />,
  faceKey: "balloon",
  size: BALLOON,
  anchor: { x: 0.5, y: 0.92 },
});

export const youMarker = (position: Position): MapMarker => ({
  id: "you",
  position,
  label: "Your position",
  face: <Dot colour={BLUE} />,
  faceKey: "you",
  size: DOT,
  anchor: CENTRE,
});

export const targetMarker = (target: Target): MapMarker => ({
  id: "target",
  position: target,
  label: `Steering to ${target.name}`,
  face: (
    <View style={styles.ring}>
      <View style={styles.bull} />
    </View>
  ),
  faceKey: "target",
  size: RING,
  anchor: CENTRE,
});

/** The label sits beside the dot, above or below it, whichever keeps it clear of the line. */
export const minuteMarker = (
  { minutes, position }: ProjectionMark,
  towardsDeg: number,
): MapMarker => {
  const { width, height, dot } = MINUTE_MARK;
  const labelBelow = towardsDeg % 180 < 90;
  const dotTop = labelBelow ? 0 : height - dot;
  return {
    id: `minute-${minutes}`,
    position,
    label: `In ${minutes} minutes`,
    face: (
      <View style={{ width, height, justifyContent: labelBelow ? "flex-end" : "flex-start" }}>
        <View style={[styles.minuteDot, { top: dotTop }]} />
        <View style={styles.minuteTag}>
          <Text allowFontScaling={false} style={styles.minutes}>
            {minutes}′
          </Text>
        </View>
      </View>
    ),
    faceKey: `${minutes} ${labelBelow}`,
    size: { width, height },
    anchor: { x: dot / 2 / width, y: (dotTop + dot / 2) / height },
  };
};

const styles = StyleSheet.create({
  dot: { ...DOT, borderRadius: DOT.width / 2, borderWidth: 2.5, borderColor: WHITE },
  ring: {
    ...RING,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RING.width / 2,
    borderWidth: 4,
    borderColor: TARGET_COLOUR,
    backgroundColor: WHITE,
  },
  bull: { width: 10, height: 10, borderRadius: 5, backgroundColor: TARGET_COLOUR },
  minuteDot: {
    position: "absolute",
    width: MINUTE_MARK.dot,
    height: MINUTE_MARK.dot,
    borderRadius: MINUTE_MARK.dot / 2,
    borderWidth: 1.5,
    borderColor: WHITE,
    backgroundColor: INK,
  },
  minuteTag: {
    alignSelf: "flex-start",
    marginLeft: MINUTE_MARK.dot,
    paddingHorizontal: 4,
    borderRadius: 6,
    backgroundColor: WHITE,
  },
  minutes: { fontFamily: FONT.bold, fontSize: 13, lineHeight: 17, color: INK },
});
