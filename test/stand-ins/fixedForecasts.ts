import { forecastSchema } from "@crownline/core/protocol/forecast";
import { cellAt } from "@crownline/core/weather/grid";
import type { ForecastSource } from "@crownline/mobile/services/forecast/forecastSource";
import reply from "./forecast.json";

/** A made-up reply of `GET /forecast`: a June morning at 1,100 m, where 925 hPa is underground. */
export const FIXED_FORECAST = forecastSchema.parse(reply);

export const fixedForecasts: ForecastSource = {
  fetch: async (_serverUrl, places) =>
    places.map((place) => ({ ...FIXED_FORECAST, ...cellAt(place) })),
};
