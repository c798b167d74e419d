import type { Units } from "@crownline/core/display/units";
import { flightFigures } from "@crownline/core/flight/figures";
import type { TrackPoint } from "@crownline/core/flight/track";
import { type FlightTimes, timesByRecording, timesOnDay } from "@crownline/core/logbook/times";
import type { Balloon } from "@crownline/core/records/balloon";
import { type Flight, PILOT_FUNCTIONS } from "@crownline/core/records/flight";
import type { Control } from "react-hook-form";
import { boolean, type InferType, number, object, string } from "yup";
import type { Clock } from "../../types/system";
import { optionalQuantity, textUpTo } from "../../utils/fieldRules";

const DISTANCE_M = { min: 0, max: 10_000_000 };
const ALTITUDE_M = { min: -500, max: 22_000 };

/** Stands for a balloon that has been deleted since, whose name the flight keeps. */
export const FORMER_BALLOON = "former";

export const hasTrack = (points: readonly TrackPoint[]): boolean => points.length > 1;

const loggedTimes = (fields: FlightTimes & { day: number }, points: readonly TrackPoint[]) =>
  hasTrack(points) ? timesByRecording(points, fields) : timesOnDay(fields.day, fields);

export const flightRules = (
  { distance, altitude }: Units,
  clock: Clock,
  points: readonly TrackPoint[],
) =>
  object({
    day: number().required(),
    takeoffAt: number()
      .required()
      .test(
        "past",
        "Take-off is in the future",
        (_, { parent }) => hasTrack(points) || loggedTimes(parent, points).takeoffAt <= clock.now(),
      ),
    landingAt: number()
      .required()
      .test("order", "Landing must be after take-off", (_, { parent }) => {
        const { takeoffAt, landingAt } = loggedTimes(parent, points);
        return landingAt > takeoffAt;
      }),
    distanceM: optionalQuantity(distance, DISTANCE_M),
    maxAltM: optionalQuantity(altitude, ALTITUDE_M),
    site: textUpTo(200),
    balloonId: string().defined().nullable(),
    passengers: number().required(),
    notes: textUpTo(20_000),
    landingPlace: textUpTo(200),
    landings: number().required(),
    pilotFunction: string().oneOf(PILOT_FUNCTIONS).required(),
    night: boolean().required(),
    tethered: boolean().required(),
  });

export type FlightFields = InferType<ReturnType<typeof flightRules>>;
export type FlightControl = Control<FlightFields>;

export const toFields = (flight: Flight & FlightTimes, isTracked: boolean): FlightFields => ({
  day: flight.takeoffAt,
  takeoffAt: flight.takeoffAt,
  landingAt: flight.landingAt,
  distanceM: isTracked ? null : flight.distanceM || null,
  maxAltM: isTracked ? null : flight.maxAltM,
  site: flight.site,
  balloonId:
    flight.balloonId ?? (flight.balloonName || flight.balloonRegistration ? FORMER_BALLOON : null),
  passengers: flight.passengers,
  notes: flight.notes,
  landingPlace: flight.landingPlace,
  landings: flight.landings,
  pilotFunction: flight.pilotFunction,
  night: flight.night,
  tethered: flight.tethered,
});

type BalloonFields = Pick<Flight, "balloonId" | "balloonName" | "balloonRegistration">;

/** A choice that is none of `balloons` leaves the flight with the balloon that it had. */
export const balloonChange = (
  id: string | null,
  { balloonId, balloonName, balloonRegistration }: BalloonFields,
  balloons: readonly Balloon[] = [],
): BalloonFields => {
  if (id === null) return { balloonId: null, balloonName: "", balloonRegistration: "" };
  const chosen = balloons.find((balloon) => balloon.id === id);
  return chosen
    ? { balloonId: id, balloonName: chosen.name, balloonRegistration: chosen.registration }
    : { balloonId, balloonName, balloonRegistration };
};

/** All but the balloon. With a track the figures follow from the times; without one they are as typed. */
export const toChange = (
  { day, balloonId: _, distanceM, maxAltM, ...fields }: FlightFields,
  points: readonly TrackPoint[],
): Partial<Flight> & FlightTimes => {
  const times = loggedTimes({ day, ...fields }, points);
  const figures = hasTrack(points)
    ? flightFigures(points, times.takeoffAt, times.landingAt)
    : { distanceM: distanceM ?? 0, maxAltM };
  return { ...fields, ...times, ...figures };
};
