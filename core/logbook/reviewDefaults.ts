import { isNight } from "../flight/daylight";
import type { TrackSample } from "../flight/track";
import type { Flight } from "../records/flight";
import { type NamedPlace, namesNear } from "./places";
import { type FlightTimes, pointNear, startingTimes } from "./times";

/** The flight as Review first shows it, with what the track and earlier flights can tell filled in. */
export const withReviewDefaults = (
  flight: Flight,
  recording: readonly TrackSample[],
  places: readonly NamedPlace[],
  autoTrim: boolean,
): Flight & FlightTimes => {
  const found = startingTimes(flight, recording, true);
  const ends = [found.takeoffAt, found.landingAt].flatMap((t) => pointNear(recording, t) ?? []);
  const [site = "", landingPlace = ""] = ends.map((end) => namesNear(end, places)[0]);
  return {
    ...flight,
    ...startingTimes(flight, recording, autoTrim),
    site: flight.site || site,
    landingPlace: flight.landingPlace || landingPlace,
    night: flight.night || ends.some((end) => isNight(end.t, end)),
  };
};
