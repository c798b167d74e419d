import { openDatabase } from "./database/database";
import { migrateDatabase } from "./database/migrate";
import { createPostgresForecastStore } from "./forecast/postgresStore";
import { createPostgresRoomStore } from "./rooms/postgresStore";
import { serve, type RunningServer, type ServerOptions } from "./serve";

/** Migrates the database, then serves from it. */
export const startServer = async (options: ServerOptions): Promise<RunningServer> => {
  await migrateDatabase(options.settings.databaseUrl);
  const database = openDatabase(options.settings.databaseUrl);
  try {
    const server = await serve({
      ...options,
      store: createPostgresRoomStore(database),
      forecastStore: createPostgresForecastStore(database.requests),
    });
    let closing: Promise<void> | undefined;
    return { url: server.url, close: () => (closing ??= server.close().then(database.close)) };
  } catch (error) {
    await database.close();
    throw error;
  }
};
