import { formatDuration, formatNumber } from "@crownline/core/display/figures";
import type { Subtotal } from "@crownline/core/logbook/totals";
import { HOUR_MS } from "@crownline/core/time";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { formatMonth } from "../../utils/dates";
import { Card } from "../ui/Card";
import { Words } from "../ui/Words";

const BAR_HEIGHT = { least: 3, most: 104 };

type Props = { months: readonly Subtotal<number>[] };

export const MonthlyChart = ({ months }: Props) => {
  const { primary, rule } = usePalette();
  const mostMs = Math.max(HOUR_MS, ...months.map(({ durationMs }) => durationMs));
  const ends = months.filter((_, index) => index === 0 || index === months.length - 1);
  return (
    <Card style={styles.card}>
      <View style={styles.bars}>
        {months.map(({ key, durationMs }) => {
          const hours = durationMs / HOUR_MS;
          const height = Math.max(BAR_HEIGHT.least, (BAR_HEIGHT.most * durationMs) / mostMs);
          return (
            <View
              key={key}
              accessible
              role="img"
              aria-label={`${formatMonth(key)}: ${formatDuration(durationMs)} hours`}
              style={styles.month}
            >
              <Words kind="figure" centred style={styles.hours}>
                {hours > 0 && formatNumber(hours, hours < 9.95 ? 1 : 0)}
              </Words>
              <View style={[styles.bar, { height, backgroundColor: hours > 0 ? primary : rule }]} />
              <Words kind="label" tone="muted" centred>
                {new Date(key).toLocaleDateString(undefined, { month: "narrow" })}
              </Words>
            </View>
          );
        })}
      </View>
      <View aria-hidden style={styles.ends}>
        {ends.map(({ key }) => (
          <Words key={key} kind="small" tone="muted">
            {formatMonth(key)}
          </Words>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6 },
  bars: { flexDirection: "row", alignItems: "flex-end" },
  month: { flex: 1, gap: 4 },
  hours: { fontSize: 13 },
  bar: { marginHorizontal: 3, borderRadius: 5 },
  ends: { flexDirection: "row", justifyContent: "space-between" },
});
