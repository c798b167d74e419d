import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { type Tone, usePalette } from "../../theme/palette";
import { GAP, RADIUS, SHADOW, TARGET } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { Words } from "./Words";

const LOOKS = {
  /** On a card or sheet. */
  primary: { ground: "primary", text: "onPrimary" },
  tint: { ground: "tint", text: "primary" },
  plain: { ground: null, text: "primary" },
  danger: { ground: "record", text: "onRecord" },
  dangerTint: { ground: "dangerTint", text: "danger" },
  /** On the sky or the map. */
  raised: { ground: "card", text: "primary" },
  outline: { ground: null, text: "onSky" },
} satisfies Record<string, { ground: Tone | null; text: Tone }>;

type Props = {
  label: string;
  onPress: () => unknown;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const ActionButton = ({
  label,
  onPress,
  look = "primary",
  icon,
  compact,
  busy,
  disabled,
  style,
}: Props) => {
  const palette = usePalette();
  const { ground, text } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: compact ? TARGET.ground : TARGET.flight },
        ground && { backgroundColor: palette[ground] },
        look === "raised" && SHADOW,
        look === "outline" && { borderWidth: 1.5, borderColor: palette.onSky },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={palette[text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={22} tone={text} />
      )}
      <Words kind={compact ? "strong" : "heading"} tone={text} centred style={styles.label}>
        {label}
      </Words>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: GAP,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
