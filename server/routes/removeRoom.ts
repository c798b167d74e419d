import { roomIdOf } from "@crownline/core/protocol/keys";
import type { FastifyPluginAsync } from "fastify";
import type { Hub } from "../live/hub";
import { refusal } from "../refusals";
import { FESTIVAL_RATE } from "./rateLimit";

export const removeRoomRoute: FastifyPluginAsync<{ hub: Hub }> = async (app, { hub }) => {
  app.delete<{ Params: { roomId: string } }>(
    "/rooms/:roomId",
    { config: { rateLimit: FESTIVAL_RATE } },
    async ({ params: { roomId }, headers }, reply) => {
      const writeKey = headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
      if (!writeKey) {
        return reply.code(401).header("www-authenticate", "Bearer").send(refusal("bad_key"));
      }
      if (roomIdOf(writeKey) !== roomId) return reply.code(403).send(refusal("bad_key"));
      await hub.remove(roomId);
      return reply.code(204).send();
    },
  );
};
