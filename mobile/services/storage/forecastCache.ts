import { distanceM } from "@crownline/core/flight/geo";
import type { Position } from "@crownline/core/flight/track";
import type { Forecast } from "@crownline/core/protocol/forecast";
import { toIso } from "@crownline/core/time";
import { USEFUL_FOR_MS } from "@crownline/core/weather/grid";
import { and, desc, eq, gt, lte, or, sql } from "drizzle-orm";
import type { Database } from "./database";
import { forecastCache } from "./tables/forecastCache";

/** A forecast from this far away still says more than none. */
const NEARBY_M = 10_000;

const PLACE = { lat: forecastCache.lat, lon: forecastCache.lon };

const isAt = ({ lat, lon }: Position) => and(eq(PLACE.lat, lat), eq(PLACE.lon, lon));
const isUseful = (now: number) => gt(forecastCache.fetchedAt, toIso(now - USEFUL_FOR_MS));

export const findForecasts = async (
  database: Database,
  cells: readonly Position[],
  now: number,
): Promise<Forecast[]> =>
  cells.length === 0
    ? []
    : database.run((orm) =>
        orm
          .select()
          .from(forecastCache)
          .where(and(isUseful(now), or(...cells.map(isAt)))),
      );

/** Newest first. */
const listPlaces = (database: Database, now: number): Promise<Position[]> =>
  database.run((orm) =>
    orm
      .select(PLACE)
      .from(forecastCache)
      .where(isUseful(now))
      .orderBy(desc(forecastCache.fetchedAt)),
  );

/** Roughly where the pilot last looked at the weather. */
export const findLastForecastPlace = async (
  database: Database,
  now: number,
): Promise<Position | null> => (await listPlaces(database, now))[0] ?? null;

/** The cell's own forecast, or else the nearest one close by. */
export const findForecastNear = async (
  database: Database,
  cell: Position,
  now: number,
): Promise<Forecast | null> => {
  const nearest = (await listPlaces(database, now))
    .filter((place) => distanceM(place, cell) <= NEARBY_M)
    .sort((a, b) => distanceM(a, cell) - distanceM(b, cell))
    .slice(0, 1);
  return (await findForecasts(database, nearest, now))[0] ?? null;
};

/** Also forgets those that have run out. */
export const saveForecasts = (
  database: Database,
  forecasts: Forecast[],
  now: number,
): Promise<void> =>
  database.transaction(async (orm) => {
    await orm.delete(forecastCache).where(lte(forecastCache.fetchedAt, toIso(now - USEFUL_FOR_MS)));
    await orm
      .insert(forecastCache)
      .values(forecasts)
      .onConflictDoUpdate({
        target: [PLACE.lat, PLACE.lon],
        set: {
          elevationM: sql`excluded.elevation_m`,
          fetchedAt: sql`excluded.fetched_at`,
          hourly: sql`excluded.hourly`,
        },
      });
  });
