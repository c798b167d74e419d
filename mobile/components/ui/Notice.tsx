import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { usePalette } from "../../theme/palette";
import { GAP, RADIUS } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Words } from "./Words";

const KINDS = {
  info: { ground: "tint", tone: "primary", icon: "information-outline" },
  good: { ground: "goodTint", tone: "good", icon: "check-circle-outline" },
  warning: { ground: "warningTint", tone: "warning", icon: "alert-outline" },
  danger: { ground: "dangerTint", tone: "danger", icon: "alert-circle-outline" },
} as const;

type Props = {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  title: string;
  detail?: string | undefined;
  /** Buttons, below the text. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export const Notice = ({ kind = "info", icon, title, detail, children, style }: Props) => {
  const palette = usePalette();
  const look = KINDS[kind];
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: palette[look.ground] }, style]}>
      <View style={styles.message}>
        <Icon name={icon ?? look.icon} size={22} tone={look.tone} />
        <View style={styles.text}>
          <Words kind="strong" tone={look.tone}>
            {title}
          </Words>
          {detail ? <Words kind="small">{detail}</Words> : null}
        </View>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.control, paddingHorizontal: GAP, paddingVertical: 10, gap: 8 },
  message: { flexDirection: "row", gap: 10 },
  text: { flex: 1, gap: 2 },
});
