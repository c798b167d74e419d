import { MINUTE_MS } from "@crownline/core/time";

/** A formatter is slow to make but fixes its time zone, and pilots travel: so it is kept briefly. */
const formatter = (options: Intl.DateTimeFormatOptions) => {
  let kept: { format: Intl.DateTimeFormat; until: number } | undefined;
  return (t: number): string => {
    const now = performance.now();
    if (!kept || now > kept.until) {
      kept = { format: new Intl.DateTimeFormat(undefined, options), until: now + MINUTE_MS };
    }
    return kept.format.format(t);
  };
};

/** "05:41" */
export const formatTime = formatter({ timeStyle: "short" });
/** "Sun 14 Jun" */
export const formatDay = formatter({ weekday: "short", day: "numeric", month: "short" });
/** "14 June 2026" */
export const formatDate = formatter({ day: "numeric", month: "long", year: "numeric" });
/** "14 Jun 2026" */
export const formatShortDate = formatter({ day: "numeric", month: "short", year: "numeric" });
/** "June 2026" */
export const formatMonth = formatter({ month: "long", year: "numeric" });
