import { formatDirection, formatQuantity } from "@crownline/core/display/figures";
import type { Units } from "@crownline/core/display/units";
import type { ForecastHour, WindLevel } from "@crownline/core/protocol/forecast";
import { useUnits } from "../../hooks/settings/useUnits";
import { Icon, type IconName } from "../ui/Icon";
import { IconAction } from "../ui/IconAction";
import { DriftArrow } from "./DriftArrow";
import { StatusRow } from "./StatusRow";
import { describeWind, nameLevel } from "./windWords";

const noWind = (icon: IconName, headline: string, detail: string) => ({
  symbol: <Icon name={icon} />,
  headline,
  detail,
});

const summarise = (hour: ForecastHour | undefined, level: WindLevel, units: Units) => {
  if (!hour)
    return noWind("clock-alert-outline", "Beyond this forecast", "Choose an earlier time.");
  if (hour.belowGround.includes(level))
    return noWind("terrain", "Below the ground here", "Choose a higher level.");
  const wind = hour.winds[level];
  if (!wind)
    return noWind("help", `No data at ${nameLevel(level, units)}`, "Choose another level.");
  const gusts =
    hour.gustMs === null ? "" : ` · ground gusts ${formatQuantity(hour.gustMs, units.speed)}`;
  return {
    symbol: <DriftArrow wind={wind} size={30} />,
    headline: describeWind(wind, units),
    detail: `From ${formatDirection(wind.fromDeg)}${gusts}`,
    figure: true,
  };
};

type Props = { hour: ForecastHour | undefined; level: WindLevel; onOpenTable: () => void };

/** The wind at the middle of the map. */
export const SpotSummary = ({ hour, level, onOpenTable }: Props) => (
  <StatusRow
    {...summarise(hour, level, useUnits())}
    action={
      <IconAction icon="table-clock" label="Hourly table" ground="tint" onPress={onOpenTable} />
    }
  />
);
