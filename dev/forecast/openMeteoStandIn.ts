// Made-up weather in the shape of Open-Meteo's replies: calm mornings, gusty afternoons, and
// winds that veer with height as they do in the simulated flight.
import { compassDegrees } from "@crownline/core/flight/geo";
import { pressureAbove, temperatureAbove } from "@crownline/core/flight/lift";
import type { Position } from "@crownline/core/flight/track";
import { HOUR_MS, SECOND_MS } from "@crownline/core/time";

const HOME = { lat: 52.63, lon: -0.7, groundM: 110 };
const DEFAULT_HOURS = 168;

const wave = (turns: number) => Math.sin(2 * Math.PI * turns);
const rounded = (value: number, decimals = 1) => Number(value.toFixed(decimals));

/** Low hills everywhere, and mountains where the Alps are. */
const groundAt = ({ lat, lon }: Position): number => {
  const hills = 40 * wave((lat - HOME.lat) * 2) + 30 * wave((lon - HOME.lon) * 1.3);
  const alps = 1600 * Math.exp(-((lat - 46.7) ** 2) - ((lon - 10.5) / 4) ** 2);
  return Math.round(HOME.groundM + hills + alps);
};

const weatherAt = (place: Position, t: number): Record<string, number> => {
  const hours = t / HOUR_MS;
  const [north, east] = [place.lat - HOME.lat, place.lon - HOME.lon];
  const warmth = wave((hours + place.lon / 15 - 9) / 24);
  const thermals = Math.max(0, warmth);
  const front = wave(hours / 61 - east / 20);
  const eddy = wave(north * 1.7 + hours / 37) * 0.5 + wave(east * 1.9 - north) * 0.5;
  const rainMm = Math.max(0, front - 0.93) * 20;
  const wind = (level: string, speedMs: number, fromDeg: number, swingDeg: number) => ({
    [`wind_speed_${level}`]: rounded(speedMs * (1 + 0.2 * front + 0.25 * eddy), 2),
    [`wind_direction_${level}`]: compassDegrees(Math.round(fromDeg + swingDeg * eddy + 8 * front)),
  });
  const qnhHpa = 1017 - 5 * front - Math.sin(north);
  const raisedM = Math.round((qnhHpa - 1013.25) * 8.3);
  return {
    ...wind("10m", 1.6 + 2.2 * thermals, 155, 24),
    ...wind("80m", 2.5 + 2 * thermals, 165, 18),
    ...wind("925hPa", 4, 252, 10),
    ...wind("850hPa", 6.2, 264, 6),
    ...wind("700hPa", 10, 275, 4),
    geopotential_height_925hPa: 762 + raisedM,
    geopotential_height_850hPa: 1457 + raisedM,
    geopotential_height_700hPa: 3012 + raisedM,
    wind_gusts_10m: rounded((2.6 + 5 * thermals) * (1 + 0.2 * front + 0.25 * eddy)),
    temperature_2m: rounded(temperatureAbove(14 + 5 * warmth, groundAt(place))),
    surface_pressure: rounded(pressureAbove(qnhHpa, groundAt(place))),
    precipitation: rounded(rainMm),
    visibility: Math.round((24 + 10 * warmth) / (1 + 3 * rainMm)) * 1000,
  };
};

export const openMeteoReply = (query: URLSearchParams, now: number): unknown => {
  const list = (name: string) => query.get(name)?.split(",") ?? [];
  const firstHour = now - (now % HOUR_MS);
  const times = Array.from(
    { length: Number(query.get("forecast_hours") ?? DEFAULT_HOURS) },
    (_, hour) => firstHour + hour * HOUR_MS,
  );
  const replies = list("latitude").map((latitude, index) => {
    const place = { lat: Number(latitude), lon: Number(list("longitude")[index]) };
    const hours = times.map((t) => weatherAt(place, t));
    const series = list("hourly").map((name) => [name, hours.map((hour) => hour[name] ?? null)]);
    return {
      latitude: place.lat,
      longitude: place.lon,
      elevation: groundAt(place),
      utc_offset_seconds: 0,
      timezone: "GMT",
      hourly: { time: times.map((t) => t / SECOND_MS), ...Object.fromEntries(series) },
    };
  });
  return replies.length === 1 ? replies[0] : replies;
};
