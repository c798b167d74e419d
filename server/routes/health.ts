import type { FastifyPluginAsync } from "fastify";
import type { RoomStore } from "../rooms/store";

export const healthRoute: FastifyPluginAsync<{ store: RoomStore }> = async (app, { store }) => {
  app.get("/health", async (_request, reply) => {
    reply.header("cache-control", "no-store");
    await store.ping();
    return { status: "ok" };
  });
};
