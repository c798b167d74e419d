import { formatValue } from "@crownline/core/display/figures";
import { bandAt } from "@crownline/core/flight/bands";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../hooks/settings/useSettings";
import { useUnits } from "../../hooks/settings/useUnits";
import type { BandRow } from "../../services/scene/scene";
import { usePalette } from "../../theme/palette";
import { RADIUS, SHADOW, TARGET } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";
import { BandSwatch } from "./BandSwatch";
import { WIND_TEXT_SCALE } from "./WindRow";
import { WindTable } from "./WindTable";

const FOLDED_BANDS = 5;

type Props = {
  bands: readonly BandRow[];
  altM: number;
  maxHeight: number;
  folded: boolean;
  onFold: (folded: boolean) => void;
};

/** The wind table, which folds down to the colours of the nearest bands. */
export const Legend = ({ bands, altM, maxHeight, folded, onFold }: Props) => {
  const { altitude } = useUnits();
  const palette = usePalette();
  const currentBand = bandAt(altM, useSettings().bandHeightM);
  if (bands.length === 0) return null;
  if (!folded) {
    return (
      <WindTable
        bands={bands}
        currentBand={currentBand}
        maxHeight={maxHeight}
        onFold={() => onFold(true)}
      />
    );
  }

  const nearest = [...bands]
    .sort((a, b) => Math.abs(a.band - currentBand) - Math.abs(b.band - currentBand))
    .slice(0, FOLDED_BANDS)
    .sort((a, b) => a.band - b.band);
  return (
    <Touchable
      aria-label="Show the wind table"
      onPress={() => onFold(false)}
      style={[styles.legend, { backgroundColor: palette.card }]}
    >
      {nearest.map(({ band, fromAltM }) => (
        <View
          key={band}
          style={[styles.band, band === currentBand && { backgroundColor: palette.tint }]}
        >
          <BandSwatch band={band} style={styles.swatch} />
          <Words kind="figure" {...WIND_TEXT_SCALE} style={styles.altitude}>
            {formatValue(fromAltM, altitude)}
          </Words>
        </View>
      ))}
      <View style={styles.end}>
        <Icon name="chevron-up" size={18} tone="muted" />
        <Words kind="fine" tone="muted" {...WIND_TEXT_SCALE}>
          {altitude.symbol}
        </Words>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  legend: {
    ...SHADOW,
    flexDirection: "row",
    alignItems: "center",
    minHeight: TARGET.flight,
    paddingHorizontal: 6,
    borderRadius: RADIUS.control,
  },
  band: { alignItems: "center", gap: 3, minWidth: 38, padding: 4, paddingTop: 6, borderRadius: 7 },
  swatch: { width: "100%", height: 12 },
  altitude: { fontSize: 14 },
  end: { alignItems: "center", paddingLeft: 2 },
});
