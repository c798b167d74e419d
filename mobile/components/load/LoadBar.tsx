import { formatValue } from "@crownline/core/display/figures";
import { BAND_COLOURS } from "@crownline/core/flight/bands";
import type { LoadFigures } from "@crownline/core/records/load";
import { StyleSheet, View } from "react-native";
import { useUnits } from "../../hooks/settings/useUnits";
import { usePalette } from "../../theme/palette";
import { Words } from "../ui/Words";

const BAR_HEIGHT = 12;

type Props = { load: LoadFigures | null };

/** What uses the lift, with a mark at the limit. */
export const LoadBar = ({ load }: Props) => {
  const palette = usePalette();
  const { mass } = useUnits();
  const parts = [
    { name: "Balloon", kg: load?.emptyWeightKg, colour: palette.outline },
    { name: "Fuel", kg: load?.fuelKg, colour: BAND_COLOURS[4] },
    { name: "People", kg: load?.occupantsKg, colour: palette.primary },
  ];
  const fullKg = load ? Math.max(load.limitKg, load.takeoffMassKg) : 1;
  const share = (kg = 0) => `${(100 * kg) / fullKg}%` as const;

  return (
    <View style={styles.whole}>
      <View>
        <View style={[styles.bar, { backgroundColor: palette.rule }]}>
          {parts.map(({ name, kg, colour }) => (
            <View key={name} style={{ width: share(kg), backgroundColor: colour }} />
          ))}
          {load && (
            <View
              style={[
                styles.excess,
                { left: share(load.limitKg), backgroundColor: palette.danger },
              ]}
            />
          )}
        </View>
        {load && (
          <View
            style={[styles.limit, { left: share(load.limitKg), backgroundColor: palette.ink }]}
          />
        )}
      </View>
      <View style={styles.legend}>
        {parts.map(({ name, kg, colour }) => (
          <View key={name} style={styles.key}>
            <View style={[styles.swatch, { backgroundColor: colour }]} />
            <Words kind="fine" tone="muted" maxFontSizeMultiplier={1.25} style={styles.name}>
              {load ? `${name} ${formatValue(kg, mass)} ${mass.symbol}` : name}
            </Words>
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  whole: { gap: 5 },
  bar: { flexDirection: "row", height: BAR_HEIGHT, borderRadius: 4, overflow: "hidden" },
  excess: { position: "absolute", top: 0, bottom: 0, right: 0 },
  limit: { position: "absolute", top: -3, bottom: -3, width: 3, marginLeft: -2, borderRadius: 2 },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
  key: { flexDirection: "row", alignItems: "center", gap: 4 },
  swatch: { width: 9, height: 9, borderRadius: 2 },
  name: { fontSize: 12 },
});
