import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import { type AreaFrame, type Corner, moveCorner } from "@crownline/core/map/areaFrame";
import type { Pixel, Size } from "@crownline/core/map/mercator";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { SHADOW, TARGET } from "../../theme/tokens";

const STEP = 0.05;
const SIDES = { left: "west", right: "east", top: "North", bottom: "South" };
const OUTWARDS = { left: -1, right: 1, top: -1, bottom: 1 };

type Props = { corner: Corner; frame: AreaFrame; size: Size; onChange: (frame: AreaFrame) => void };

export const CornerHandle = ({ corner, frame, size, onChange }: Props) => {
  const { across, down } = corner;
  // Where on the screen a finger would put this corner at the map's top left.
  const [origin, setOrigin] = useState<Pixel | null>(null);
  const [x, y] = [frame[across] * size.width, frame[down] * size.height];

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => setOrigin({ x: absoluteX - x, y: absoluteY - y }))
    .onUpdate(({ absoluteX, absoluteY }) => {
      if (!origin) return;
      onChange(
        moveCorner(frame, corner, {
          x: (absoluteX - origin.x) / size.width,
          y: (absoluteY - origin.y) / size.height,
        }),
      );
    })
    .onFinalize(() => setOrigin(null));

  const step = (by: number) =>
    onChange(
      moveCorner(frame, corner, {
        x: frame[across] + by * OUTWARDS[across],
        y: frame[down] + by * OUTWARDS[down],
      }),
    );

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={`${SIDES[down]}-${SIDES[across]} corner`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * (frame.right - frame.left))}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName === "increment" ? STEP : -STEP)
        }
        style={[styles.handle, { left: x, top: y }]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    width: TARGET.ground,
    height: TARGET.ground,
    margin: -TARGET.ground / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    ...SHADOW,
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 4,
    borderColor: LIGHT_PALETTE.card,
    backgroundColor: LIGHT_PALETTE.primary,
  },
});
