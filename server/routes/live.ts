import { MAX_MESSAGE_BYTES } from "@crownline/core/protocol/limits";
import { SECOND_MS } from "@crownline/core/time";
import type { WebSocket, WebsocketPluginOptions } from "@fastify/websocket";
import type { FastifyInstance, FastifyPluginAsync } from "fastify";
import { setImmediate as nextTurn } from "node:timers/promises";
import type { Clock } from "../clock";
import type { Hub } from "../live/hub";
import type { Peer } from "../live/peer";
import { openSession } from "../live/session";
import { FESTIVAL_RATE } from "./rateLimit";

/** Keeps proxies and carriers from closing a quiet socket, and finds dead ones. */
const PING_INTERVAL_MS = 30 * SECOND_MS;
/** Room for 25 whole trails. A peer that falls further behind is dropped, and can catch up. */
const MAX_BUFFERED_BYTES = 512 * 1024;
/** An oversized message up to this is read, so as to be refused in words. */
const MAX_FRAME_BYTES = 16 * MAX_MESSAGE_BYTES;
const GOODBYE_MS = 2 * SECOND_MS;

const CLOSE_REFUSED = 1008;
const CLOSE_RESTARTING = 1012;

type Options = { hub: Hub; clock: Clock };

const serve = (socket: WebSocket, options: Options) => {
  const isOpen = () => socket.readyState === socket.OPEN;
  const dropIfBehind = () => socket.bufferedAmount > MAX_BUFFERED_BYTES && socket.terminate();
  const peer: Peer = {
    send(text) {
      if (!isOpen()) return;
      socket.send(text);
      dropIfBehind();
    },
    close: () => socket.close(CLOSE_REFUSED),
  };
  const session = openSession(peer, options);

  let answered = true;
  const pinging = setInterval(() => {
    if (!answered || !session.hasJoined()) return socket.terminate();
    answered = false;
    socket.ping();
  }, PING_INTERVAL_MS);

  socket
    .on("message", (bytes: Buffer) => isOpen() && session.receive(bytes))
    .on("pong", () => (answered = true))
    .on("ping", dropIfBehind)
    .on("close", () => {
      clearInterval(pinging);
      session.leave();
    });
};

export const socketOptions = (hub: Hub): WebsocketPluginOptions => ({
  options: { maxPayload: MAX_FRAME_BYTES, perMessageDeflate: false },
  // A broken frame is the peer's fault, and ws is already closing with the code that says so.
  errorHandler: () => undefined,
  async preClose(this: FastifyInstance) {
    await hub.drain();
    // The last acknowledgements go out before the sockets close.
    await nextTurn();
    const { clients } = this.websocketServer;
    clients.forEach((socket) => socket.close(CLOSE_RESTARTING));
    const timer = setTimeout(() => clients.forEach((socket) => socket.terminate()), GOODBYE_MS);
    await new Promise((closed) => this.websocketServer.close(closed));
    clearTimeout(timer);
  },
});

export const liveRoute: FastifyPluginAsync<Options> = async (app, options) => {
  app.get("/live", { websocket: true, config: { rateLimit: FESTIVAL_RATE } }, (socket) =>
    serve(socket, options),
  );
};
