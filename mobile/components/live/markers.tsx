import { formatQuantity } from "@crownline/core/display/figures";
import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import type { Unit } from "@crownline/core/display/units";
import { bandAt, colourOfBand } from "@crownline/core/flight/bands";
import type { ProjectionMark } from "@crownline/core/flight/projection";
import type { Position } from "@crownline/core/flight/track";
import type { Target } from "@crownline/core/records/target";
import { StyleSheet, Text, View } from "react-native";
import { type PilotInView, STALE_COLOUR } from "../../services/scene/groupFlights";
import { TARGET_COLOUR } from "../../services/scene/scene";
import { FONT } from "../../theme/tokens";
import type { MapMarker } from "../../types/map";
import { Mark } from "../ui/Mark";

// The map is pale in dark mode too.
const { card: WHITE, ink: INK, muted: MUTED, primary: BLUE } = LIGHT_PALETTE;
const CENTRE = { x: 0.5, y: 0.5 };
const BALLOON = { width: 33, height: 44 };
const DOT = { width: 18, height: 18 };
const RING = { width: 30, height: 30 };
const MINUTE_MARK = { width: 40, height: 25, dot: 11 };
const TAG = { height: 22, gap: 3, maxNameWidth: 120, characterWidth: 8 };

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
  face: <View style={[styles.dot, { backgroundColor: BLUE }]} />,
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

export const pilotMarker = (pilot: PilotInView, unit: Unit, bandHeightM: number): MapMarker => {
  const { pilotId, name, position, status, stale } = pilot;
  const reading = status === "landed" ? "landed" : formatQuantity(position.altM, unit);
  const colour = stale ? STALE_COLOUR : colourOfBand(bandAt(position.altM, bandHeightM));
  const label = `${name}, ${reading}${stale ? ", no recent position" : ""}`;
  const nameWidth = Math.min(TAG.maxNameWidth, name.length * TAG.characterWidth);
  const size = {
    width: nameWidth + (reading.length + 2) * TAG.characterWidth,
    height: TAG.height + TAG.gap + DOT.height,
  };
  const text = [styles.tagText, { color: stale ? MUTED : INK }];
  return {
    id: pilotId,
    position,
    label,
    face: (
      <View style={[styles.pilot, size]}>
        <View style={styles.tag}>
          <Text allowFontScaling={false} numberOfLines={1} style={[text, styles.name]}>
            {name}
          </Text>
          <Text allowFontScaling={false} style={text}>
            {reading}
          </Text>
        </View>
        <View style={[styles.dot, { backgroundColor: colour }]} />
      </View>
    ),
    faceKey: `${label} ${colour}`,
    size,
    anchor: { x: 0.5, y: 1 - DOT.height / 2 / size.height },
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
  pilot: { alignItems: "center", gap: TAG.gap },
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: "100%",
    height: TAG.height,
    paddingHorizontal: 8,
    borderRadius: TAG.height / 2,
    borderWidth: 1,
    borderColor: LIGHT_PALETTE.rule,
    backgroundColor: WHITE,
  },
  tagText: { flexShrink: 0, fontFamily: FONT.semiBold, fontSize: 13 },
  name: { flexShrink: 1 },
});
