import { StyleSheet, View } from "react-native";
import { type Tone, usePalette } from "../../theme/palette";
import { Icon, type IconName } from "./Icon";

type Props = { name: IconName; size?: number; tone?: Tone; ground?: Tone };

export const RoundIcon = ({ name, size = 44, tone = "primary", ground = "tint" }: Props) => {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: palette[ground] },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.52)} tone={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
});
