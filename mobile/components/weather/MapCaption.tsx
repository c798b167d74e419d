import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { GAP, RADIUS, SHADOW } from "../../theme/tokens";
import { formatDay, formatTime } from "../../utils/dates";
import { Words } from "../ui/Words";

type Props = { t: number; thisHour: boolean; arrows: string | null };

export const MapCaption = ({ t, thisHour, arrows }: Props) => {
  const palette = usePalette();
  return (
    <View style={[styles.caption, { backgroundColor: palette.card }]}>
      <View style={styles.time}>
        <Words kind="strong">{thisHour ? "This hour" : formatDay(t)}</Words>
        <Words kind="figure" tone="primary">
          {formatTime(t)}
        </Words>
      </View>
      {arrows !== null && (
        <Words kind="fine" tone="muted" centred>
          {arrows}
        </Words>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  caption: {
    ...SHADOW,
    alignSelf: "center",
    alignItems: "center",
    paddingHorizontal: GAP,
    paddingVertical: 5,
    borderRadius: RADIUS.control,
  },
  time: { flexDirection: "row", alignItems: "baseline", gap: 8 },
});
