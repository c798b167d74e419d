import { StyleSheet } from "react-native";
import { RADIUS, TARGET } from "../../theme/tokens";
import { Card } from "../ui/Card";
import { Words } from "../ui/Words";

type Props = { title: string };

/** Shown on the ground, when there is time to read it. */
export const MapHint = ({ title }: Props) => (
  <Card style={styles.card}>
    <Words kind="strong" role="heading">
      {title}
    </Words>
    <Words kind="small" tone="muted">
      Press and hold the map to set a target
    </Words>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    justifyContent: "center",
    gap: 0,
    minHeight: TARGET.flight,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
});
