import type { Forecast, ForecastHour } from "@crownline/core/protocol/forecast";
import { HOUR_MS } from "@crownline/core/time";
import { HOURS_AHEAD, type SunEvent, sunEventsBetween } from "@crownline/core/weather/hours";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { GUTTER } from "../../theme/tokens";
import { formatDay } from "../../utils/dates";
import { Words } from "../ui/Words";
import { ColumnHeads, HourRow } from "./HourRow";
import { SunRow } from "./SunRow";
import type { Column } from "./tableColumns";

/** A string is a day's heading. */
type Entry = string | { t: number; hour: ForecastHour; sun: SunEvent[] };

const entriesOf = (forecast: Forecast, from: number): Entry[] => {
  const to = from + HOURS_AHEAD * HOUR_MS;
  const sun = sunEventsBetween(from, to, forecast);
  return forecast.hourly
    .map((hour) => ({ t: Date.parse(hour.t), hour }))
    .filter(({ t }) => t >= from && t <= to)
    .flatMap(({ t, hour }, index) => [
      ...(index === 0 || formatDay(t) !== formatDay(t - HOUR_MS) ? [formatDay(t)] : []),
      { t, hour, sun: sun.filter((event) => event.t >= t && event.t < t + HOUR_MS) },
    ]);
};

type Props = {
  forecast: Forecast;
  columns: Column[];
  from: number;
  t: number;
  onChoose: (t: number) => void;
};

/** Fills its parent, and opens at the chosen hour. */
export const HourlyTable = ({ forecast, columns, from, t, onChoose }: Props) => {
  const palette = usePalette();
  const entries = useMemo(() => entriesOf(forecast, from), [forecast, from]);
  const headings = useMemo(
    () => entries.flatMap((entry, index) => (typeof entry === "string" ? index : [])),
    [entries],
  );
  const [firstShown] = useState(() =>
    Math.max(0, entries.findIndex((entry) => typeof entry !== "string" && entry.t === t) - 2),
  );
  return (
    <View role="radiogroup" aria-label="Hours" style={styles.table}>
      <ColumnHeads columns={columns} />
      <FlashList
        data={entries}
        keyExtractor={(entry) => (typeof entry === "string" ? entry : entry.hour.t)}
        getItemType={(entry) => typeof entry}
        stickyHeaderIndices={headings}
        initialScrollIndex={firstShown}
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <Words
              kind="label"
              tone="primary"
              style={[styles.day, { backgroundColor: palette.card, borderColor: palette.rule }]}
            >
              {item}
            </Words>
          ) : (
            <View style={styles.hour}>
              <HourRow
                hour={item.hour}
                columns={columns}
                chosen={item.t === t}
                onChoose={onChoose}
              />
              {item.sun.map((event) => (
                <SunRow key={event.kind} {...event} />
              ))}
            </View>
          )
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  table: { flex: 1 },
  hour: { paddingHorizontal: GUTTER },
  day: { paddingHorizontal: GUTTER, paddingVertical: 6, borderBottomWidth: 1 },
});
