import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { Icon } from "./Icon";
import { ListRow, type RowText } from "./ListRow";

type Props = RowText & { value: boolean; onChange: (value: boolean) => void; disabled?: boolean };

/** The whole row is the switch, since the platform's own is too small for a glove. */
export const SwitchRow = ({ value, onChange, ...row }: Props) => {
  const palette = usePalette();
  const toggle = (
    <View style={[styles.track, { backgroundColor: value ? palette.primary : palette.outline }]}>
      <View style={[styles.thumb, value && styles.thumbOn, { backgroundColor: palette.card }]}>
        {value && <Icon name="check" size={16} />}
      </View>
    </View>
  );
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={toggle}
    />
  );
};

const styles = StyleSheet.create({
  track: { width: 52, height: 32, borderRadius: 16, padding: 4 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: "center",
    justifyContent: "center",
  },
  thumbOn: { alignSelf: "flex-end" },
});
