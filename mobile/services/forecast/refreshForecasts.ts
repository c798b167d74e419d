import type { Position } from "@crownline/core/flight/track";
import type { Forecast } from "@crownline/core/protocol/forecast";
import { cellKey, FRESH_FOR_MS } from "@crownline/core/weather/grid";
import type { Foundation } from "../foundation";
import { findForecasts, saveForecasts } from "../storage/forecastCache";

export type ForecastParts = Pick<
  Foundation,
  "database" | "clock" | "forecastSource" | "serverUrl" | "crashReports"
>;

/** The cells' forecasts, asking the server only for those that are missing or over an hour old. */
export const refreshForecasts = async (
  { database, clock, forecastSource, serverUrl, crashReports }: ForecastParts,
  cells: readonly Position[],
): Promise<Forecast[]> => {
  const now = clock.now();
  const cached = await findForecasts(database, cells, now);
  const byCell = new Map(cached.map((forecast) => [cellKey(forecast), forecast]));
  const wanted = cells.filter((cell) => {
    const forecast = byCell.get(cellKey(cell));
    return !forecast || now - Date.parse(forecast.fetchedAt) >= FRESH_FOR_MS;
  });
  if (wanted.length === 0) return cached;

  const fetched = await forecastSource.fetch(serverUrl(), wanted);
  // A full phone can still show the weather.
  await saveForecasts(database, fetched, now).catch((error: unknown) =>
    crashReports.report(error, "storage"),
  );
  for (const forecast of fetched) byCell.set(cellKey(forecast), forecast);
  return [...byCell.values()];
};
