import { z } from "zod";
import { timeSchema } from "./fields";

/** Lowest first. */
export const WIND_LEVELS = ["10m", "80m", "925hPa", "850hPa", "700hPa"] as const;
export type WindLevel = (typeof WIND_LEVELS)[number];

/** The other levels are surfaces of equal pressure, whose altitude changes with the weather. */
export const HEIGHT_ABOVE_GROUND_M: Partial<Record<WindLevel, number>> = { "10m": 10, "80m": 80 };

/** The most places in one `GET /forecast/field`. */
export const MAX_FIELD_PLACES = 20;

const levelSchema = z.enum(WIND_LEVELS);

const windSchema = z.object({
  speedMs: z.number().min(0).max(200),
  fromDeg: z.number().min(0).max(360),
  altM: z.number(),
});
export type ForecastWind = z.infer<typeof windSchema>;

/** Null is unknown. Temperature and pressure are those at the forecast's `elevationM`. */
const hourSchema = z.object({
  t: timeSchema,
  winds: z.record(levelSchema, windSchema.nullable()),
  /** The levels whose wind is null because they lie under the ground. */
  belowGround: z.array(levelSchema),
  gustMs: z.number().min(0).nullable(),
  temperatureC: z.number().min(-100).max(70).nullable(),
  surfacePressureHpa: z.number().min(250).max(1150).nullable(),
  /** In the hour up to `t`. */
  rainMm: z.number().min(0).nullable(),
  visibilityM: z.number().min(0).nullable(),
});
export type ForecastHour = z.infer<typeof hourSchema>;

/** `GET /forecast` */
export const forecastSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  elevationM: z.number(),
  fetchedAt: timeSchema,
  hourly: z.array(hourSchema).min(1),
});
export type Forecast = z.infer<typeof forecastSchema>;

/** `GET /forecast/field` leaves out the places that it has nothing for. */
export const fieldReplySchema = z.object({ forecasts: z.array(forecastSchema).min(1) });
