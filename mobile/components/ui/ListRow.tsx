import type { ReactNode } from "react";
import { type PressableProps, StyleSheet, View } from "react-native";
import { GAP, TARGET } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { RoundIcon } from "./RoundIcon";
import { Touchable } from "./Touchable";
import { Words } from "./Words";

export type RowText = { title: string; detail?: string | undefined; icon?: IconName | undefined };

type Props = RowText &
  Pick<PressableProps, "role" | "aria-checked" | "disabled"> & {
    onPress: () => unknown;
    /** Replaces the chevron. The whole row is the control, so this must not be one. */
    end?: ReactNode;
  };

export const ListRow = ({ title, detail, icon, end, onPress, ...control }: Props) => (
  <Touchable
    aria-label={detail ? `${title}, ${detail}` : title}
    onPress={() => onPress()}
    style={styles.row}
    {...control}
  >
    {icon && <RoundIcon name={icon} />}
    <View style={styles.text}>
      <Words kind="strong" numberOfLines={2}>
        {title}
      </Words>
      {detail ? (
        <Words kind="small" tone="muted">
          {detail}
        </Words>
      ) : null}
    </View>
    {end === undefined ? <Icon name="chevron-right" tone="muted" /> : end}
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP, minHeight: TARGET.flight },
  text: { flex: 1 },
});
