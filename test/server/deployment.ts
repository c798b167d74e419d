import type { RunningServer, ServerOptions } from "@crownline/server/serve";
import { readSettings } from "@crownline/server/settings";
import { startServer } from "@crownline/server/start";
import { createScratchDatabase, queryOnce } from "../scratchDatabase";
import { createManualClock } from "../stand-ins/manualClock";
import { LOCAL_ENV } from "./localEnv";

/** A scratch database and a clock, on which any number of real servers can be started. */
export const createDeployment = async () => {
  const database = await createScratchDatabase();
  const clock = createManualClock();
  const servers: RunningServer[] = [];
  return {
    clock,
    databaseUrl: database.url,
    query: async (sql: string, values?: unknown[]) =>
      (await queryOnce(database.url, sql, values)).rows,
    async start(env: Record<string, string> = {}, options: Partial<ServerOptions> = {}) {
      const settings = readSettings({ ...LOCAL_ENV, DATABASE_URL: database.url, ...env });
      const server = await startServer({ settings, clock, ...options });
      servers.push(server);
      return server;
    },
    async close() {
      await Promise.all(servers.map((server) => server.close()));
      await database.drop();
    },
  };
};
