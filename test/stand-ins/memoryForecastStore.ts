import type { CachedForecast, ForecastStore, Spending } from "@crownline/server/forecast/store";
import { setImmediate as nextTurn } from "node:timers/promises";

/** For a server that runs alone, and so has nobody to take turns with. */
export const createMemoryForecastStore = (): ForecastStore => {
  const forecasts = new Map<string, CachedForecast>();
  let spending: Spending[] = [];
  return {
    read: async (cells) => cells.flatMap((cell) => forecasts.get(cell) ?? []),
    write: async (fetched, keepFrom) => {
      for (const forecast of fetched) forecasts.set(forecast.cell, forecast);
      for (const [cell, { fetchedAt }] of forecasts)
        if (fetchedAt < keepFrom) forecasts.delete(cell);
    },
    readSpending: async (now) => (spending = spending.filter(({ expiresAt }) => expiresAt > now)),
    addSpending: async (more) => void (spending = [...spending, ...more]),
    exclusively: (work) => nextTurn().then(work),
  };
};
