import type { Position } from "@crownline/core/flight/track";
import { cellKey, FRESH_FOR_MS, USEFUL_FOR_MS } from "@crownline/core/weather/grid";
import type { Clock } from "../clock";
import type { Log } from "../logging";
import { askOpenMeteo } from "./openMeteo";
import { type Asker, spendingOn, withinQuota } from "./quota";
import type { CachedForecast, ForecastStore } from "./store";

const MAX_CELLS_PER_CALL = 60;

export type Shortfall = "quotaSpent" | "sourceFailed";
type Outcome = CachedForecast | Shortfall;
type Ask = Asker & { key: string; cell: Position; settle(outcome: Outcome): void };

export type ForecastOptions = {
  forecastStore: ForecastStore;
  clock: Clock;
  settings: { forecastUrl: string; forecastCallsPerDay: number };
};

/**
 * Calls the source at once when idle. Cells that are wanted during a call go together in the next,
 * and each is asked for, and charged, once. The returned function never rejects.
 */
export const createRefresher = (
  { forecastStore: store, clock, settings }: ForecastOptions,
  log: Log,
): ((cell: Position, asker: Asker) => Promise<Outcome>) => {
  const pending = new Map<string, Promise<Outcome>>();
  const waiting: Ask[] = [];
  let working = false;

  const callSource = async (asks: Ask[]): Promise<CachedForecast[]> => {
    const fetchedAt = clock.now();
    const cells = asks.map(({ cell }) => cell);
    const forecasts = await askOpenMeteo(settings.forecastUrl, cells, fetchedAt).catch(
      (err: unknown) => void log.warn({ err }, "The forecast source failed"),
    );
    await store.addSpending(spendingOn(asks, forecasts !== undefined, Date.now()));
    if (!forecasts) return [];
    const fetched = forecasts.map((forecast) => ({
      cell: cellKey(forecast),
      fetchedAt,
      json: JSON.stringify(forecast),
    }));
    await store.write(fetched, fetchedAt - USEFUL_FOR_MS);
    return fetched;
  };

  const outcomesOf = async (asks: Ask[]): Promise<Map<string, Outcome>> => {
    const now = Date.now();
    const [stored, spending] = await Promise.all([
      store.read(asks.map(({ key }) => key)),
      store.readSpending(now),
    ]);
    // Another instance may have fetched some while this one waited for its turn.
    const fresh = stored.filter(({ fetchedAt }) => clock.now() - fetchedAt < FRESH_FOR_MS);
    const outcomes = new Map<string, Outcome>(fresh.map((forecast) => [forecast.cell, forecast]));
    const missing = asks.filter(({ key }) => !outcomes.has(key));
    const callsPerDay = settings.forecastCallsPerDay;
    const granted = withinQuota(missing, { spending, callsPerDay, now });
    for (const ask of missing) if (!granted.includes(ask)) outcomes.set(ask.key, "quotaSpent");
    if (granted.length === 0) return outcomes;
    for (const forecast of await callSource(granted)) outcomes.set(forecast.cell, forecast);
    return outcomes;
  };

  const takeBatch = () => waiting.splice(0, MAX_CELLS_PER_CALL);

  const work = async () => {
    working = true;
    while (waiting.length > 0) {
      let batch: Ask[] | undefined;
      let outcomes: Map<string, Outcome> | undefined;
      await store
        .exclusively(async () => {
          batch = takeBatch();
          outcomes = await outcomesOf(batch);
        })
        .catch((err: unknown) => log.error({ err }, "The forecast cache failed"));
      for (const { key, settle } of batch ?? takeBatch()) {
        pending.delete(key);
        settle(outcomes?.get(key) ?? "sourceFailed");
      }
    }
    working = false;
  };

  return (cell, asker) => {
    const key = cellKey(cell);
    const outcome =
      pending.get(key) ??
      new Promise<Outcome>((settle) => waiting.push({ ...asker, key, cell, settle }));
    pending.set(key, outcome);
    if (!working) void work();
    return outcome;
  };
};
