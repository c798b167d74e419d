import { formatQuantity, formatValue } from "@crownline/core/display/figures";
import { BAND_COLOURS, BAND_HEIGHT_M } from "@crownline/core/flight/bands";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { useChangeSettings } from "../../hooks/settings/useChangeSettings";
import { useSettings } from "../../hooks/settings/useSettings";
import { useUnits } from "../../hooks/settings/useUnits";
import { Card } from "../ui/Card";
import { Segments } from "../ui/Segments";
import { Stepper } from "../ui/Stepper";
import { SwitchRow } from "../ui/SwitchRow";
import { Words } from "../ui/Words";

const UNIT_SYSTEMS = [
  { value: "metric", label: "Metric", detail: "m · km · kg · °C" },
  { value: "imperial", label: "Imperial", detail: "ft · mi · lb · °F" },
] as const;

export const DisplaySettings = () => {
  const settings = useSettings();
  const { altitude } = useUnits();
  const change = useChangeSettings().mutate;
  return (
    <Card>
      <Segments
        label="Units"
        options={UNIT_SYSTEMS}
        value={settings.units}
        onChange={(units) => change({ units })}
      />
      <SwitchRow
        title="Speeds in knots"
        value={settings.speedInKnots}
        onChange={(speedInKnots) => change({ speedInKnots })}
      />
      <Divider />
      <Stepper
        label="Colour band height"
        min={BAND_HEIGHT_M.min}
        max={BAND_HEIGHT_M.max}
        step={BAND_HEIGHT_M.min}
        value={settings.bandHeightM}
        format={(heightM) => formatQuantity(heightM, altitude)}
        onChange={(bandHeightM) => change({ bandHeightM })}
      />
      <View aria-hidden style={styles.bands}>
        {BAND_COLOURS.map((colour, band) => (
          <View key={colour} style={styles.band}>
            <View style={[styles.swatch, { backgroundColor: colour }]} />
            <Words kind="fine" tone="muted" maxFontSizeMultiplier={1}>
              {formatValue(band * settings.bandHeightM, altitude)}
            </Words>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  bands: { flexDirection: "row", gap: 2 },
  band: { flex: 1, gap: 2 },
  swatch: { height: 10, borderRadius: 3 },
});
