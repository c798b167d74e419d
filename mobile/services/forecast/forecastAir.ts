import type { Position } from "@crownline/core/flight/track";
import { Refusal } from "@crownline/core/formats/refusal";
import { fieldAir } from "@crownline/core/weather/fieldAir";
import { cellAt } from "@crownline/core/weather/grid";
import { hourAt } from "@crownline/core/weather/hours";
import type { Foundation } from "../foundation";
import { findForecastNear } from "../storage/forecastCache";
import { type ForecastParts, refreshForecasts } from "./refreshForecasts";

export type Launch = { place: Position; t: number };

/** Temperature and QNH for a launch, from the server or else from the cache. */
export const forecastAir = async (
  parts: ForecastParts & Pick<Foundation, "online">,
  { place, t }: Launch,
  fieldM: number,
) => {
  const cell = cellAt(place);
  const [fresh] = parts.online.getState()
    ? await refreshForecasts(parts, [cell]).catch(() => [])
    : [];
  const forecast = fresh ?? (await findForecastNear(parts.database, cell, parts.clock.now()));
  const hour = forecast && hourAt(forecast, t);
  if (!hour) {
    throw new Refusal(
      "No forecast cached, and none could be fetched. Type the temperature and QNH.",
    );
  }
  const air = fieldAir(hour, { forecastM: forecast.elevationM, fieldM });
  if (!air)
    throw new Refusal("The forecast for here has no temperature or pressure. Type them in.");
  return {
    ...air,
    t: Date.parse(hour.t),
    fetchedAt: forecast.fetchedAt,
    forecastM: forecast.elevationM,
  };
};
