import type { Position } from "@crownline/core/flight/track";
import { Cancelled, type Progress, stretch } from "@crownline/core/formats/progress";
import { Refusal } from "@crownline/core/formats/refusal";
import type { Doubt, FoundFlight } from "@crownline/core/formats/track/findFlights";
import { readTrackFile } from "@crownline/core/formats/track/readTrackFile";
import { type NamedPlace, namesNear } from "@crownline/core/logbook/places";
import type { Balloon } from "@crownline/core/records/balloon";
import type { Flight } from "@crownline/core/records/flight";
import type { PickedFile } from "../../types/files";
import type { Foundation } from "../foundation";
import { listBalloons } from "../storage/balloons";
import { listNamedPlaces } from "../storage/flights";
import { addFlightUnlessLogged } from "../storage/transferredFlights";

type Needs = Pick<Foundation, "database" | "newId" | "crashReports">;

export type ImportResult = { fileName: string } & (
  | { outcome: "added" | "alreadyLogged"; flight: Flight }
  | { outcome: "toReview"; flight: Flight; doubt: Doubt | "waitsAlready" }
  | { outcome: "refused"; reason: string }
);

/** Of the time that a file takes. The rest goes on storing its flights. */
const READING_SHARE = 0.7;

const lettersOf = (registration: string) => registration.replace(/[\s-]/g, "").toUpperCase();

/** Fills in what the logbook knows already: the balloon, and the names of places flown before. */
const recognise = (
  { flight, first, last }: FoundFlight,
  balloons: readonly Balloon[],
  places: readonly NamedPlace[],
): FoundFlight["flight"] => {
  const letters = lettersOf(flight.balloonRegistration);
  const balloon = balloons.find(
    (each) => letters !== "" && lettersOf(each.registration) === letters,
  );
  const nameAt = (position: Position) => namesNear(position, places)[0] ?? "";
  return {
    ...flight,
    site: flight.site || nameAt(first),
    landingPlace: flight.landingPlace || nameAt(last),
    ...(balloon && {
      balloonId: balloon.id,
      balloonName: balloon.name,
      balloonRegistration: balloon.registration,
    }),
  };
};

/** A result for each flight found or file refused. Cancelling keeps the flights added so far. */
export const importTracks = async (
  { database, newId, crashReports }: Needs,
  files: readonly PickedFile[],
  progress: Progress,
): Promise<ImportResult[]> => {
  const [balloons, places] = await Promise.all([listBalloons(database), listNamedPlaces(database)]);
  const results: ImportResult[] = [];

  const reasonFor = (error: unknown): string => {
    if (error instanceof Refusal) return error.message;
    if (error instanceof Cancelled) return "Cancelled here. Pick the same files again to go on.";
    crashReports.report(error, "import");
    return "This file could not be read or saved. Check that the phone has free space.";
  };

  const add = async (found: FoundFlight, fileName: string): Promise<ImportResult> => {
    const notes = `Imported from ${fileName}`;
    const flight = { ...recognise(found, balloons, places), id: newId(), notes };
    const logged = await addFlightUnlessLogged(database, flight, found.points);
    if (logged?.status === "review") {
      return { fileName, flight: logged, outcome: "toReview", doubt: "waitsAlready" };
    }
    if (logged) return { fileName, flight, outcome: "alreadyLogged" };
    const { doubt } = found;
    return doubt
      ? { fileName, flight, outcome: "toReview", doubt }
      : { fileName, flight, outcome: "added" };
  };

  for (const [index, file] of files.entries()) {
    const fileProgress = stretch(progress, index / files.length, (index + 1) / files.length);
    try {
      const flights = await readTrackFile(file, stretch(fileProgress, 0, READING_SHARE));
      for (const [stored, found] of flights.entries()) {
        await stretch(fileProgress, READING_SHARE, 1)(stored / flights.length);
        results.push(await add(found, file.name));
      }
    } catch (error) {
      results.push({ fileName: file.name, outcome: "refused", reason: reasonFor(error) });
      if (error instanceof Cancelled) break;
    }
  }
  return results;
};
