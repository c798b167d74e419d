import { isNight } from "../../flight/daylight";
import { flightFigures, trimPoints } from "../../flight/figures";
import type { TrackPoint } from "../../flight/track";
import { blankFlight, type Flight } from "../../records/flight";
import { type Progress, stretch } from "../progress";
import { Refusal } from "../refusal";
import { type LogPart, splitLog } from "./splitLog";
import type { TrackLog } from "./trackLog";

/** Why a track waits in Review. */
export type Doubt = "noTakeoff" | "drive" | "level" | "cutOff";

/** `first` and `last` are the points at the trim markers. */
export type FoundFlight = {
  flight: Omit<Flight, "id">;
  points: TrackPoint[];
  first: TrackPoint;
  last: TrackPoint;
  doubt: Doubt | null;
};

const doubtAbout = (found: LogPart, { extent }: TrackLog, hasProven: boolean): Doubt | null => {
  if (extent === "trimmed") return null;
  if (found.takeoffAt === null) return "noTakeoff";
  if (found.isDrive) return "drive";
  if (hasProven && !found.isProven) return "level";
  return extent === "cutOff" && !found.touchedDown ? "cutOff" : null;
};

const toFlight = (found: LogPart, log: TrackLog, doubt: Doubt | null): FoundFlight | null => {
  const { points } = found;
  const isTrimmed = log.extent === "trimmed";
  const flown = isTrimmed ? points : trimPoints(points, found.takeoffAt, found.landingAt);
  const [first, last] = [flown[0], flown.at(-1)];
  if (!first || !last || first === last) return null;

  const tookOff = doubt !== "noTakeoff";
  const stoppedAt = (points.at(-1) ?? last).t;
  const flight = {
    ...blankFlight("", doubt ? "review" : "saved", (points[0] ?? first).t),
    ...flightFigures(points, first.t, last.t),
    stoppedAt,
    takeoffAt: tookOff ? first.t : null,
    landingAt: tookOff ? last.t : null,
    landings: Math.max(1, found.landings),
    night: isNight(first.t, first) || isNight(last.t, last),
    site: log.site,
    landingPlace: log.landingPlace,
    balloonRegistration: log.registration,
  };
  return { flight, points, first, last, doubt };
};

/** At least one flight, oldest first. Drives and rests count only where nothing else flew. */
export const findFlights = async (log: TrackLog, progress: Progress): Promise<FoundFlight[]> => {
  const parts = await splitLog(log, stretch(progress, 0, 0.9));
  const hasProven = parts.some(({ isProven }) => isProven);
  const found: FoundFlight[] = [];
  for (const [index, part] of parts.entries()) {
    await stretch(progress, 0.9, 1)(index / parts.length);
    const flight = toFlight(part, log, doubtAbout(part, log, hasProven));
    if (flight) found.push(flight);
  }
  const flights = found.filter(({ doubt }) => doubt !== "noTakeoff" && doubt !== "drive");
  if (flights.length > 0) return flights;
  const [longest] = found.sort((a, b) => b.points.length - a.points.length);
  if (!longest) throw new Refusal("This track is too short to be a flight.");
  return [longest];
};
