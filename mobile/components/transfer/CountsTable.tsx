import { formatNumber } from "@crownline/core/display/figures";
import type { RecordCounts } from "@crownline/core/formats/backup/records";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { Words } from "../ui/Words";

const ROWS = [
  ["flight", "Flights"],
  ["balloon", "Balloons"],
  ["overlay", "Overlays"],
  ["offlineArea", "Offline maps"],
] as const;

type Props = { onPhone: RecordCounts; inBackup: RecordCounts };

export const CountsTable = ({ onPhone, inBackup }: Props) => {
  const palette = usePalette();
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {["This phone", "Backup"].map((heading) => (
          <Words key={heading} kind="label" tone="muted" style={styles.count}>
            {heading}
          </Words>
        ))}
      </View>
      {ROWS.map(([type, name]) => {
        const [now, then] = [onPhone, inBackup].map((counts) => formatNumber(counts[type] ?? 0));
        return (
          <View
            key={type}
            accessible
            role="group"
            aria-label={`${name}: ${now} on this phone, ${then} in the backup`}
            style={[styles.row, styles.ruled, { borderColor: palette.rule }]}
          >
            <Words kind="strong" style={styles.name}>
              {name}
            </Words>
            <Words kind="figure" tone="muted" style={styles.count}>
              {now}
            </Words>
            <Words kind="figure" tone="primary" style={styles.count}>
              {then}
            </Words>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingVertical: 5,
  },
  ruled: { borderTopWidth: 1 },
  name: { flex: 1 },
  count: { width: 88, textAlign: "right" },
});
