import type { ServerChoice } from "@crownline/mobile/types/phone";
import cors from "@fastify/cors";
import serveFolder from "@fastify/static";
import websocket from "@fastify/websocket";
import Fastify from "fastify";
import { createReadStream } from "node:fs";
import { openMeteoReply } from "../forecast/openMeteoStandIn";
import { drawTile } from "../tiles/drawTile";
import { createSharedClock } from "./sharedClock";

type Options = {
  port: number;
  /** Read on each request, since the servers start after the hub. */
  servers: readonly ServerChoice[];
  /** An exported build of the dev entry to serve. */
  appFolder?: string | undefined;
};

/** Stands in for the outside world: the clock, a tile server and the forecast source. */
export const startHub = async ({ port, servers, appFolder }: Options) => {
  const clock = createSharedClock();
  const hub = Fastify({ forceCloseConnections: true });
  await hub.register(cors);
  await hub.register(websocket);

  hub.get("/dev/servers", () => servers);
  hub.get("/dev/clock", { websocket: true }, (socket) => clock.connect(socket));
  hub.get("/dev/open-meteo", (request) =>
    openMeteoReply(new URLSearchParams(request.url.split("?")[1]), clock.now()),
  );
  hub.get<{ Params: Record<"z" | "x" | "y", string> }>(
    "/dev/tiles/:z(^\\d+)/:x(^\\d+)/:y(^\\d+).png",
    ({ params }, reply) => {
      reply.type("image/png").header("cache-control", "max-age=3600");
      return drawTile(Number(params.z), Number(params.x), Number(params.y));
    },
  );
  // Metro cannot bundle a style sheet that names images.
  hub.get("/dev/leaflet.css", (_request, reply) =>
    reply.type("text/css").send(createReadStream(require.resolve("leaflet/dist/leaflet.css"))),
  );
  if (appFolder) {
    await hub.register(serveFolder, { root: appFolder });
    hub.setNotFoundHandler((_request, reply) => reply.sendFile("index.html"));
  }

  const url = await hub.listen({ port, host: "127.0.0.1" });
  return {
    url,
    clock,
    tileUrl: `${url}/dev/tiles/{z}/{x}/{y}.png`,
    forecastUrl: `${url}/dev/open-meteo`,
    close: () => hub.close(),
  };
};
