import { StyleSheet } from "react-native";
import { Words } from "../ui/Words";

type Props = { children: string };

export const ListHeading = ({ children }: Props) => (
  <Words kind="heading" tone="onSky" role="heading" style={styles.heading}>
    {children}
  </Words>
);

const styles = StyleSheet.create({
  heading: { paddingTop: 6, paddingBottom: 8 },
});
