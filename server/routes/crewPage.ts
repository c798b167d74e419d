import files from "@fastify/static";
import type { FastifyPluginAsync } from "fastify";
import { join } from "node:path";

// This also holds for the built server, in server/dist.
const CREW_PAGE = join(__dirname, "../../crew/dist");

export const crewPageRoute: FastifyPluginAsync<{ folder?: string | undefined }> = async (
  app,
  { folder = CREW_PAGE },
) => {
  // Assets are named after their content, so they never change.
  await app.register(files, {
    root: join(folder, "assets"),
    prefix: "/assets/",
    maxAge: "1y",
    immutable: true,
  });

  // The page itself explains a link that is cut short or mistyped.
  app.get("/f/*", (_request, reply) =>
    reply
      .headers({ "cache-control": "no-cache", "x-robots-tag": "noindex" })
      .sendFile("index.html", folder, { cacheControl: false }),
  );
};
