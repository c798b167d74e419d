import { bigint, index, integer, pgTable, text } from "drizzle-orm/pg-core";

export const forecasts = pgTable(
  "forecasts",
  {
    cell: text("cell").primaryKey(),
    fetchedAt: bigint("fetched_at", { mode: "number" }).notNull(),
    json: text("json").notNull(),
  },
  (table) => [index("forecasts_by_age").on(table.fetchedAt)],
);

export const forecastSpending = pgTable("forecast_spending", {
  client: text("client").notNull(),
  places: integer("places").notNull(),
  at: bigint("at", { mode: "number" }).notNull(),
  expiresAt: bigint("expires_at", { mode: "number" }).notNull(),
});
