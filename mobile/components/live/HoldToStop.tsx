import { SECOND_MS } from "@crownline/core/time";
import { useEffect, useEffectEvent, useState } from "react";
import { Animated, Easing, Pressable, StyleSheet } from "react-native";
import { usePalette } from "../../theme/palette";
import { RADIUS, SHADOW, TARGET } from "../../theme/tokens";
import { askToConfirm } from "../../utils/confirm";
import { Icon } from "../ui/Icon";
import { Words } from "../ui/Words";

const HOLD_MS = 2 * SECOND_MS;

type Props = { busy: boolean; onStop: () => void };

export const HoldToStop = ({ busy, onStop }: Props) => {
  const palette = usePalette();
  const [held, setHeld] = useState(false);
  const [progress] = useState(() => new Animated.Value(0));
  const stop = useEffectEvent(onStop);

  // Not `onLongPress`, which gives up when a glove slides by a few points.
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => stop(), HOLD_MS);
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();
    return () => {
      clearTimeout(timer);
      progress.setValue(0);
    };
  }, [held, progress]);

  // A screen reader cannot hold, so it asks instead.
  const askToStop = async () => {
    const question = {
      title: "Stop recording?",
      message: "The flight goes to Review.",
      confirmLabel: "Stop",
      destructive: true,
    };
    if (await askToConfirm(question)) onStop();
  };

  const width = progress.interpolate({ inputRange: [0, 1], outputRange: ["0%", "100%"] });
  return (
    <Pressable
      role="button"
      aria-label="Hold to stop"
      aria-busy={busy}
      accessibilityActions={[{ name: "activate", label: "Stop recording" }]}
      // TalkBack calls the first, and VoiceOver the second.
      onAccessibilityAction={askToStop}
      onAccessibilityTap={askToStop}
      pressRetentionOffset={TARGET.flight}
      onPressIn={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      // After a brief touch `onPressOut` waits for a timer, which freezes as the screen goes off.
      onTouchCancel={() => setHeld(false)}
      style={[styles.button, { backgroundColor: palette.record }]}
    >
      <Animated.View style={[styles.progress, { width, backgroundColor: palette.scrim }]} />
      <Icon name="stop" size={22} tone="onRecord" />
      <Words kind="heading" tone="onRecord" centred selectable={false} style={styles.label}>
        {busy ? "Stopping" : held ? "Keep holding" : "Hold to stop"}
      </Words>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    ...SHADOW,
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: TARGET.flight,
    paddingHorizontal: 6,
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
  progress: { position: "absolute", top: 0, bottom: 0, left: 0, opacity: 0.6 },
  label: { flexShrink: 1 },
});
