import { BAND_HEIGHT_M } from "@crownline/core/flight/bands";
import { timeSchema } from "@crownline/core/protocol/fields";
import { KEY_PATTERN } from "@crownline/core/protocol/limits";
import type { RoomReply } from "@crownline/core/protocol/replies";
import { toIso } from "@crownline/core/time";
import type { FastifyPluginAsync } from "fastify";
import { z } from "zod";
import type { Clock } from "../clock";
import { refusal } from "../refusals";
import { toLivePoint } from "../rooms/livePoint";
import type { RoomStore } from "../rooms/store";
import { FESTIVAL_RATE } from "./rateLimit";

const querySchema = z.object({ after: timeSchema.transform((t) => Date.parse(t)).optional() });

export const roomRoute: FastifyPluginAsync<{ store: RoomStore; clock: Clock }> = async (
  app,
  { store, clock },
) => {
  app.get<{ Params: { roomId: string } }>(
    "/rooms/:roomId",
    { config: { rateLimit: FESTIVAL_RATE } },
    async ({ params: { roomId }, query }, reply) => {
      reply.header("cache-control", "no-store");
      const { data } = querySchema.safeParse(query);
      if (!data) return reply.code(400).send(refusal("malformed", "after must be an ISO time."));

      const room = KEY_PATTERN.test(roomId)
        ? await store.readRoom(roomId, data.after)
        : "not_found";
      if (typeof room === "string") return reply.code(404).send(refusal(room));
      return {
        name: room.name,
        status: room.status ?? "waiting",
        statusAt: room.statusAt === null ? null : toIso(room.statusAt),
        bandHeightM: room.bandHeightM ?? BAND_HEIGHT_M.standard,
        serverTime: toIso(clock.now()),
        points: room.points.map(toLivePoint),
      } satisfies RoomReply;
    },
  );
};
