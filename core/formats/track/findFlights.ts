import { analyseRecording } from "../../flight/analyse";
import { isNight } from "../../flight/daylight";
import { flightFigures, trimPoints } from "../../flight/figures";
import type { TrackPoint } from "../../flight/track";
import { blankFlight, type Flight } from "../../records/flight";
import { HOUR_MS } from "../../time";
import type { Progress } from "../progress";
import { Refusal } from "../refusal";
import type { LoggedFix, TrackLog } from "./trackLog";

/** Why a track waits in Review. */
export type Doubt = "noTakeoff" | "drive" | "cutOff";

/** `first` and `last` are the points at the trim markers. */
export type FoundFlight = {
  flight: Omit<Flight, "id">;
  points: TrackPoint[];
  first: TrackPoint;
  last: TrackPoint;
  doubt: Doubt | null;
};

// Longer than any loss of signal aloft, and shorter than from a morning's flight to the evening's.
const SWITCHED_OFF_MS = 2 * HOUR_MS;

/** A handheld keeps weeks of flying in one log. */
const splitRecordings = (fixes: readonly LoggedFix[]): LoggedFix[][] => {
  const recordings: LoggedFix[][] = [];
  let previous = -Infinity;
  for (const fix of [...fixes].sort((a, b) => a.t - b.t)) {
    if (fix.t - previous > SWITCHED_OFF_MS) recordings.push([]);
    recordings[recordings.length - 1]?.push(fix);
    previous = fix.t;
  }
  return recordings;
};

const doubtAbout = (
  found: ReturnType<typeof analyseRecording>,
  { extent }: TrackLog,
): Doubt | null => {
  if (extent === "trimmed") return null;
  if (found.takeoffAt === null) return "noTakeoff";
  if (found.isDrive) return "drive";
  return extent === "cutOff" && !found.touchedDown ? "cutOff" : null;
};

const toFlight = (fixes: readonly LoggedFix[], log: TrackLog): FoundFlight | null => {
  const found = analyseRecording(fixes);
  const { points } = found;
  const isTrimmed = log.extent === "trimmed";
  const flown = isTrimmed ? points : trimPoints(points, found.takeoffAt, found.landingAt);
  const [first, last] = [flown[0], flown.at(-1)];
  if (!first || !last || first === last) return null;

  const doubt = doubtAbout(found, log);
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
  const recordings = splitRecordings(log.fixes);
  const found: FoundFlight[] = [];
  for (const [index, fixes] of recordings.entries()) {
    await progress(index / recordings.length);
    const flight = toFlight(fixes, log);
    if (flight) found.push(flight);
  }
  const flights = found.filter(({ doubt }) => doubt === null || doubt === "cutOff");
  if (flights.length > 0) return flights;
  const [longest] = found.sort((a, b) => b.points.length - a.points.length);
  if (!longest) throw new Refusal("This track is too short to be a flight.");
  return [longest];
};
