import { MINUTE_MS } from "../time";
import type { ListedFlight } from "./listedFlight";
import { startOfMonth } from "./months";

export type Totals = { flights: number; durationMs: number; distanceM: number; landings: number };

/** A flight is logged in whole minutes, so that a column of durations adds up to its total. */
export const loggedMs = (flight: Pick<ListedFlight, "takeoffAt" | "landingAt">): number =>
  Math.round((flight.landingAt - flight.takeoffAt) / MINUTE_MS) * MINUTE_MS;

export const totalsOf = (flights: readonly ListedFlight[]): Totals => {
  const totals = { flights: flights.length, durationMs: 0, distanceM: 0, landings: 0 };
  for (const flight of flights) {
    totals.durationMs += loggedMs(flight);
    totals.distanceM += flight.distanceM;
    totals.landings += flight.landings;
  }
  return totals;
};

export type Subtotal<Key> = Totals & { key: Key };

/** Most hours first. */
export const totalsBy = <Key>(
  flights: readonly ListedFlight[],
  keyOf: (flight: ListedFlight) => Key,
): Subtotal<Key>[] => {
  const groups = new Map<Key, ListedFlight[]>();
  for (const flight of flights) {
    const key = keyOf(flight);
    const group = groups.get(key);
    if (group) group.push(flight);
    else groups.set(key, [flight]);
  }
  return Array.from(groups, ([key, group]) => ({ key, ...totalsOf(group) })).sort(
    (a, b) => b.durationMs - a.durationMs,
  );
};

/** Newest first. */
export const totalsByYear = (flights: readonly ListedFlight[]): Subtotal<number>[] =>
  totalsBy(flights, ({ takeoffAt }) => new Date(takeoffAt).getFullYear()).sort(
    (a, b) => b.key - a.key,
  );

const flownBetween = (flights: readonly ListedFlight[], start: number, end: number) =>
  flights.filter(({ takeoffAt }) => takeoffAt >= start && takeoffAt < end);

const RECENCY_PERIODS = [
  { key: "Last 90 days", months: 0, days: 90 },
  { key: "Last 180 days", months: 0, days: 180 },
  { key: "Last 24 months", months: 24, days: 0 },
];

/** Each period is whole calendar days, and today is its last. */
export const recentTotals = (
  flights: readonly ListedFlight[],
  now: number,
): (Subtotal<string> & { since: number })[] => {
  const today = new Date(now);
  const tomorrow = new Date(today.getFullYear(), today.getMonth(), today.getDate() + 1);
  return RECENCY_PERIODS.map(({ key, months, days }) => {
    const since = new Date(tomorrow).setMonth(
      tomorrow.getMonth() - months,
      tomorrow.getDate() - days,
    );
    return { key, since, ...totalsOf(flownBetween(flights, since, tomorrow.getTime())) };
  });
};

/** The last `count` months up to that of `now`, oldest first, each keyed by its first moment. */
export const monthlyTotals = (
  flights: readonly ListedFlight[],
  now: number,
  count: number,
): Subtotal<number>[] =>
  Array.from({ length: count }, (_, index) => {
    const start = startOfMonth(now, index + 1 - count);
    return { key: start, ...totalsOf(flownBetween(flights, start, startOfMonth(start, 1))) };
  });
