import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import type { Position } from "@crownline/core/flight/track";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../../theme/palette";
import type { MapMarker } from "../../types/map";

const SIZE = { width: 18, height: 18 };

/** The map is light in both schemes, so the dot is too. */
export const dotMarker = (label: string, position: Position, tone: Tone): MapMarker => ({
  id: label,
  label,
  position,
  face: <View style={[styles.dot, { backgroundColor: LIGHT_PALETTE[tone] }]} />,
  faceKey: tone,
  size: SIZE,
  anchor: { x: 0.5, y: 0.5 },
});

const styles = StyleSheet.create({
  dot: { ...SIZE, borderRadius: SIZE.width / 2, borderWidth: 2.5, borderColor: LIGHT_PALETTE.card },
});
