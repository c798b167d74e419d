import { StyleSheet, View } from "react-native";
import { GAP } from "../../theme/tokens";
import { ActionButton } from "../ui/ActionButton";
import { ProgressBar } from "../ui/ProgressBar";
import { Sheet } from "../ui/Sheet";
import { Words } from "../ui/Words";

type Props = {
  task: { isPending: boolean; done: number; cancel: () => void };
  title: string;
  hint: string;
};

/** Shows while the task runs. A tap beside it, to keep the screen awake, cancels nothing. */
export const ProgressSheet = ({ task: { isPending, done, cancel }, title, hint }: Props) =>
  isPending && (
    <Sheet
      title={title}
      footer={<ActionButton label="Cancel" look="tint" disabled={done === 1} onPress={cancel} />}
    >
      <View style={styles.status}>
        <Words tone="muted" style={styles.hint}>
          {hint}
        </Words>
        <Words kind="figure" tone="primary">
          {Math.floor(done * 100)}%
        </Words>
      </View>
      <ProgressBar label={title} fraction={done} />
    </Sheet>
  );

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: GAP },
  hint: { flex: 1 },
});
