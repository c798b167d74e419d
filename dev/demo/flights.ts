import { sunTimes } from "@crownline/core/flight/daylight";
import { flightFigures } from "@crownline/core/flight/figures";
import { blankFlight, type Flight } from "@crownline/core/records/flight";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@crownline/core/time";
import type { Foundation } from "@crownline/mobile/services/foundation";
import { balloons } from "@crownline/mobile/services/storage/tables/balloons";
import { flights } from "@crownline/mobile/services/storage/tables/flights";
import { insertPoints } from "@crownline/mobile/services/storage/trackPoints";
import { like } from "drizzle-orm";
import { seededRandom } from "../simulator/random";
import { DEMO_BALLOONS } from "./fleet";
import { demoTrack, GROUND_SECONDS } from "./tracks";

type Some<Item> = readonly [Item, ...Item[]];

const SITES = [
  { name: "Manton meadow", lat: 52.63, lon: -0.7, altM: 85 },
  { name: "Showground", lat: 52.683, lon: -0.735, altM: 95 },
  { name: "Mill field", lat: 52.588, lon: -0.722, altM: 70 },
  { name: "Old airfield", lat: 52.632, lon: -0.61, altM: 105 },
  { name: "St Mary’s playing field", lat: 52.651, lon: -0.48, altM: 40 },
] as const;

const LANDING_PLACES = [
  "Top farm",
  "Stubble by the church",
  "Brook pasture",
  "Lodge farm",
  "Cricket ground",
  "Set-aside near the quarry",
  "",
] as const;

const WEATHER_NOTES = [
  "Veers right above 300 m.",
  "Mist in the valley until seven.",
  "Calm on the ground, 12 knots aloft.",
  "Inversion at 250 m with good steerage below it.",
  "Thermals starting by the time we landed.",
  "Frost on the field and endless visibility.",
  "",
] as const;

const STORY_NOTES = [
  "",
  "Stand-up landing, crew already in the field.",
  "Low over the reservoir, ospreys fishing.",
  "Short drag on landing. Friendly farmer, gate by the barn.",
  "First flight for both passengers.",
  "Hare and hounds, marker 14 m from the cross.",
  "Long retrieve: locked gate and a muddy track.",
] as const;

// Simulating a flight takes far longer than storing one, so a long logbook repeats its tracks.
const DISTINCT_TRACKS = 48;
const ROWS_PER_INSERT = 250;

/** Favours the first items. */
const pick = <Item>(items: Some<Item>, chance: number): Item =>
  items[Math.floor(chance ** 1.6 * items.length)] ?? items[0];

const flyRoute = (seed: number) => {
  const site = pick<(typeof SITES)[number]>(SITES, seed === 0 ? 0 : seededRandom(-seed).uniform());
  const points = demoTrack(site, seed);
  const stoppedAt = points.at(-1)?.t ?? 0;
  const takeoffAt = GROUND_SECONDS * SECOND_MS;
  const landingAt = stoppedAt - takeoffAt;
  const figures = flightFigures(points, takeoffAt, landingAt);
  return { site, points, takeoffAt, landingAt, stoppedAt, figures };
};

type Options = {
  count?: number;
  /** How many of the newest flights get their points. The others have only an outline. */
  withPoints?: number;
};

/** Adds three balloons and saved flights from yesterday back, over two years or more. */
export const seedFlights = async (
  { database, clock }: Pick<Foundation, "database" | "clock">,
  { count = 48, withPoints = 12 }: Options = {},
): Promise<void> => {
  const routes: ReturnType<typeof flyRoute>[] = [];
  const days = Math.max(730, 2 * count);

  const logbook = Array.from({ length: count }, (_, index) => {
    const { uniform } = seededRandom(1000 + index);
    const route = (routes[index % DISTINCT_TRACKS] ??= flyRoute(index));
    const daysAgo = 1 + Math.floor((index + (index === 0 ? 0 : uniform() / 2)) * (days / count));
    const day = new Date(clock.now() - daysAgo * DAY_MS).setUTCHours(12, 0, 0, 0);
    const { sunrise, sunset } = sunTimes(day, route.site);
    const margin = Math.round(10 + 25 * uniform()) * MINUTE_MS;
    const startedAt =
      uniform() < 0.6 ? (sunrise ?? day) + margin : (sunset ?? day) - margin - route.landingAt;
    const balloon = pick(DEMO_BALLOONS, index === 0 ? 0 : uniform() ** 1.5);
    const flight: Flight = {
      ...blankFlight(`demo-${index}`, "saved", startedAt),
      ...route.figures,
      takeoffAt: startedAt + route.takeoffAt,
      landingAt: startedAt + route.landingAt,
      stoppedAt: startedAt + route.stoppedAt,
      landings: pick([1, 1, 1, 1, 2], uniform()),
      balloonId: balloon.id,
      balloonName: balloon.name,
      balloonRegistration: balloon.registration,
      passengers: pick([3, 2, 1, 0], uniform()),
      site: route.site.name,
      landingPlace: pick<string>(LANDING_PLACES, uniform()),
      notes:
        `${pick<string>(WEATHER_NOTES, uniform())} ${pick<string>(STORY_NOTES, uniform())}`.trim(),
      pilotFunction: index > 0.9 * count ? "dual" : "inCommand",
    };
    return { flight, route };
  });

  await database.transaction(async (orm, connection) => {
    await orm.insert(balloons).values(DEMO_BALLOONS).onConflictDoNothing();
    await orm.delete(flights).where(like(flights.id, "demo-%"));
    for (let start = 0; start < count; start += ROWS_PER_INSERT) {
      const rows = logbook.slice(start, start + ROWS_PER_INSERT);
      await orm.insert(flights).values(rows.map(({ flight }) => flight));
    }
    for (const { flight, route } of logbook.slice(0, withPoints)) {
      const points = route.points.map((point) => ({ ...point, t: flight.startedAt + point.t }));
      await insertPoints(connection, flight.id, points);
    }
  });
};
