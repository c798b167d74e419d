import { formatCount, formatDuration, formatNumber } from "@crownline/core/display/figures";
import type { Subtotal } from "@crownline/core/logbook/totals";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { formatShortDate } from "../../utils/dates";
import { Card } from "../ui/Card";
import { SectionTitle } from "../ui/SectionTitle";
import { Words } from "../ui/Words";

type Props = {
  title: string;
  subject: string;
  rows: readonly (Subtotal<string | number> & { since?: number })[];
};

export const TotalsTable = ({ title, subject, rows }: Props) => {
  const { rule } = usePalette();
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card style={styles.card}>
        <View aria-hidden style={styles.row}>
          <Words kind="label" tone="muted" style={styles.subject}>
            {subject}
          </Words>
          <Words kind="label" tone="muted" style={styles.figure}>
            Hours
          </Words>
          <Words kind="label" tone="muted" style={styles.figure}>
            Landings
          </Words>
        </View>
        {rows.map(({ key, since, flights, durationMs, landings }) => {
          const count = formatCount(flights, "flight");
          const detail = since === undefined ? count : `Since ${formatShortDate(since)}`;
          const hours = formatDuration(durationMs);
          return (
            <View
              key={key}
              accessible
              role="group"
              aria-label={`${key}: ${count}, ${hours} hours, ${formatCount(landings, "landing")}`}
              style={[styles.row, { borderTopWidth: 1, borderColor: rule }]}
            >
              <View style={styles.subject}>
                <Words kind="strong" numberOfLines={2}>
                  {key}
                </Words>
                <Words kind="small" tone="muted">
                  {detail}
                </Words>
              </View>
              <Words kind="figure" tone="primary" style={styles.figure}>
                {hours}
              </Words>
              <Words kind="figure" style={styles.figure}>
                {formatNumber(landings)}
              </Words>
            </View>
          );
        })}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  row: { flexDirection: "row", alignItems: "center", paddingVertical: 9 },
  subject: { flex: 1 },
  figure: { minWidth: 70, paddingLeft: 6, textAlign: "right" },
});
