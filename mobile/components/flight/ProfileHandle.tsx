import type { Profile } from "@crownline/core/flight/profile";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { usePalette } from "../../theme/palette";
import { TARGET } from "../../theme/tokens";
import { Icon } from "../ui/Icon";

// A finger that goes this far sideways drags. One that first goes up or down scrolls the page.
const DRAG_PIXELS = 4;
const SCROLL_PIXELS = 16;

type Props = {
  label: string;
  profile: Profile;
  t: number;
  /** Keeps to half of the height, so that two handles close together can both be reached. */
  half?: "upper" | "lower" | undefined;
  onDrag: (t: number) => void;
  onDrop?: (t: number) => void;
  /** A screen reader's swipe: 1 is later, -1 earlier. */
  onStep: (direction: number) => void;
};

/** A marker that is dragged along an altitude profile. */
export const ProfileHandle = ({
  label,
  profile: { xAt, timeAt },
  t,
  half,
  onDrag,
  onDrop,
  onStep,
}: Props) => {
  const { primary } = usePalette();
  const [start, end] = [timeAt(-Infinity), timeAt(Infinity)];
  const within = timeAt(xAt(t));
  const x = xAt(within);
  const [grabbedX, setGrabbedX] = useState<number | null>(null);
  const fromX = grabbedX ?? x;

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_PIXELS, DRAG_PIXELS])
    .failOffsetY([-SCROLL_PIXELS, SCROLL_PIXELS])
    .onBegin(() => setGrabbedX(x))
    .onUpdate(({ translationX }) => onDrag(timeAt(fromX + translationX)))
    .onEnd(({ translationX }) => onDrop?.(timeAt(fromX + translationX)))
    .onFinalize(() => setGrabbedX(null));

  return (
    <>
      <View style={[styles.line, { left: x - 1, backgroundColor: primary }]} />
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round((100 * (within - start)) / Math.max(1, end - start))}
          aria-valuetext={new Date(t).toLocaleTimeString()}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onStep(nativeEvent.actionName === "increment" ? 1 : -1)
          }
          style={[styles.target, half && styles[half], { left: x - TARGET.ground / 2 }]}
        >
          <View
            style={[styles.grip, { backgroundColor: primary }, grabbedX !== null && styles.held]}
          >
            <Icon name="drag-vertical-variant" size={18} tone="onPrimary" />
          </View>
        </View>
      </GestureDetector>
    </>
  );
};

const styles = StyleSheet.create({
  line: { position: "absolute", top: 0, bottom: 0, width: 2, pointerEvents: "none" },
  target: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: TARGET.ground,
    alignItems: "center",
    justifyContent: "center",
  },
  upper: { bottom: "50%" },
  lower: { top: "50%" },
  grip: { width: 22, height: 40, borderRadius: 11, alignItems: "center", justifyContent: "center" },
  held: { transform: [{ scale: 1.2 }] },
});
