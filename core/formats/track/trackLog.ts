import type { Fix } from "../../flight/track";

export type LoggedFix = Fix & { pressureHpa: number | null };

/** What a track file holds, in the file's order. */
export type TrackLog = {
  fixes: LoggedFix[];
  site: string;
  landingPlace: string;
  registration: string;
  /** "trimmed" runs from take-off to landing already. "cutOff" has lost its end. */
  extent: "whole" | "trimmed" | "cutOff";
};

/** Few files state an accuracy, and loggers leave out the fixes that they doubt. */
const LOGGER_ACCURACY_M = 10;

export const loggedFix = (lat: number, lon: number): LoggedFix => ({
  t: NaN,
  lat,
  lon,
  altM: null,
  accuracyM: LOGGER_ACCURACY_M,
  speedMs: null,
  headingDeg: null,
  pressureHpa: null,
});
