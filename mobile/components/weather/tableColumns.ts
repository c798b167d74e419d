import { formatDirection, formatValue, NO_FIGURE } from "@crownline/core/display/figures";
import type { Unit, Units } from "@crownline/core/display/units";
import {
  type Forecast,
  type ForecastHour,
  type ForecastWind,
  WIND_LEVELS,
} from "@crownline/core/protocol/forecast";
import { fieldAir } from "@crownline/core/weather/fieldAir";
import { describeWind, nameLevel, placeLevel, towardsDeg, whyNoWind } from "./windWords";

type Cell = { figure?: string; note?: string; wind?: ForecastWind; spoken: string };
export type Column = { name: string; detail: string; cellOf(hour: ForecastHour): Cell };

/** The pressure levels' altitudes are those of `chosen`. */
export const windColumns = (chosen: ForecastHour | undefined, units: Units): Column[] =>
  WIND_LEVELS.map((level) => ({
    name: nameLevel(level, units),
    detail: placeLevel(level, chosen, units),
    cellOf: (hour) => {
      const wind = hour.winds[level];
      if (!wind) return { note: whyNoWind(level, hour), spoken: whyNoWind(level, hour) };
      return {
        wind,
        figure: formatValue(wind.speedMs, units.speed),
        note: `to ${formatDirection(towardsDeg(wind))}`,
        spoken: describeWind(wind, units),
      };
    },
  }));

const measure = (
  name: string,
  unit: Unit,
  read: (hour: ForecastHour) => number | null | undefined,
): Column => ({
  name,
  detail: unit.symbol,
  cellOf: (hour) => {
    const figure = formatValue(read(hour), unit);
    return { figure, spoken: figure === NO_FIGURE ? "no data" : `${figure} ${unit.symbol}` };
  },
});

export const groundColumns = ({ elevationM }: Forecast, units: Units): Column[] => [
  measure("Gusts", units.speed, (hour) => hour.gustMs),
  measure("Rain", units.rain, (hour) => hour.rainMm),
  measure("Visibility", units.distance, (hour) => hour.visibilityM),
  measure("Temp", units.temperature, (hour) => hour.temperatureC),
  measure(
    "QNH",
    units.pressure,
    (hour) => fieldAir(hour, { forecastM: elevationM, fieldM: elevationM })?.qnhHpa,
  ),
];
