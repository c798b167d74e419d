import { atOrBefore, indexAt } from "../flight/series";
import type { Flight } from "../records/flight";
import { HOUR_MS } from "../time";

export type FlightTimes = { takeoffAt: number; landingAt: number };

type Recording = readonly { t: number }[];

/** Where Review's markers start: at what was found, or else at the ends of the recording. */
export const startingTimes = (
  flight: Flight,
  recording: Recording,
  autoTrim: boolean,
): FlightTimes => {
  const found = autoTrim ? flight : undefined;
  return {
    takeoffAt: found?.takeoffAt ?? recording[0]?.t ?? flight.startedAt,
    landingAt: found?.landingAt ?? recording.at(-1)?.t ?? flight.stoppedAt ?? flight.startedAt,
  };
};

/** The logged point closest in time. */
export const pointNear = <Point extends { t: number }>(
  recording: readonly Point[],
  t: number,
): Point | undefined => {
  const next = indexAt(recording, t);
  const [before, after] = [recording[next - 1], recording[next]];
  return before && after && t - before.t < after.t - t ? before : (after ?? before);
};

/** The time of the first point at least `byMs` later, or earlier if negative, so a step crosses a gap. */
export const stepAlong = (recording: Recording, t: number, byMs: number): number =>
  (byMs > 0 ? recording[indexAt(recording, t + byMs)] : atOrBefore(recording, t + byMs))?.t ??
  t + byMs;

/** Puts a marker on the point nearest to `t`, short of the other marker. */
export const moveMarker = (
  times: FlightTimes,
  marker: keyof FlightTimes,
  t: number,
  recording: Recording,
): FlightTimes => {
  const allowed =
    marker === "takeoffAt"
      ? recording.slice(0, indexAt(recording, times.landingAt))
      : recording.slice(indexAt(recording, times.takeoffAt + 1));
  return { ...times, [marker]: pointNear(allowed, t)?.t ?? times[marker] };
};

// Beyond this, a landing time before the take-off time is a slip rather than a flight past midnight.
const LONGEST_OVERNIGHT_MS = 12 * HOUR_MS;

/** Puts two times of day on `day`, on the phone's calendar. A landing after midnight is on the next. */
export const timesOnDay = (day: number, times: FlightTimes): FlightTimes => {
  const onDay = (t: number, hoursLater = 0) =>
    new Date(day).setHours(new Date(t).getHours() + hoursLater, new Date(t).getMinutes(), 0, 0);
  const takeoffAt = onDay(times.takeoffAt);
  const nextDay = onDay(times.landingAt, 24);
  return {
    takeoffAt,
    landingAt: nextDay - takeoffAt <= LONGEST_OVERNIGHT_MS ? nextDay : onDay(times.landingAt),
  };
};

/** A time picker keeps the date, so a time across midnight is put on the day nearest the recording. */
export const timesByRecording = (recording: Recording, times: FlightTimes): FlightTimes => {
  const awayMs = (t: number) =>
    Math.max(0, (recording[0]?.t ?? t) - t, t - (recording.at(-1)?.t ?? t));
  const nearest = (t: number) =>
    [-1, 1]
      .map((days) => new Date(t).setDate(new Date(t).getDate() + days))
      .reduce((best, other) => (awayMs(other) < awayMs(best) ? other : best), t);
  return { takeoffAt: nearest(times.takeoffAt), landingAt: nearest(times.landingAt) };
};
