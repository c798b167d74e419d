import { StyleSheet, View } from "react-native";
import { GAP } from "../../theme/tokens";
import type { IconName } from "../ui/Icon";
import { RoundIcon } from "../ui/RoundIcon";
import { Words } from "../ui/Words";

type Props = { icon: IconName; title: string; text: string };

export const Topic = ({ icon, title, text }: Props) => (
  <View style={styles.row}>
    <RoundIcon name={icon} />
    <View style={styles.text}>
      <Words kind="strong">{title}</Words>
      <Words kind="small" tone="muted">
        {text}
      </Words>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP },
  text: { flex: 1, gap: 2 },
});
