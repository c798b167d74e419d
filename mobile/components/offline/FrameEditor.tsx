import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import { type AreaFrame, type Corner, frameBetween } from "@crownline/core/map/areaFrame";
import type { Pixel, Size } from "@crownline/core/map/mercator";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { CornerHandle } from "./CornerHandle";

const CORNERS: Corner[] = [
  { across: "left", down: "top" },
  { across: "right", down: "top" },
  { across: "left", down: "bottom" },
  { across: "right", down: "bottom" },
];

type Props = {
  frame: AreaFrame;
  size: Size;
  /** The next drag draws a new rectangle, and does not move the map. */
  isDrawing: boolean;
  onChange: (frame: AreaFrame) => void;
  onDrawn: () => void;
};

/** A rectangle that lies over a map, which moves beneath it. */
export const FrameEditor = ({ frame, size, isDrawing, onChange, onDrawn }: Props) => {
  const [start, setStart] = useState<Pixel | null>(null);
  const fractionAt = ({ x, y }: Pixel) => ({ x: x / size.width, y: y / size.height });
  const draw = Gesture.Pan()
    .runOnJS(true)
    .onBegin((touch) => setStart(fractionAt(touch)))
    .onUpdate((touch) => start && onChange(frameBetween(start, fractionAt(touch))))
    .onEnd(onDrawn)
    .onFinalize(() => setStart(null));

  const left = Math.round(frame.left * size.width);
  const top = Math.round(frame.top * size.height);
  const right = Math.round((1 - frame.right) * size.width);
  const bottom = Math.round((1 - frame.bottom) * size.height);

  return (
    <>
      {(!isDrawing || start) && <View style={[styles.frame, { left, top, right, bottom }]} />}
      {isDrawing ? (
        <GestureDetector gesture={draw}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      ) : (
        CORNERS.map((corner, index) => (
          <CornerHandle key={index} corner={corner} frame={frame} size={size} onChange={onChange} />
        ))
      )}
    </>
  );
};

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    borderWidth: 3,
    borderColor: LIGHT_PALETTE.primary,
    backgroundColor: `${LIGHT_PALETTE.skyTop}1F`,
    boxShadow: `0 0 0 1.5px ${LIGHT_PALETTE.card}`,
    pointerEvents: "none",
  },
});
