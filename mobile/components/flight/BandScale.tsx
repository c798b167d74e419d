import { formatQuantity, formatValue } from "@crownline/core/display/figures";
import type { TrackSample } from "@crownline/core/flight/track";
import { pictureLegend } from "@crownline/core/picture/pictureLegend";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../hooks/settings/useSettings";
import { useUnits } from "../../hooks/settings/useUnits";
import { usePalette } from "../../theme/palette";
import { Words } from "../ui/Words";

type Props = { track: readonly TrackSample[] };

/** The altitudes that a track's colours stand for. */
export const BandScale = ({ track }: Props) => {
  const { altitude } = useUnits();
  const { outline } = usePalette();
  const lowestM = track.reduce((lowest, { altM }) => Math.min(lowest, altM), Infinity);
  const highestM = track.reduce((highest, { altM }) => Math.max(highest, altM), -Infinity);
  const { colours, fromM, toM, repeats } = pictureLegend(
    { lowestM, highestM },
    useSettings().bandHeightM,
  );
  const from = formatValue(fromM, altitude);
  const to = `${formatQuantity(toM, altitude)}${repeats ? ", repeating" : ""}`;
  return (
    <View accessible role="img" aria-label={`Colours from ${from} to ${to}`} style={styles.scale}>
      <Words kind="small" tone="muted">
        {from}
      </Words>
      <View style={[styles.stripes, { borderColor: outline }]}>
        {colours.map((backgroundColor, index) => (
          <View key={index} style={[styles.stripe, { backgroundColor }]} />
        ))}
      </View>
      <Words kind="small" tone="muted">
        {to}
      </Words>
    </View>
  );
};

const styles = StyleSheet.create({
  scale: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    marginTop: -4,
  },
  stripes: { flexDirection: "row", flexShrink: 1, borderWidth: StyleSheet.hairlineWidth },
  stripe: { width: 22, height: 7, flexShrink: 1 },
});
