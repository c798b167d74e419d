import type { Flight } from "../records/flight";

/** What the logbook lists, searches and adds up: a saved flight, without its heavier fields. */
export type ListedFlight = Pick<
  Flight,
  | "id"
  | "site"
  | "landingPlace"
  | "notes"
  | "balloonName"
  | "balloonRegistration"
  | "pilotFunction"
  | "distanceM"
  | "landings"
> & { takeoffAt: number; landingAt: number };
