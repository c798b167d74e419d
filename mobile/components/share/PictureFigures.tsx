import { formatDuration, formatValue } from "@crownline/core/display/figures";
import { StyleSheet, View } from "react-native";
import { flownMs, type SharedFlight } from "../../services/transfer/sharedFlight";
import { PictureWords } from "./PictureWords";

type Props = { shared: SharedFlight; scale: number };

/** A figure that is not known is left out. */
export const PictureFigures = ({ shared: { flight, units }, scale }: Props) => {
  const figure = (label: string, value: string, symbol: string) => (
    <View style={styles.figure}>
      <PictureWords size={24 * scale} font="figure" tone="primary">
        {value}
        <PictureWords size={12 * scale} font="semiBold">{` ${symbol}`}</PictureWords>
      </PictureWords>
      <PictureWords size={9.5 * scale} font="bold" style={{ letterSpacing: 0.5 * scale }}>
        {label}
      </PictureWords>
    </View>
  );
  const { distanceM, maxAltM } = flight;
  const { distance, altitude } = units;
  return (
    <View style={[styles.row, { height: 50 * scale }]}>
      {figure("DURATION", formatDuration(flownMs(flight)), "h")}
      {distanceM > 0 && figure("DISTANCE", formatValue(distanceM, distance), distance.symbol)}
      {maxAltM !== null && figure("HIGHEST", formatValue(maxAltM, altitude), altitude.symbol)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  figure: { flex: 1, alignItems: "center" },
});
