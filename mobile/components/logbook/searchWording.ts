import type { DateRange, LogbookQuery } from "@crownline/core/logbook/search";
import { dotted } from "@crownline/core/logbook/wording";
import { formatShortDate } from "../../utils/dates";

/** Empty when both ends are open. */
export const describeRange = ({ from, to }: DateRange): string => {
  if (from === null) return to === null ? "" : `Until ${formatShortDate(to)}`;
  return to === null
    ? `Since ${formatShortDate(from)}`
    : `${formatShortDate(from)} – ${formatShortDate(to)}`;
};

export const describeSearch = (query: LogbookQuery): string =>
  dotted(query.text.trim() && `“${query.text.trim()}”`, describeRange(query));
