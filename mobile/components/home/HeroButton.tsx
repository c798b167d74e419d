import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../theme/tokens";
import { Card } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { RoundIcon } from "../ui/RoundIcon";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";

type Props = {
  icon: IconName;
  title: string;
  detail: string;
  disabled?: boolean;
  onPress: () => void;
};

export const HeroButton = ({ icon, title, detail, disabled, onPress }: Props) => (
  <Touchable aria-label={title} accessibilityHint={detail} disabled={disabled} onPress={onPress}>
    <Card style={styles.card}>
      <RoundIcon name={icon} size={64} tone="onRecord" ground="record" />
      <View style={styles.text}>
        <Words kind="title" style={styles.title}>
          {title}
        </Words>
        <Words tone="muted">{detail}</Words>
      </View>
    </Card>
  </Touchable>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: GUTTER,
    paddingHorizontal: 20,
    paddingVertical: 24,
  },
  text: { flex: 1 },
  title: { fontSize: 25, lineHeight: 30 },
});
