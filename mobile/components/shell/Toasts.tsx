import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { usePalette } from "../../theme/palette";
import { COLUMN, GUTTER, RADIUS, TARGET } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Words } from "../ui/Words";

type Props = { message: string | undefined; problem?: boolean };

const Message = ({ message, problem }: Props) => {
  const palette = usePalette();
  const tone = problem ? "onRecord" : "card";
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={Toast.hide}
      wrapperStyle={styles.wrapper}
      style={[styles.bar, problem && { backgroundColor: palette.record }]}
    >
      <View role="status" style={styles.content}>
        <Icon name={problem ? "alert-circle-outline" : "check-circle-outline"} tone={tone} />
        <Words tone={tone} style={styles.text}>
          {message}
        </Words>
      </View>
    </Snackbar>
  );
};

const KINDS: ToastConfig = {
  done: ({ text1, isVisible }) => isVisible && <Message message={text1} />,
  problem: ({ text1, isVisible }) => isVisible && <Message message={text1} problem />,
};

/** Below the header, and passing taps through, so that a toast never holds the pilot up. */
export const Toasts = () => {
  const { top } = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Toast config={KINDS} topOffset={top + TARGET.ground} swipeable={false} />
    </View>
  );
};

const styles = StyleSheet.create({
  wrapper: { ...COLUMN, position: "relative", paddingBottom: 0 },
  bar: { borderRadius: RADIUS.control, marginHorizontal: GUTTER, pointerEvents: "none" },
  content: { flexDirection: "row", alignItems: "center", gap: 10 },
  text: { flex: 1 },
});
