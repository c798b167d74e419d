import { StyleSheet } from "react-native";
import { Words } from "./Words";

type Props = { children: string };

/** A heading on the sky, between cards. */
export const SectionTitle = ({ children }: Props) => (
  <Words kind="heading" tone="onSky" role="heading" style={styles.title}>
    {children}
  </Words>
);

const styles = StyleSheet.create({
  title: { marginTop: 4, marginBottom: -4 },
});
