import type { SunEvent } from "@crownline/core/weather/hours";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { formatTime } from "../../utils/dates";
import { Icon } from "../ui/Icon";
import { Words } from "../ui/Words";

export const SUN_EVENTS = {
  sunrise: { name: "Sunrise", icon: "weather-sunset-up" },
  sunset: { name: "Sunset", icon: "weather-sunset-down" },
} as const;

export const SunRow = ({ kind, t }: SunEvent) => {
  const palette = usePalette();
  const { name, icon } = SUN_EVENTS[kind];
  return (
    <View style={[styles.row, { backgroundColor: palette.warningTint }]}>
      <Icon name={icon} size={18} tone="warning" />
      <Words kind="small" tone="warning">{`${name} ${formatTime(t)}`}</Words>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingVertical: 4,
    borderRadius: 8,
  },
});
