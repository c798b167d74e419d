import { StyleSheet, View } from "react-native";
import { IconAction } from "../ui/IconAction";
import { Words } from "../ui/Words";

type Props = { name: string; t: number; onNudge: (direction: number) => void };

/** Moves a marker finely, which a gloved finger cannot do by dragging. */
export const Nudges = ({ name, t, onNudge }: Props) => (
  <View style={styles.nudges}>
    <View style={styles.buttons}>
      <IconAction
        icon="chevron-left"
        ground="tint"
        label={`Move ${name} earlier`}
        onPress={() => onNudge(-1)}
      />
      <IconAction
        icon="chevron-right"
        ground="tint"
        label={`Move ${name} later`}
        onPress={() => onNudge(1)}
      />
    </View>
    <Words kind="small" tone="muted" centred maxFontSizeMultiplier={1.25}>
      {new Date(t).toLocaleTimeString()}
    </Words>
  </View>
);

const styles = StyleSheet.create({
  nudges: { gap: 4 },
  buttons: { flexDirection: "row", gap: 6 },
});
