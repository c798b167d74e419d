import { allowsDownloads } from "@crownline/core/map/tileServer";
import type { ConfigReply } from "@crownline/core/protocol/replies";
import type { FastifyPluginAsync } from "fastify";
import type { Settings } from "../settings";

type Options = Pick<Settings, "tileUrl" | "tileAttribution" | "retentionDays">;

export const configRoute: FastifyPluginAsync<Options> = async (app, settings) => {
  const config: ConfigReply = {
    tileUrl: settings.tileUrl,
    attribution: settings.tileAttribution,
    downloadable: allowsDownloads(settings.tileUrl),
    retentionDays: settings.retentionDays,
  };
  app.get("/config", async () => config);
};
