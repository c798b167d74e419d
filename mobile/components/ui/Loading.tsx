import { ActivityIndicator, StyleSheet } from "react-native";
import { type Tone, usePalette } from "../../theme/palette";

type Props = { tone?: Tone };

export const Loading = ({ tone = "onSky" }: Props) => {
  const palette = usePalette();
  return (
    <ActivityIndicator
      size="large"
      color={palette[tone]}
      aria-label="Loading"
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { padding: 40 },
});
