import type { Position } from "@crownline/core/flight/track";
import { SECOND_MS } from "@crownline/core/time";
import { cellAt, cellKey, FRESH_FOR_MS, USEFUL_FOR_MS } from "@crownline/core/weather/grid";
import { setTimeout as sleep } from "node:timers/promises";
import { LruMap } from "toad-cache";
import type { Log } from "../logging";
import type { Asker } from "./quota";
import { createRefresher, type ForecastOptions, type Shortfall } from "./refresher";
import type { CachedForecast } from "./store";

/** About 11 MB. */
const CELLS_IN_MEMORY = 500;

/** How long a pilot waits for the source. The refresh carries on for whoever asks next. */
const PATIENCE_MS = { withOldForecast: 2 * SECOND_MS, withNothing: 10 * SECOND_MS };

/** Looks in memory, then in the store, then asks the source, and falls back on the last good forecast. */
export const createForecastCache = (options: ForecastOptions, log: Log) => {
  const { forecastStore, clock } = options;
  const refresh = createRefresher(options, log);
  const memory = new LruMap<CachedForecast>(CELLS_IN_MEMORY);

  const recall = (key: string, maxAgeMs: number) => {
    const forecast = memory.get(key);
    return forecast && clock.now() - forecast.fetchedAt < maxAgeMs ? forecast : undefined;
  };

  const refreshOrFallBack = async (cell: Position, asker: Asker) => {
    const old = recall(cellKey(cell), USEFUL_FOR_MS);
    const patienceMs = old ? PATIENCE_MS.withOldForecast : PATIENCE_MS.withNothing;
    const outcome = await Promise.race([
      refresh(cell, asker),
      sleep<Shortfall>(patienceMs, "sourceFailed", { ref: false }),
    ]);
    if (typeof outcome === "string") return old ?? outcome;
    memory.set(outcome.cell, outcome);
    return outcome;
  };

  return async (places: Position[], asker: Asker): Promise<(CachedForecast | Shortfall)[]> => {
    const cells = new Map(places.map(cellAt).map((cell) => [cellKey(cell), cell]));
    const notInMemory = [...cells.keys()].filter((key) => !recall(key, FRESH_FOR_MS));
    if (notInMemory.length > 0) {
      const stored = await forecastStore
        .read(notInMemory)
        .catch((err: unknown) => void log.error({ err }, "The forecast cache failed"));
      for (const forecast of stored ?? []) memory.set(forecast.cell, forecast);
    }
    return Promise.all(
      [...cells].map(([key, cell]) => recall(key, FRESH_FOR_MS) ?? refreshOrFallBack(cell, asker)),
    );
  };
};
