import { DARK_PALETTE } from "@crownline/core/display/palette";
import { isNight } from "@crownline/core/flight/daylight";
import type { Position } from "@crownline/core/flight/track";
import { sunEventsBetween } from "@crownline/core/weather/hours";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSize } from "../../hooks/useSize";
import { usePalette } from "../../theme/palette";
import { formatTime } from "../../utils/dates";
import { Icon } from "../ui/Icon";
import { Words } from "../ui/Words";
import { SUN_EVENTS } from "./SunRow";

export const STRIP = { height: 10, borderRadius: 5 };
const LABEL_WIDTH = 58;
const DAYLIGHT = DARK_PALETTE.warning;

/** Centred on its event, but giving way to a neighbour across a short night or day. */
const labelLeft = (xs: number[], index: number): number => {
  const [before = -Infinity, x = 0, after = Infinity] = [xs[index - 1], xs[index], xs[index + 1]];
  return Math.min(Math.max(x - LABEL_WIDTH / 2, (before + x) / 2), (x + after) / 2 - LABEL_WIDTH);
};

type Props = Position & { from: number; to: number };

/** Day and night along the time slider, with each sunrise and sunset. */
export const DaylightStrip = memo(function DaylightStrip({ from, to, ...place }: Props) {
  const palette = usePalette();
  const events = sunEventsBetween(from, to, place);
  const spans = [...events, { t: to }].map(
    ({ t }, index) => (t - (events[index - 1]?.t ?? from)) / (to - from),
  );
  const [size, onLayout] = useSize();
  const xs = events.map(({ t }) => ((t - from) / (to - from)) * (size?.width ?? 0));
  const startsDark = events[0] ? events[0].kind === "sunrise" : isNight(from, place);
  const isDark = (span: number) => (span % 2 === 0) === startsDark;

  return (
    <View onLayout={onLayout} style={styles.whole}>
      <View style={styles.strip}>
        {spans.map((share, index) => (
          <View
            key={index}
            style={{ flex: share, backgroundColor: isDark(index) ? palette.outline : DAYLIGHT }}
          />
        ))}
      </View>
      <View style={styles.labels}>
        {size &&
          events.map(({ kind, t }, index) => (
            <View
              key={t}
              role="img"
              aria-label={`${SUN_EVENTS[kind].name} ${formatTime(t)}`}
              accessible
              style={[styles.label, { left: labelLeft(xs, index) }]}
            >
              <Icon name={SUN_EVENTS[kind].icon} size={14} tone="warning" />
              <Words kind="fine" numberOfLines={1} maxFontSizeMultiplier={1}>
                {formatTime(t)}
              </Words>
            </View>
          ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  whole: { gap: 8 },
  strip: { ...STRIP, flexDirection: "row", overflow: "hidden" },
  labels: { height: 16 },
  label: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    width: LABEL_WIDTH,
  },
});
