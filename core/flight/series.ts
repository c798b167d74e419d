import { SECOND_MS } from "../time";

type Timed = { t: number };

/** The index of the first item at or after `t`, or the length if there is none. */
export const indexAt = (series: readonly Timed[], t: number): number => {
  let low = 0;
  let high = series.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((series[middle]?.t ?? t) < t) low = middle + 1;
    else high = middle;
  }
  return low;
};

export const atOrBefore = <Item extends Timed>(
  series: readonly Item[],
  t: number,
): Item | undefined => series[indexAt(series, t + 1) - 1];

export const since = <Item extends Timed>(series: readonly Item[], t: number): Item[] =>
  series.slice(indexAt(series, t));

export const median = (values: readonly number[]): number =>
  Float64Array.from(values).sort()[values.length >> 1] ?? NaN;

/** The least-squares slope of altitude. */
export const climbMs = (series: readonly (Timed & { altM: number })[]): number => {
  const start = series[0]?.t ?? 0;
  let sumT = 0;
  let sumAlt = 0;
  let sumTT = 0;
  let sumTAlt = 0;
  for (const { t, altM } of series) {
    const seconds = (t - start) / SECOND_MS;
    sumT += seconds;
    sumAlt += altM;
    sumTT += seconds * seconds;
    sumTAlt += seconds * altM;
  }
  const spread = series.length * sumTT - sumT * sumT;
  return spread > 0 ? (series.length * sumTAlt - sumT * sumAlt) / spread : 0;
};
