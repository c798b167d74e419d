import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A button with no look of its own, which shows that it was pressed. */
export const Touchable = ({ style, ...pressable }: Props) => (
  <Pressable
    role="button"
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      pressable.disabled && styles.disabled,
    ]}
    {...pressable}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
