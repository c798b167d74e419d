import { formatDirection, formatQuantity, NO_FIGURE } from "@crownline/core/display/figures";
import type { Units } from "@crownline/core/display/units";
import {
  type ForecastHour,
  type ForecastWind,
  HEIGHT_ABOVE_GROUND_M,
  type WindLevel,
} from "@crownline/core/protocol/forecast";

/** Where a balloon in this wind goes. */
export const towardsDeg = ({ fromDeg }: ForecastWind): number => (fromDeg + 180) % 360;

/** "10 m", "925 hPa" */
export const nameLevel = (level: WindLevel, { altitude }: Units): string => {
  const heightM = HEIGHT_ABOVE_GROUND_M[level];
  return heightM ? formatQuantity(heightM, altitude) : level.replace("hPa", " hPa");
};

export const whyNoWind = (level: WindLevel, hour: ForecastHour): string =>
  hour.belowGround.includes(level) ? "below ground" : "no data";

/** "AGL", or a pressure level's altitude in that hour. */
export const placeLevel = (
  level: WindLevel,
  hour: ForecastHour | undefined,
  { altitude }: Units,
): string => {
  if (level in HEIGHT_ABOVE_GROUND_M) return "AGL";
  if (!hour) return NO_FIGURE;
  const wind = hour.winds[level];
  return wind ? formatQuantity(wind.altM, altitude) : whyNoWind(level, hour);
};

/** The key to the map's arrows. */
export const describeArrows = (
  level: WindLevel,
  hour: ForecastHour | undefined,
  units: Units,
): string => {
  const key = "Arrows: your drift at";
  if (level in HEIGHT_ABOVE_GROUND_M) return `${key} ${nameLevel(level, units)} above the ground`;
  return hour?.winds[level]
    ? `${key} ${placeLevel(level, hour, units)} above sea level`
    : `${key} ${nameLevel(level, units)}`;
};

/** "8 km/h to 335°" */
export const describeWind = (wind: ForecastWind, { speed }: Units): string =>
  `${formatQuantity(wind.speedMs, speed)} to ${formatDirection(towardsDeg(wind))}`;
