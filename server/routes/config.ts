import type { ConfigReply } from "@crownline/core/protocol/replies";
import type { FastifyPluginAsync } from "fastify";
import type { Settings } from "../settings";

/** OpenStreetMap's own servers forbid offline downloads of any size. */
const PUBLIC_TILE_HOST = /(^|\.)(openstreetmap|osm)\.org\.?$/;

type Options = Pick<Settings, "tileUrl" | "tileAttribution" | "retentionDays">;

export const configRoute: FastifyPluginAsync<Options> = async (app, settings) => {
  const config: ConfigReply = {
    tileUrl: settings.tileUrl,
    attribution: settings.tileAttribution,
    downloadable: !PUBLIC_TILE_HOST.test(new URL(settings.tileUrl).hostname),
    retentionDays: settings.retentionDays,
  };
  app.get("/config", async () => config);
};
