import {
  AIR_GAS_CONSTANT,
  pressureAbove,
  temperatureAbove,
  ZERO_C_IN_KELVIN,
} from "../flight/lift";
import type { ForecastHour } from "../protocol/forecast";

const GRAVITY_MS2 = 9.80665;

/**
 * Temperature and QNH at a field, from a forecast hour for ground at another height. QNH is worked
 * out from the pressure at the ground: a forecast's own sea-level pressure is reduced by another
 * rule, and would overstate the lift at a high field on a cold morning.
 */
export const fieldAir = (
  { temperatureC, surfacePressureHpa }: ForecastHour,
  { forecastM, fieldM }: { forecastM: number; fieldM: number },
): { tempC: number; qnhHpa: number } | null => {
  if (temperatureC === null || surfacePressureHpa === null) return null;
  const riseM = fieldM - forecastM;
  const meanK = temperatureAbove(temperatureC, riseM / 2) + ZERO_C_IN_KELVIN;
  const fieldHpa =
    surfacePressureHpa * Math.exp((-GRAVITY_MS2 * riseM) / (AIR_GAS_CONSTANT * meanK));
  return { tempC: temperatureAbove(temperatureC, riseM), qnhHpa: pressureAbove(fieldHpa, -fieldM) };
};
