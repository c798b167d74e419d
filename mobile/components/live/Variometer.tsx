import { formatQuantity, formatValue, NO_FIGURE } from "@crownline/core/display/figures";
import { StyleSheet, View } from "react-native";
import { useUnits } from "../../hooks/settings/useUnits";
import { Figure } from "../ui/Figure";
import { Icon } from "../ui/Icon";

const LEVEL_WITHIN_MS = 0.1;
/** "1,000 ft/min" would not fit a narrow phone. */
const LONGEST_AT_FULL_SIZE = 4;
const TRENDS = {
  up: { spoken: ", climbing", tone: "good", rotate: "0deg" },
  down: { spoken: ", sinking", tone: "danger", rotate: "180deg" },
} as const;

type Props = { vSpeedMs: number | null; size: number };

export const Variometer = ({ vSpeedMs, size }: Props) => {
  const { climb } = useUnits();
  if (vSpeedMs === null)
    return <Figure label="Vertical" value={NO_FIGURE} size={size} tone="muted" />;

  const rateMs = Math.abs(vSpeedMs) < LEVEL_WITHIN_MS ? 0 : Math.abs(vSpeedMs);
  const value = formatValue(rateMs, climb);
  const trend = rateMs === 0 ? null : TRENDS[vSpeedMs > 0 ? "up" : "down"];
  return (
    <View
      accessible
      role="group"
      aria-label={`Vertical ${formatQuantity(rateMs, climb)}${trend?.spoken ?? ""}`}
      style={styles.row}
    >
      <View style={[styles.arrow, trend && { transform: [{ rotate: trend.rotate }] }]}>
        {trend && <Icon name="triangle" size={22} tone={trend.tone} />}
      </View>
      <View aria-hidden style={styles.figure}>
        <Figure
          label="Vertical"
          value={value}
          unit={climb.symbol}
          size={value.length > LONGEST_AT_FULL_SIZE ? size * 0.75 : size}
          tone={trend?.tone ?? "ink"}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: "row",
    justifyContent: "center",
    alignItems: "center",
    gap: 6,
  },
  arrow: { width: 22, marginBottom: 10 },
  figure: { flexShrink: 1, alignSelf: "flex-end" },
});
