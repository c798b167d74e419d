import { Children, type ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { GAP } from "../../theme/tokens";

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Sets figures, fields or buttons side by side, equally wide. */
export const Columns = ({ children, style }: Props) => (
  <View style={[styles.row, style]}>
    {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP },
  column: { flex: 1, minWidth: 0 },
});
