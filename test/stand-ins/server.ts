import type { RoomStore } from "@crownline/server/rooms/store";
import { serve, type RunningServer, type ServerOptions } from "@crownline/server/serve";
import { readSettings } from "@crownline/server/settings";
import { LOCAL_ENV } from "../server/localEnv";
import { createMemoryForecastStore } from "./memoryForecastStore";
import { createMemoryRooms } from "./memoryRoomStore";
import { startRelay, type Faults } from "./relay";

type StandInServer = RunningServer &
  Faults & {
    /** Answers a pilot's join with an error and closes the socket. Other writes get an error. */
    refusePilots(on: boolean): void;
  };

type Options = Omit<ServerOptions, "settings"> & {
  port?: number;
  tileUrl: string;
  forecastUrl?: string;
};

/** The real server with its rooms in memory, behind switches to delay, drop, refuse and go silent. */
export const startStandInServer = async ({
  port,
  tileUrl,
  forecastUrl = LOCAL_ENV.FORECAST_URL,
  ...options
}: Options): Promise<StandInServer> => {
  const rooms = createMemoryRooms()();
  let refusingPilots = false;
  const store: RoomStore = {
    ...rooms,
    write: (batch, now) =>
      refusingPilots ? Promise.reject(new Error("Told to refuse")) : rooms.write(batch, now),
  };
  const settings = readSettings({
    ...LOCAL_ENV,
    DATABASE_URL: "postgres://unused",
    TILE_URL: tileUrl,
    FORECAST_URL: forecastUrl,
  });

  const server = await serve({
    ...options,
    settings,
    store,
    forecastStore: createMemoryForecastStore(),
  });
  const behind = { host: settings.host, port: Number(new URL(server.url).port) };
  const relay = await startRelay(behind, port).catch(async (error: unknown) => {
    await server.close();
    throw error;
  });
  return {
    ...relay,
    url: `http://127.0.0.1:${relay.port}`,
    refusePilots: (on) => void (refusingPilots = on),
    close: () => relay.close().then(server.close),
  };
};
