import { StyleSheet } from "react-native";
import { Words } from "../ui/Words";

type Props = { error?: string | undefined; hint?: string | undefined };

/** The line below a field: its error, or else its hint. */
export const FieldNote = ({ error, hint }: Props) =>
  error || hint ? (
    <Words
      kind="small"
      tone={error ? "danger" : "muted"}
      role={error ? "alert" : undefined}
      style={styles.note}
    >
      {error || hint}
    </Words>
  ) : null;

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4, paddingTop: 4 },
});
