import { inArray, lt, lte, sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool } from "pg";
import type { ForecastStore } from "./store";
import { forecasts, forecastSpending } from "./table";

// The timeouts free the other instances if the lock's holder hangs.
const TAKE_LOCK = `
  begin;
  set local lock_timeout = '10s';
  set local idle_in_transaction_session_timeout = '60s';
  select pg_advisory_xact_lock(hashtext('crownline forecasts'))`;

const ignore = () => undefined;

const whileLocked = async (pool: Pool, work: () => Promise<void>): Promise<void> => {
  // The connection idles during the work. Without a listener, losing it would end the process.
  const client = (await pool.connect()).on("error", ignore);
  try {
    await client.query(TAKE_LOCK);
    await work();
    await client.query("commit");
    client.off("error", ignore).release();
  } catch (error) {
    client.release(true);
    throw error;
  }
};

export const createPostgresForecastStore = (pool: Pool): ForecastStore => {
  const orm = drizzle(pool);
  return {
    read: (cells) => orm.select().from(forecasts).where(inArray(forecasts.cell, cells)),

    write: async (fetched, keepFrom) => {
      await orm
        .insert(forecasts)
        .values(fetched)
        .onConflictDoUpdate({
          target: forecasts.cell,
          set: { fetchedAt: sql`excluded.fetched_at`, json: sql`excluded.json` },
        });
      await orm.delete(forecasts).where(lt(forecasts.fetchedAt, keepFrom));
    },

    readSpending: async (now) => {
      await orm.delete(forecastSpending).where(lte(forecastSpending.expiresAt, now));
      return orm.select().from(forecastSpending);
    },

    addSpending: async (spending) => void (await orm.insert(forecastSpending).values(spending)),

    exclusively: (work) => whileLocked(pool, work),
  };
};
