import { StyleSheet } from "react-native";
import { type Tone, usePalette } from "../../theme/palette";
import { RADIUS, TARGET } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  ground?: Tone;
  disabled?: boolean;
};

export const IconAction = ({ icon, label, onPress, tone = "primary", ground, disabled }: Props) => {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.action, ground && { backgroundColor: palette[ground] }]}
    >
      <Icon name={icon} size={26} tone={tone} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  action: {
    width: TARGET.ground,
    height: TARGET.ground,
    borderRadius: RADIUS.control,
    alignItems: "center",
    justifyContent: "center",
  },
});
