import type { ForecastHour } from "@crownline/core/protocol/forecast";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { GUTTER, TARGET } from "../../theme/tokens";
import { formatTime } from "../../utils/dates";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";
import { DriftArrow } from "./DriftArrow";
import type { Column } from "./tableColumns";

const FINE_PRINT = {
  kind: "fine",
  tone: "muted",
  centred: true,
  maxFontSizeMultiplier: 1.2,
} as const;

export const ColumnHeads = ({ columns }: Pick<Props, "columns">) => {
  const palette = usePalette();
  return (
    <View style={[styles.heads, { borderColor: palette.rule }]}>
      <View style={styles.cell} />
      {columns.map(({ name, detail }) => (
        <View key={name} style={styles.cell}>
          <Words kind="figure" numberOfLines={1} adjustsFontSizeToFit style={styles.name}>
            {name}
          </Words>
          <Words {...FINE_PRINT}>{detail}</Words>
        </View>
      ))}
    </View>
  );
};

type Props = {
  hour: ForecastHour;
  columns: Column[];
  chosen: boolean;
  onChoose: (t: number) => void;
};

export const HourRow = memo(function HourRow({ hour, columns, chosen, onChoose }: Props) {
  const palette = usePalette();
  const t = Date.parse(hour.t);
  const cells = columns.map(({ name, cellOf }) => ({ name, ...cellOf(hour) }));
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={`${formatTime(t)}. ${cells.map(({ name, spoken }) => `${name}: ${spoken}`).join(", ")}`}
      onPress={() => onChoose(t)}
      style={[
        styles.row,
        chosen && { backgroundColor: palette.tint, borderColor: palette.primary },
      ]}
    >
      <View style={styles.cell}>
        <Words kind="figure" tone="muted" centred style={styles.name}>
          {formatTime(t)}
        </Words>
      </View>
      {cells.map(({ name, figure, note, wind }) => (
        <View key={name} style={styles.cell}>
          {figure !== undefined && (
            <View style={styles.reading}>
              {wind && <DriftArrow wind={wind} size={17} />}
              <Words kind="figure" style={styles.figure}>
                {figure}
              </Words>
            </View>
          )}
          {note !== undefined && <Words {...FINE_PRINT}>{note}</Words>}
        </View>
      ))}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  heads: {
    flexDirection: "row",
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderBottomWidth: 1,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TARGET.ground,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: "transparent",
  },
  cell: { flex: 1, alignItems: "center" },
  reading: { flexDirection: "row", alignItems: "center", gap: 1 },
  name: { fontSize: 14 },
  figure: { fontSize: 18 },
});
