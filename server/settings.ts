import { OPEN_MAP_ATTRIBUTION } from "@crownline/core/map/tileServer";
import { z } from "zod";

const POSTGRES = "must be an address such as postgres://user:password@localhost:5432/crownline";
const TILES = "must be an address such as https://tiles.example.org/{z}/{x}/{y}.png";
const PROXY = "must be off, on, or a list of proxy addresses such as 10.0.0.0/8,loopback";

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const hasTilePlaceholders = (url: string): boolean =>
  url
    .match(/\{.*?\}/g)
    ?.sort()
    .join("") === "{x}{y}{z}";

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "linklocal", "uniquelocal"])],
  PROXY,
);
const proxyListSchema = z
  .string()
  .transform((list) => list.split(/\s*,\s*/))
  .pipe(z.array(proxySchema));

const settingsSchema = z
  .object({
    DATABASE_URL: z.string(POSTGRES).regex(/^postgres(ql)?:\/\//, POSTGRES),
    TILE_URL: z.url({ protocol: /^https?$/, error: TILES }).refine(hasTilePlaceholders, TILES),
    TILE_ATTRIBUTION: z.string().default(OPEN_MAP_ATTRIBUTION),
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z.string().default("0.0.0.0"),
    FORECAST_URL: z
      .url({ protocol: /^https?$/, error: "must be an http or https address" })
      .default("https://api.open-meteo.com/v1/forecast"),
    FORECAST_CALLS_PER_DAY: wholeNumber(1000, 100_000_000).default(10_000),
    RETENTION_DAYS: wholeNumber(1, 3650).default(30),
    TRUST_PROXY: z.union([z.stringbool(), proxyListSchema], PROXY).default(false),
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    tileUrl: env.TILE_URL,
    tileAttribution: env.TILE_ATTRIBUTION,
    port: env.PORT,
    host: env.HOST,
    forecastUrl: env.FORECAST_URL,
    forecastCallsPerDay: env.FORECAST_CALLS_PER_DAY,
    retentionDays: env.RETENTION_DAYS,
    trustProxy: env.TRUST_PROXY,
  }));

export type Settings = z.infer<typeof settingsSchema>;

/** A blank value counts as unset. Throws one line that names each bad setting, but no value. */
export const readSettings = (env: Record<string, string | undefined>): Settings => {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error([...new Set(problems)].join("; "));
};
