import type { Position } from "@crownline/core/flight/track";
import {
  type Forecast,
  forecastSchema,
  HEIGHT_ABOVE_GROUND_M,
  WIND_LEVELS,
  type WindLevel,
} from "@crownline/core/protocol/forecast";
import { SECOND_MS, toIso } from "@crownline/core/time";
import ky from "ky";
import { z } from "zod";

const TIMEOUT_MS = 8 * SECOND_MS;

/** Counted from the hour that has begun, so that 48 are still ahead after an hour in the cache. */
const FORECAST_HOURS = 52;

const VARIABLES = [
  ...WIND_LEVELS.flatMap((level) => [
    `wind_speed_${level}`,
    `wind_direction_${level}`,
    ...(level in HEIGHT_ABOVE_GROUND_M ? [] : [`geopotential_height_${level}`]),
  ]),
  "wind_gusts_10m",
  "temperature_2m",
  "surface_pressure",
  "precipitation",
  "visibility",
];

/** What one place takes from Open-Meteo's quota. */
export const CALLS_PER_PLACE = VARIABLES.length / 10;

const placeSchema = z.object({
  elevation: z.number(),
  hourly: z
    .object({ time: z.array(z.int()) })
    .catchall(z.array(z.number().nullable()))
    .refine(
      (hourly) => VARIABLES.some((name) => hourly[name]?.some((value) => value !== null)),
      "Every value is missing",
    ),
});

const hoursOf = ({ elevation, hourly }: z.infer<typeof placeSchema>) =>
  hourly.time.map((seconds, hour) => {
    const value = (name: string) => hourly[name]?.[hour] ?? null;
    const altitudeOf = (level: WindLevel) => {
      const heightM = HEIGHT_ABOVE_GROUND_M[level];
      return heightM ? elevation + heightM : value(`geopotential_height_${level}`);
    };
    // Open-Meteo gives these levels a wind too, which no balloon can meet.
    const belowGround = WIND_LEVELS.filter((level) => (altitudeOf(level) ?? Infinity) < elevation);
    const windAt = (level: WindLevel) => {
      const speedMs = value(`wind_speed_${level}`);
      const fromDeg = value(`wind_direction_${level}`);
      const altM = altitudeOf(level);
      const unknown = speedMs === null || fromDeg === null || altM === null;
      return unknown || belowGround.includes(level) ? null : { speedMs, fromDeg, altM };
    };
    return {
      t: toIso(seconds * SECOND_MS),
      winds: Object.fromEntries(WIND_LEVELS.map((level) => [level, windAt(level)])),
      belowGround,
      gustMs: value("wind_gusts_10m"),
      temperatureC: value("temperature_2m"),
      surfacePressureHpa: value("surface_pressure"),
      rainMm: value("precipitation"),
      visibilityM: value("visibility"),
    };
  });

/** One call for all the cells. Rejects unless the whole reply is sound. */
export const askOpenMeteo = async (
  forecastUrl: string,
  cells: readonly Position[],
  now: number,
): Promise<Forecast[]> => {
  const searchParams = {
    // A paid plan's address carries its key.
    ...Object.fromEntries(new URL(forecastUrl).searchParams),
    latitude: cells.map(({ lat }) => lat).join(),
    longitude: cells.map(({ lon }) => lon).join(),
    hourly: VARIABLES.join(),
    forecast_hours: FORECAST_HOURS,
    wind_speed_unit: "ms",
    timeformat: "unixtime",
  };
  // Unlike ky's own timeout, a signal also covers a body that stalls.
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const reply = await ky(forecastUrl, { searchParams, signal, retry: 0 }).json();

  // The reply names the weather model's own grid points, so places are matched by their order.
  const places = z.array(placeSchema).length(cells.length).parse([reply].flat());
  return places.map((place, index) =>
    forecastSchema.parse({
      ...cells[index],
      elevationM: place.elevation,
      fetchedAt: toIso(now),
      hourly: hoursOf(place),
    }),
  );
};
