import { compassDegrees } from "../flight/geo";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../time";
import type { Unit } from "./units";

/** Stands for a figure that is not known. */
export const NO_FIGURE = "—";

// Making a formatter costs far more than using one.
const groupedFormatters: Intl.NumberFormat[] = [];
const ungroupedFormatters: Intl.NumberFormat[] = [];

export const formatNumber = (value: number, decimals = 0, ungrouped = false): string => {
  const formatters = ungrouped ? ungroupedFormatters : groupedFormatters;
  formatters[decimals] ??= new Intl.NumberFormat(undefined, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
    useGrouping: !ungrouped,
  });
  const roundsToZero = Math.abs(value) < 0.5 / 10 ** decimals;
  return formatters[decimals].format(roundsToZero ? 0 : value);
};

/** "1,902" */
export const formatValue = (stored: number | null | undefined, unit: Unit): string =>
  typeof stored === "number"
    ? formatNumber(unit.fromStored(stored), unit.decimals, unit.ungrouped)
    : NO_FIGURE;

/** "1,902 km" */
export const formatQuantity = (stored: number, unit: Unit): string =>
  `${formatValue(stored, unit)} ${unit.symbol}`;

const pad = (value: number, digits = 2) => String(value).padStart(digits, "0");

/** "028°" */
export const formatDirection = (degrees: number): string =>
  `${pad(compassDegrees(Math.round(degrees)), 3)}°`;

/** Hours and minutes, as logbooks write them: "1:12" */
export const formatDuration = (ms: number): string => {
  const minutes = Math.round(Math.max(0, ms) / MINUTE_MS);
  return `${Math.floor(minutes / 60)}:${pad(minutes % 60)}`;
};

/** "0:52:10" */
export const formatStopwatch = (ms: number): string => {
  const seconds = Math.floor(Math.max(0, ms) / SECOND_MS);
  return `${formatDuration((seconds - (seconds % 60)) * SECOND_MS)}:${pad(seconds % 60)}`;
};

/** "3 s", "21 min", "5 h", "2 days" */
export const formatAge = (ms: number): string => {
  if (ms < MINUTE_MS) return `${Math.max(0, Math.floor(ms / SECOND_MS))} s`;
  if (ms < 2 * HOUR_MS) return `${Math.floor(ms / MINUTE_MS)} min`;
  if (ms < 2 * DAY_MS) return `${Math.floor(ms / HOUR_MS)} h`;
  return `${Math.floor(ms / DAY_MS)} days`;
};

/** "1 flight", "3 flights" */
export const formatCount = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;
