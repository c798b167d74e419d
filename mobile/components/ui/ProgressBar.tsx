import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";

type Props = { label: string; fraction: number };

export const ProgressBar = ({ label, fraction }: Props) => {
  const palette = usePalette();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.rule }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.primary }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: 5 },
});
