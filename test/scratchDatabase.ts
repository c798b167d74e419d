import { randomBytes } from "node:crypto";
import { Client } from "pg";

const CLUSTER_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/postgres";

/** Runs SQL on a connection of its own. */
export const queryOnce = async (url: string, sql: string, values?: unknown[]) => {
  const client = new Client(url);
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
};

type ScratchDatabase = { url: string; drop(): Promise<void> };

/** An empty database beside the one at DATABASE_URL, which is left untouched. */
export const createScratchDatabase = async (): Promise<ScratchDatabase> => {
  const name = `crownline_scratch_${randomBytes(6).toString("hex")}`;
  await queryOnce(CLUSTER_URL, `create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(CLUSTER_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: async () => void (await queryOnce(CLUSTER_URL, `drop database ${name} with (force)`)),
  };
};
