import { StyleSheet, View, type ViewProps } from "react-native";
import { usePalette } from "../../theme/palette";
import { GAP, GUTTER, RADIUS, SHADOW } from "../../theme/tokens";

/** `flush` lets a map or rows reach the card's edges. */
type Props = ViewProps & { flush?: boolean };

export const Card = ({ flush, style, ...view }: Props) => {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.card,
        flush ? styles.flush : styles.padded,
        { backgroundColor: palette.card },
        style,
      ]}
      {...view}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, ...SHADOW },
  padded: { padding: GUTTER, gap: GAP },
  flush: { overflow: "hidden" },
});
