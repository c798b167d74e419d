import { MAX_MESSAGE_BYTES } from "@crownline/core/protocol/limits";
import { SECOND_MS } from "@crownline/core/time";
import compress from "@fastify/compress";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import websocket from "@fastify/websocket";
import Fastify, { LogController } from "fastify";
import type { Clock } from "./clock";
import type { ForecastStore } from "./forecast/store";
import { createHub } from "./live/hub";
import { loggerOptions, type LogStream } from "./logging";
import { retention } from "./rooms/retention";
import type { RoomStore } from "./rooms/store";
import { configRoute } from "./routes/config";
import { crewPageRoute } from "./routes/crewPage";
import { answerError, answerNotFound } from "./routes/errors";
import { forecastRoute } from "./routes/forecast";
import { healthRoute } from "./routes/health";
import { liveRoute, socketOptions } from "./routes/live";
import { removeRoomRoute } from "./routes/removeRoom";
import { roomRoute } from "./routes/room";
import { securityHeaders } from "./routes/securityHeaders";
import type { Settings } from "./settings";

/** A whole festival reconnects at once after a restart. */
const CONNECTION_BACKLOG = 4096;
/** On closing, HTTP connections get this long to finish. */
const CLOSING_GRACE_MS = 3 * SECOND_MS;

export type RunningServer = { url: string; close(): Promise<void> };

export type ServerOptions = {
  settings: Settings;
  clock?: Clock | undefined;
  /** Where the log goes. Without it there is none. */
  logTo?: LogStream;
  /** The built crew page, if not crew/dist. */
  crewPageFolder?: string;
};

/** Serves every route from the stores that it is handed. */
export const serve = async ({
  settings,
  clock = Date,
  logTo,
  crewPageFolder,
  store,
  forecastStore,
}: ServerOptions & { store: RoomStore; forecastStore: ForecastStore }): Promise<RunningServer> => {
  const app = Fastify({
    logger: logTo ? loggerOptions(logTo) : false,
    // A request's address holds a room id or a position.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_MESSAGE_BYTES,
  });
  const hub = createHub({ store, clock, log: app.log });
  app.addHook("onReady", hub.start).addHook("onClose", hub.close);
  app.setErrorHandler(answerError).setNotFoundHandler(answerNotFound);

  app.register(websocket, socketOptions(hub));
  app.register(rateLimit, { global: false });
  app.register(retention, { store, clock, retentionDays: settings.retentionDays });
  app.register(liveRoute, { hub, clock });
  app.register(async (http) => {
    await http.register(helmet, securityHeaders(settings.tileUrl));
    // Any origin may call: there are no cookies, and the keys say who may do what.
    await http.register(cors, { methods: ["GET", "HEAD", "DELETE"] });
    await http.register(compress, { globalDecompression: false });
    http.register(crewPageRoute, { folder: crewPageFolder });
    http.register(roomRoute, { store, clock });
    http.register(removeRoomRoute, { hub });
    http.register(forecastRoute, { forecastStore, clock, settings });
    http.register(configRoute, settings);
    http.register(healthRoute, { store });
  });

  const close = async () => {
    const timer = setInterval(() => app.server.closeAllConnections(), CLOSING_GRACE_MS);
    await app.close();
    clearInterval(timer);
  };

  try {
    const url = await app.listen({
      port: settings.port,
      host: settings.host,
      backlog: CONNECTION_BACKLOG,
    });
    return { url, close };
  } catch (error) {
    await close();
    throw error;
  }
};
