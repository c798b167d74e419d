import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { Card } from "../ui/Card";
import { RoundIcon } from "../ui/RoundIcon";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";

const SHORTCUTS = [
  { label: "Map", icon: "map-outline", route: "/map" },
  { label: "Weather", icon: "weather-windy", route: "/weather" },
  { label: "Load", icon: "weight-kilogram", route: "/load" },
  { label: "Logbook", icon: "book-open-variant", route: "/logbook" },
  { label: "Balloons", icon: "airballoon-outline", route: "/balloons" },
  { label: "Overlays", icon: "layers-outline", route: "/overlays" },
] as const;

export const Shortcuts = () => (
  <Card style={styles.grid}>
    {SHORTCUTS.map(({ label, icon, route }) => (
      <Touchable
        key={route}
        aria-label={label}
        onPress={() => router.navigate(route)}
        style={styles.shortcut}
      >
        <RoundIcon name={icon} size={52} />
        <Words kind="strong" maxFontSizeMultiplier={1.4}>
          {label}
        </Words>
      </Touchable>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 0, paddingVertical: 8 },
  shortcut: { width: "33.33%", alignItems: "center", gap: 6, paddingVertical: 8 },
});
