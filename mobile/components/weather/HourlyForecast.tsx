import { formatNumber, formatQuantity } from "@crownline/core/display/figures";
import type { Position } from "@crownline/core/flight/track";
import { MINUTE_MS } from "@crownline/core/time";
import { hourAt, startOfHour } from "@crownline/core/weather/hours";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useForecast } from "../../hooks/weather/useForecast";
import { useNow } from "../../hooks/useNow";
import { useUnits } from "../../hooks/settings/useUnits";
import { usePalette } from "../../theme/palette";
import { COLUMN, GUTTER } from "../../theme/tokens";
import { formatDay, formatTime } from "../../utils/dates";
import { launchParams } from "../../utils/launchParams";
import { ActionButton } from "../ui/ActionButton";
import { Card } from "../ui/Card";
import { Screen } from "../ui/Screen";
import { Segments } from "../ui/Segments";
import { Words } from "../ui/Words";
import { CachedNotice } from "./CachedNotice";
import { HourlyTable } from "./HourlyTable";
import { NoForecast } from "./NoForecast";
import { Provenance } from "./Provenance";
import { groundColumns, windColumns } from "./tableColumns";

const TITLE = "Hourly forecast";

const nameDegrees = (degrees: number, positive: string, negative: string) =>
  `${formatNumber(Math.abs(degrees), 2)}° ${degrees < 0 ? negative : positive}`;

type Props = { cell: Position; opensAt: number };

export const HourlyForecast = ({ cell, opensAt }: Props) => {
  const palette = usePalette();
  const units = useUnits();
  const now = useNow(MINUTE_MS / 2);
  const state = useForecast(cell);
  const [aloft, setAloft] = useState(true);
  const [chosenTime, setChosenTime] = useState(opensAt);

  const { forecast } = state;
  const from = startOfHour(now);
  const t = Math.max(chosenTime, from);
  const columns = useMemo(() => {
    if (!forecast) return [];
    return aloft
      ? windColumns(hourAt(forecast, t) ?? forecast.hourly.at(-1), units)
      : groundColumns(forecast, units);
  }, [forecast, aloft, t, units]);

  if (!forecast) {
    return (
      <Screen title={TITLE}>
        <Card>
          <NoForecast state={state} />
        </Card>
      </Screen>
    );
  }

  const place = `${nameDegrees(cell.lat, "N", "S")}, ${nameDegrees(cell.lon, "E", "W")}`;
  return (
    <Screen
      title={TITLE}
      bare
      footer={
        <ActionButton
          label={`Plan the load · ${formatDay(t)} ${formatTime(t)}`}
          icon="weight-kilogram"
          look="raised"
          compact
          onPress={() =>
            router.push({ pathname: "/load", params: launchParams({ place: cell, t }) })
          }
        />
      }
    >
      <View style={[styles.page, { backgroundColor: palette.card }]}>
        <View style={styles.head}>
          <Words kind="small" tone="muted" centred>
            {`${place} · ground at ${formatQuantity(forecast.elevationM, units.altitude)}`}
          </Words>
          <CachedNotice state={state} cell={cell} now={now} />
          <Segments
            label="Columns"
            options={[
              { value: true, label: `Winds in ${units.speed.symbol}` },
              { value: false, label: "On the ground" },
            ]}
            value={aloft}
            onChange={setAloft}
          />
        </View>
        <HourlyTable
          forecast={forecast}
          columns={columns}
          from={from}
          t={t}
          onChoose={setChosenTime}
        />
        <View style={[styles.foot, { borderColor: palette.rule }]}>
          <Words kind="fine" centred>
            {aloft
              ? "Arrows show your drift. Heights of hPa levels are above sea level."
              : "Gusts and rain are for the hour before the time shown."}
          </Words>
          <Provenance forecast={forecast} now={now} />
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { ...COLUMN, flex: 1 },
  head: { paddingHorizontal: GUTTER, paddingTop: 8, gap: 8 },
  foot: { paddingHorizontal: GUTTER, paddingVertical: 5, gap: 2, borderTopWidth: 1 },
});
