import type { Position } from "@crownline/core/flight/track";
import { HOUR_MS } from "@crownline/core/time";
import { HOURS_AHEAD } from "@crownline/core/weather/hours";
import Slider from "@react-native-community/slider";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { TARGET } from "../../theme/tokens";
import { formatDay, formatTime } from "../../utils/dates";
import { IconAction } from "../ui/IconAction";
import { DaylightStrip, STRIP } from "./DaylightStrip";

// The slider takes 0 for no value, and would stay where it was.
const FIRST_STEP = 1;
const LAST_STEP = FIRST_STEP + HOURS_AHEAD;

type Props = { from: number; t: number; place: Position | null; onChange: (t: number) => void };

// In a browser, a slider that is redrawn while it is being laid out misjudges where it lies.
const Thumb = memo(function Thumb({ from, t, onChange }: Omit<Props, "place">) {
  const palette = usePalette();
  const step = FIRST_STEP + (t - from) / HOUR_MS;
  return (
    <Slider
      aria-label="Forecast time"
      aria-valuemin={FIRST_STEP}
      aria-valuemax={LAST_STEP}
      aria-valuenow={step}
      aria-valuetext={`${formatDay(t)} ${formatTime(t)}`}
      minimumValue={FIRST_STEP}
      maximumValue={LAST_STEP}
      step={1}
      value={step}
      onValueChange={(next) => onChange(from + (Math.round(next) - FIRST_STEP) * HOUR_MS)}
      tapToSeek
      thumbSize={26}
      thumbTintColor={palette.primary}
      minimumTrackTintColor="transparent"
      maximumTrackTintColor="transparent"
      style={styles.slider}
    />
  );
});

export const TimeSlider = ({ from, t, place, onChange }: Props) => {
  const palette = usePalette();
  const to = from + HOURS_AHEAD * HOUR_MS;
  return (
    <View style={styles.row}>
      <IconAction
        icon="chevron-left"
        label="An hour earlier"
        disabled={t <= from}
        onPress={() => onChange(t - HOUR_MS)}
      />
      <View style={styles.track}>
        <View style={styles.daylight}>
          {place ? (
            <DaylightStrip from={from} to={to} lat={place.lat} lon={place.lon} />
          ) : (
            <View style={[STRIP, { backgroundColor: palette.rule }]} />
          )}
        </View>
        <Thumb from={from} t={t} onChange={onChange} />
      </View>
      <IconAction
        icon="chevron-right"
        label="An hour later"
        disabled={t >= to}
        onPress={() => onChange(t + HOUR_MS)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -12, paddingBottom: 6 },
  track: { flex: 1 },
  daylight: { position: "absolute", top: TARGET.ground / 2 - 5, left: 12, right: 12 },
  slider: { height: TARGET.ground, flexDirection: "row" },
});
