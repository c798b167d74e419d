import { formatAge } from "@crownline/core/display/figures";
import type { Forecast } from "@crownline/core/protocol/forecast";
import { MINUTE_MS } from "@crownline/core/time";
import { StyleSheet, View } from "react-native";
import { Words } from "../ui/Words";

export const describeAge = ({ fetchedAt }: Pick<Forecast, "fetchedAt">, now: number): string => {
  const ageMs = now - Date.parse(fetchedAt);
  return ageMs < MINUTE_MS ? "just now" : `${formatAge(ageMs)} ago`;
};

type Props = { forecast: Forecast | null; now: number };

export const Provenance = ({ forecast, now }: Props) => (
  <View style={styles.row}>
    <Words kind="fine" tone="muted">
      {forecast && `Fetched ${describeAge(forecast, now)}`}
    </Words>
    <Words kind="fine" tone="muted">
      Weather data by Open-Meteo.com
    </Words>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
