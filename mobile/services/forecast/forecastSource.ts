import type { Position } from "@crownline/core/flight/track";
import ky from "ky";

export type ForecastSource = { fetch(serverUrl: string, place: Position): Promise<unknown> };

export const serverForecasts: ForecastSource = {
  fetch: (serverUrl, { lat, lon }) =>
    ky(`${serverUrl}/forecast`, { searchParams: { lat, lon } }).json(),
};
