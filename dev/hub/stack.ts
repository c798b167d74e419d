import type { ServerChoice } from "@crownline/mobile/types/phone";
import { readSettings } from "@crownline/server/settings";
import { startServer } from "@crownline/server/start";
import { startStandInServer } from "../../test/stand-ins/server";
import { startHub } from "./hub";

type Options = {
  /** Without one, only the stand-in runs. */
  databaseUrl: string | undefined;
  /** Free ones by default. */
  ports?: { hub: number; server: number; standIn: number };
  /** In place of the hub's own tiles and forecasts. */
  sources?: { tileUrl: string; forecastUrl: string } | undefined;
  appFolder?: string;
};

/** Everything that the app in a browser talks to, on one clock. */
export const startStack = async ({ databaseUrl, ports, sources, appFolder }: Options) => {
  const servers: ServerChoice[] = [];
  const hub = await startHub({ port: ports?.hub ?? 0, servers, appFolder });
  const { clock } = hub;
  const { tileUrl, forecastUrl } = sources ?? hub;

  const environment = {
    DATABASE_URL: databaseUrl,
    TILE_URL: tileUrl,
    FORECAST_URL: forecastUrl,
    HOST: "127.0.0.1",
    PORT: String(ports?.server ?? 0),
  };
  const server = databaseUrl
    ? await startServer({ settings: readSettings(environment), clock })
    : null;
  if (server) servers.push({ name: "Local server", url: server.url });

  const standIn = await startStandInServer({
    port: ports?.standIn ?? 0,
    clock,
    tileUrl,
    forecastUrl,
  });
  servers.push({ name: "Stand-in", url: standIn.url });

  return {
    hubUrl: hub.url,
    serverUrl: (server ?? standIn).url,
    clock,
    standIn,
    close: () => Promise.all([hub.close(), server?.close(), standIn.close()]),
  };
};

export type Stack = Awaited<ReturnType<typeof startStack>>;
