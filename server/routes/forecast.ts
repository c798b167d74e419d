import { MAX_FIELD_PLACES } from "@crownline/core/protocol/forecast";
import type { FastifyPluginAsync } from "fastify";
import { z } from "zod";
import { createForecastCache } from "../forecast/cache";
import { clientOf } from "../forecast/quota";
import type { ForecastOptions } from "../forecast/refresher";
import { refusal } from "../refusals";
import { FESTIVAL_RATE } from "./rateLimit";

const ONE_PLACE = "lat must be a number from -90 to 90, and lon a number from -180 to 180.";
const MANY_PLACES = `lat and lon must each list 1 to ${MAX_FIELD_PLACES} places, with commas between. Each ${ONE_PLACE}`;
const QUOTA_SPENT = "Too many new places have been asked for. Try again later.";
const SOURCE_FAILED = "The forecast source is not answering. Try again in a minute.";

const degreesList = (limit: number) =>
  z
    .string()
    .transform((list) => list.split(","))
    .pipe(
      z.array(
        z
          .string()
          .regex(/^-?\d*\.?\d+(e-?\d+)?$/)
          .transform(Number)
          .pipe(z.number().min(-limit).max(limit)),
      ),
    );

const placesSchema = (most: number) =>
  z
    .object({ lat: degreesList(90), lon: degreesList(180) })
    .refine(({ lat, lon }) => lat.length === lon.length && lat.length <= most)
    .transform(({ lat, lon }) => lat.map((each, index) => ({ lat: each, lon: lon[index] ?? 0 })));

export const forecastRoute: FastifyPluginAsync<ForecastOptions> = async (app, options) => {
  const lookUp = createForecastCache(options, app.log);

  const route = (path: string, forField: boolean) => {
    const querySchema = placesSchema(forField ? MAX_FIELD_PLACES : 1);
    app.get(path, { config: { rateLimit: FESTIVAL_RATE } }, async ({ query, ip }, reply) => {
      reply.header("cache-control", "no-store");
      const { data: places } = querySchema.safeParse(query);
      if (!places) {
        return reply.code(400).send(refusal("malformed", forField ? MANY_PLACES : ONE_PLACE));
      }

      const outcomes = await lookUp(places, { client: clientOf(ip), forField });
      const found = outcomes.flatMap((outcome) =>
        typeof outcome === "string" ? [] : outcome.json,
      );
      if (found.length > 0) {
        const json = forField ? `{"forecasts":[${found.join()}]}` : found[0];
        return reply.type("application/json").send(json);
      }
      reply.header("retry-after", 60);
      return outcomes.includes("quotaSpent")
        ? reply.code(429).send(refusal("too_fast", QUOTA_SPENT))
        : reply.code(503).send(refusal("unavailable", SOURCE_FAILED));
    });
  };

  route("/forecast", false);
  route("/forecast/field", true);
};
