import { formatAge, formatDirection, formatQuantity } from "@crownline/core/display/figures";
import { formatRange } from "@crownline/core/display/formatRange";
import type { Steering } from "@crownline/core/flight/steering";
import { MINUTE_MS } from "@crownline/core/time";
import { StyleSheet, View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { useUnits } from "../../hooks/settings/useUnits";
import { RADIUS, TARGET } from "../../theme/tokens";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";
import { BandSwatch } from "./BandSwatch";

/** Nearer than the winds can be measured. */
const OVERHEAD_M = 10;
const OLD_READING_MS = 15 * MINUTE_MS;

type Props = { name: string; steering: Steering | null; hasWinds: boolean; onClear: () => void };

export const TargetCard = ({ name, steering, hasWinds, onClear }: Props) => {
  const units = useUnits();
  const pass = steering?.closest;
  const now = useNow();
  const readingAgeMs = now - (pass?.wind.measuredAt ?? now);
  const advice = pass
    ? [
        formatQuantity(pass.wind.fromAltM, units.altitude),
        pass.missM < OVERHEAD_M
          ? "passes overhead"
          : `passes ${formatRange(pass.missM, units)} ${pass.side}`,
        `in\u00A0${formatAge(pass.inMs).replace(" ", "\u00A0")}`,
      ].join(" ")
    : hasWinds
      ? "No measured band goes that way"
      : "No winds measured yet";
  return (
    <Card flush role="region" aria-label="Steering" style={styles.card}>
      <View style={styles.text}>
        <View style={styles.line}>
          <Words kind="strong" numberOfLines={1} maxFontSizeMultiplier={1.25} style={styles.fill}>
            {name}
          </Words>
          {steering && (
            <Words kind="figure" style={styles.course}>
              {formatDirection(steering.bearingDeg)} · {formatRange(steering.distanceM, units)}
            </Words>
          )}
        </View>
        <View style={styles.line}>
          {pass && <BandSwatch band={pass.wind.band} />}
          <Words
            kind="small"
            tone={pass ? "ink" : "muted"}
            maxFontSizeMultiplier={1.25}
            style={styles.fill}
          >
            {advice}
            {readingAgeMs > OLD_READING_MS && ` · measured ${formatAge(readingAgeMs)} ago`}
          </Words>
        </View>
      </View>
      <Touchable aria-label="Clear target" onPress={onClear} style={styles.clear}>
        <Icon name="close" tone="muted" />
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", borderRadius: RADIUS.control },
  text: {
    flex: 1,
    justifyContent: "center",
    gap: 2,
    paddingLeft: 12,
    paddingVertical: 6,
    marginRight: -12,
  },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  fill: { flex: 1 },
  course: { fontSize: 18 },
  clear: {
    width: TARGET.flight,
    minHeight: TARGET.flight,
    alignItems: "center",
    justifyContent: "center",
    paddingLeft: 10,
  },
});
