import { sunTimes } from "../flight/daylight";
import type { Position } from "../flight/track";
import type { Forecast, ForecastHour } from "../protocol/forecast";
import { DAY_MS, HOUR_MS } from "../time";

export const HOURS_AHEAD = 48;

export const startOfHour = (t: number): number => t - (t % HOUR_MS);

/** The hour nearest to `t`, if the forecast reaches that far. */
export const hourAt = ({ hourly }: Forecast, t: number): ForecastHour | undefined =>
  hourly.find((hour) => Math.abs(Date.parse(hour.t) - t) <= HOUR_MS / 2);

export type SunEvent = { kind: "sunrise" | "sunset"; t: number };

/** In order. There are none in polar day and night. */
export const sunEventsBetween = (from: number, to: number, place: Position): SunEvent[] => {
  const events: SunEvent[] = [];
  // Stepping from one local noon to the next meets each solar day exactly once.
  const noonBefore = from - (from % DAY_MS) - DAY_MS * (0.5 + place.lon / 360);
  for (let noon = noonBefore; noon < to + DAY_MS; noon += DAY_MS) {
    const times = sunTimes(noon, place);
    for (const kind of ["sunrise", "sunset"] as const) {
      const t = times[kind];
      if (t !== null && t >= from && t <= to) events.push({ kind, t });
    }
  }
  return events;
};
