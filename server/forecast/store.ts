/** `json` is the whole reply for the cell, ready to send. */
export type CachedForecast = { cell: string; fetchedAt: number; json: string };

/** Places that were asked of the source for one client. These times are real, like the source's. */
export type Spending = { client: string; places: number; at: number; expiresAt: number };

/** What all instances share. */
export type ForecastStore = {
  read(cells: string[]): Promise<CachedForecast[]>;
  /** Also forgets the forecasts fetched before `keepFrom`. */
  write(forecasts: CachedForecast[], keepFrom: number): Promise<void>;
  /** Forgets the spending that has expired, and gives the rest. */
  readSpending(now: number): Promise<Spending[]>;
  addSpending(spending: Spending[]): Promise<void>;
  /** Runs `work` while no other instance does, since the source takes one call at a time. */
  exclusively(work: () => Promise<void>): Promise<void>;
};
