import type { ListedFlight } from "./listedFlight";

/** On the phone's calendar. */
export const startOfMonth = (t: number, monthsLater = 0): number => {
  const date = new Date(t);
  return new Date(date.getFullYear(), date.getMonth() + monthsLater).getTime();
};

/** A flight, or a month's heading as the month's first moment. */
export type LogbookRow = ListedFlight | number;

export const withMonthHeadings = (newestFirst: readonly ListedFlight[]): LogbookRow[] => {
  const rows: LogbookRow[] = [];
  let month = Infinity;
  for (const flight of newestFirst) {
    if (flight.takeoffAt < month) {
      month = startOfMonth(flight.takeoffAt);
      rows.push(month);
    }
    rows.push(flight);
  }
  return rows;
};
