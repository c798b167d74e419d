import type { Position } from "@crownline/core/flight/track";
import { fieldReplySchema, type Forecast, forecastSchema } from "@crownline/core/protocol/forecast";
import { SECOND_MS } from "@crownline/core/time";
import { cellAt } from "@crownline/core/weather/grid";
import ky, { HTTPError } from "ky";

export type ForecastSource = {
  /** Resolves to at least one forecast, but may leave some of the places out. */
  fetch(serverUrl: string, places: readonly Position[]): Promise<Forecast[]>;
};

const TIMEOUT_MS = 20 * SECOND_MS;

export const serverForecasts: ForecastSource = {
  async fetch(serverUrl, places) {
    // Nothing finer than the grid leaves the phone.
    const cells = places.map(cellAt);
    const searchParams = {
      lat: cells.map(({ lat }) => lat).join(),
      lon: cells.map(({ lon }) => lon).join(),
    };
    const get = (path: string) =>
      ky(serverUrl + path, { searchParams, timeout: TIMEOUT_MS, retry: 0 }).json();
    return cells.length === 1
      ? [forecastSchema.parse(await get("/forecast"))]
      : fieldReplySchema.parse(await get("/forecast/field")).forecasts;
  },
};

export const isQuotaRefusal = (error: unknown): boolean =>
  error instanceof HTTPError && error.response.status === 429;
