import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { GUTTER, RADIUS } from "../../theme/tokens";
import { Icon, type IconName } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";
import { FieldNote } from "./FieldNote";

type Props = {
  label: string;
  value: string;
  icon: IconName;
  error?: string | undefined;
  onPress: () => void;
};

/** Looks like a text field, and opens a picker. */
export const PickerButton = ({ label, value, icon, error, onPress }: Props) => {
  const palette = usePalette();
  return (
    <View>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        style={[styles.box, { borderColor: error ? palette.danger : palette.outline }]}
      >
        <Words
          kind="fine"
          tone={error ? "danger" : "muted"}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.label, { backgroundColor: palette.card }]}
        >
          {label}
        </Words>
        <Words numberOfLines={1} style={styles.value}>
          {value}
        </Words>
        <Icon name={icon} size={22} tone="muted" />
      </Touchable>
      <FieldNote error={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 50,
    marginTop: 6,
    paddingLeft: GUTTER - 1,
    paddingRight: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  label: { position: "absolute", top: -8, left: 10, paddingHorizontal: 5, fontSize: 12 },
  value: { flex: 1 },
});
