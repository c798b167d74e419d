import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COLUMN, TARGET } from "../../theme/tokens";
import { goBack } from "../../utils/navigation";
import { IconAction } from "./IconAction";
import { Words } from "./Words";

type Props = { title: string; actions?: ReactNode };

export const ScreenHeader = ({ title, actions }: Props) => (
  <View style={styles.header}>
    <IconAction icon="arrow-left" label="Back" tone="onSky" onPress={goBack} />
    <Words kind="title" tone="onSky" role="heading" numberOfLines={1} style={styles.title}>
      {title}
    </Words>
    {actions}
  </View>
);

const styles = StyleSheet.create({
  header: {
    ...COLUMN,
    flexDirection: "row",
    alignItems: "center",
    minHeight: TARGET.flight,
    paddingHorizontal: 4,
  },
  title: { flex: 1, marginHorizontal: 4 },
});
