import { sunTimes } from "@crownline/core/flight/daylight";
import { MINUTE_MS } from "@crownline/core/time";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useCurrentPosition } from "../../hooks/location/useCurrentPosition";
import { useNow } from "../../hooks/useNow";
import { GAP } from "../../theme/tokens";
import { formatTime } from "../../utils/dates";
import { IconAction } from "../ui/IconAction";
import { Mark } from "../ui/Mark";
import { Words } from "../ui/Words";

export const HomeHeader = () => {
  const position = useCurrentPosition().data;
  const now = useNow(MINUTE_MS);
  const sun = position && sunTimes(now, position);
  return (
    <View style={styles.header}>
      <Mark height={52} />
      <View style={styles.text}>
        <Words kind="brand" tone="onSky" role="heading" maxFontSizeMultiplier={1.3}>
          Crownline
        </Words>
        <Words kind="small" tone="onSky">
          {sun?.sunrise && sun.sunset
            ? `Sunrise ${formatTime(sun.sunrise)} · Sunset ${formatTime(sun.sunset)}`
            : "Balloon tracker and logbook"}
        </Words>
      </View>
      <IconAction
        icon="cog-outline"
        label="Settings"
        tone="onSky"
        onPress={() => router.navigate("/settings")}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: GAP, paddingTop: 8, marginRight: -8 },
  text: { flex: 1 },
});
