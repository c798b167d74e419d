import { getPosition, getTimes } from "suncalc";
import type { Position } from "./track";

const CIVIL_TWILIGHT_DEG = -6;

/** For the local solar day that holds `t`. Null in polar day and night. */
export const sunTimes = (
  t: number,
  { lat, lon }: Position,
): { sunrise: number | null; sunset: number | null } => {
  const { sunrise, sunset } = getTimes(new Date(t), lat, lon);
  return { sunrise: sunrise?.getTime() ?? null, sunset: sunset?.getTime() ?? null };
};

/** Night as logbooks count it: from the end of evening civil twilight to the start of the morning's. */
export const isNight = (t: number, { lat, lon }: Position): boolean => {
  const date = new Date(t);
  const { dawn, dusk } = getTimes(date, lat, lon);
  if (!dawn && !dusk) return getPosition(date, lat, lon).altitude < CIVIL_TWILIGHT_DEG;
  return (dawn !== null && date < dawn) || (dusk !== null && date > dusk);
};
