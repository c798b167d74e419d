import {
  formatDirection,
  formatQuantity,
  formatValue,
  NO_FIGURE,
} from "@crownline/core/display/figures";
import { CALM_MS } from "@crownline/core/flight/projection";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useUnits } from "../../hooks/settings/useUnits";
import { usePalette } from "../../theme/palette";
import { Icon } from "../ui/Icon";
import { Words } from "../ui/Words";
import { BandSwatch } from "./BandSwatch";

export const WIND_ROW_HEIGHT = 26;
/** The table's columns have room for text up to this much larger. */
export const WIND_TEXT_SCALE = { maxFontSizeMultiplier: 1.1, numberOfLines: 1 } as const;

// Plain values, so that a fix redraws only the row that it changed.
type Props = {
  band: number;
  fromAltM: number;
  isCurrent: boolean;
  towardsDeg?: number | undefined;
  speedMs?: number | undefined;
  age?: string | undefined;
  measuredBy?: string | undefined;
  /** Room for the widest altitude in the table. */
  altitudeWidth: number;
};

const Row = ({
  band,
  fromAltM,
  isCurrent,
  towardsDeg = 0,
  speedMs,
  age,
  measuredBy,
  altitudeWidth,
}: Props) => {
  const { altitude, speed } = useUnits();
  const palette = usePalette();
  const blows = speedMs !== undefined && speedMs >= CALM_MS;
  const direction = blows ? formatDirection(towardsDeg) : age ? "calm" : NO_FIGURE;
  const spoken = [
    formatQuantity(fromAltM, altitude),
    blows
      ? `to ${direction} at ${formatQuantity(speedMs, speed)}`
      : age
        ? direction
        : "not measured",
    age,
    measuredBy && `from ${measuredBy}`,
    isCurrent && "your band",
  ];
  const figure = {
    kind: "figure",
    tone: measuredBy ? "primary" : "ink",
    ...WIND_TEXT_SCALE,
  } as const;
  return (
    <View
      accessible
      role="group"
      aria-label={spoken.filter(Boolean).join(", ")}
      style={[
        styles.row,
        isCurrent && { backgroundColor: palette.tint, borderColor: palette.primary },
      ]}
    >
      <BandSwatch band={band} />
      <Words {...figure} tone="ink" style={[styles.figure, { width: altitudeWidth }]}>
        {formatValue(fromAltM, altitude)}
      </Words>
      <View style={[styles.arrow, { transform: [{ rotate: `${Math.round(towardsDeg)}deg` }] }]}>
        {blows && <Icon name="navigation" size={15} tone={figure.tone} />}
      </View>
      <Words {...figure} style={[styles.figure, styles.direction]}>
        {direction}
      </Words>
      <Words {...figure} style={[styles.figure, styles.speed]}>
        {blows && formatValue(speedMs, speed)}
      </Words>
      <View style={styles.age}>
        {measuredBy ? <Icon name="account" size={14} /> : null}
        <Words kind="fine" tone="muted" {...WIND_TEXT_SCALE} style={styles.ageText}>
          {age}
        </Words>
      </View>
    </View>
  );
};

export const WindRow = memo(Row);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    height: WIND_ROW_HEIGHT,
    paddingLeft: 6,
    paddingRight: 10,
    borderLeftWidth: 4,
    borderColor: "transparent",
  },
  figure: { fontSize: 17, textAlign: "right" },
  arrow: { width: 15, marginLeft: 8 },
  direction: { width: 39 },
  speed: { minWidth: 25, paddingLeft: 4 },
  age: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    flexGrow: 1,
    minWidth: 54,
  },
  ageText: { fontSize: 12 },
});
