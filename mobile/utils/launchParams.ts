import { toIso } from "@crownline/core/time";
import { cellAt } from "@crownline/core/weather/grid";
import { z } from "zod";
import type { Launch } from "../services/forecast/forecastAir";

const paramsSchema = z
  .object({
    lat: z.coerce.number().min(-90).max(90),
    lon: z.coerce.number().min(-180).max(180),
    t: z.iso.datetime(),
  })
  .transform(({ t, ...place }) => ({ place: cellAt(place), t: Date.parse(t) }));

/** A place and hour, as the weather map hands them to the hourly table and the calculator. */
export const launchParams = ({ place, t }: Launch) => ({ ...cellAt(place), t: toIso(t) });

export const readLaunchParams = (params: unknown): Launch | undefined =>
  paramsSchema.safeParse(params).data;
