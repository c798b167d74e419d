import { StyleSheet } from "react-native";
import { usePalette } from "../../theme/palette";
import { RADIUS, SHADOW, TARGET } from "../../theme/tokens";
import { Icon, type IconName } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

type Props = { icon: IconName; label: string; onPress: () => unknown; highlighted?: boolean };

/** A control that floats on the map. */
export const MapButton = ({ icon, label, onPress, highlighted }: Props) => {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: highlighted ? palette.primary : palette.card }]}
    >
      <Icon name={icon} size={26} tone={highlighted ? "onPrimary" : "ink"} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    ...SHADOW,
    alignItems: "center",
    justifyContent: "center",
    width: TARGET.flight,
    height: TARGET.flight,
    borderRadius: RADIUS.control,
  },
});
