import { colourOfBand } from "@crownline/core/flight/bands";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { usePalette } from "../../theme/palette";

type Props = { band: number; style?: StyleProp<ViewStyle> };

export const BandSwatch = ({ band, style }: Props) => {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.swatch,
        { backgroundColor: colourOfBand(band), borderColor: palette.outline },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  swatch: { width: 12, height: 18, borderRadius: 3, borderWidth: StyleSheet.hairlineWidth },
});
