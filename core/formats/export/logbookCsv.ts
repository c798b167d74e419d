import Papa from "papaparse";
import { formatDuration } from "../../display/figures";
import type { Unit, Units } from "../../display/units";
import { loggedMs } from "../../logbook/totals";
import { PILOT_FUNCTION_NAMES } from "../../logbook/wording";
import type { Flight } from "../../records/flight";
import { HOUR_MS } from "../../time";
import { localTime } from "./localTime";

export type LoggedFlight = Omit<Flight, "outline"> & { takeoffAt: number; landingAt: number };

type Cell = string | number | null;
type Column = [heading: string, cell: (flight: LoggedFlight, totalMs: number) => Cell];

const BYTE_ORDER_MARK = "\uFEFF";
// Papa's own pattern misses a formula that holds a line break.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

const round = (value: number, decimals: number) => Number(value.toFixed(decimals));

const quantity = (
  name: string,
  field: "distanceM" | "maxAltM" | "maxClimbMs" | "maxSinkMs",
  unit: Unit,
): Column => [
  `${name} (${unit.symbol})`,
  ({ [field]: stored }) => (stored === null ? null : round(unit.fromStored(stored), unit.decimals)),
];

const columnsFor = (units: Units): Column[] => [
  ["Date", ({ takeoffAt }) => localTime(takeoffAt).date],
  ["Balloon", ({ balloonName }) => balloonName],
  ["Registration", ({ balloonRegistration }) => balloonRegistration],
  ["Launch site", ({ site }) => site],
  ["Take-off", ({ takeoffAt }) => localTime(takeoffAt).time],
  ["Landing place", ({ landingPlace }) => landingPlace],
  ["Landing", ({ landingAt }) => localTime(landingAt).time],
  ["Time zone", ({ takeoffAt }) => localTime(takeoffAt).zone],
  ["Duration (h:mm)", (flight) => formatDuration(loggedMs(flight))],
  ["Duration (h)", (flight) => round(loggedMs(flight) / HOUR_MS, 2)],
  ["Running total (h:mm)", (_flight, totalMs) => formatDuration(totalMs)],
  ["Landings", ({ landings }) => landings],
  ["Pilot function", ({ pilotFunction }) => PILOT_FUNCTION_NAMES[pilotFunction]],
  ["Day or night", ({ night }) => (night ? "Night" : "Day")],
  ["Free or tethered", ({ tethered }) => (tethered ? "Tethered" : "Free")],
  ["Passengers", ({ passengers }) => passengers],
  quantity("Distance", "distanceM", units.distance),
  quantity("Highest altitude", "maxAltM", units.altitude),
  quantity("Fastest climb", "maxClimbMs", units.climb),
  quantity("Fastest sink", "maxSinkMs", units.climb),
  ["Notes", ({ notes }) => notes],
];

/** `flights` come oldest first, as in a paper logbook. */
export const writeLogbookCsv = (flights: readonly LoggedFlight[], units: Units): string => {
  const columns = columnsFor(units);
  let totalMs = 0;
  const rows = flights.map((flight) => {
    totalMs += loggedMs(flight);
    return columns.map(([, cell]) => cell(flight, totalMs));
  });
  const headings = columns.map(([heading]) => heading);
  return `${BYTE_ORDER_MARK}${Papa.unparse([headings, ...rows], { escapeFormulae: FORMULA })}\r\n`;
};
