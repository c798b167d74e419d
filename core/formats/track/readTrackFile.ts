import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import type { ByteSource } from "../byteSource";
import { type Progress, stretch } from "../progress";
import { Refusal } from "../refusal";
import { xmlText } from "../xml";
import { findFlights, type FoundFlight } from "./findFlights";
import { readGpx } from "./gpx";
import { readIgc } from "./igc";
import type { LoggedFix, TrackLog } from "./trackLog";

const MAX_FILE_MB = 30;

// Loggers write -9999, 32767 or 1e25 for an altitude that they don't know.
const ALTITUDE_M = { min: -900, max: 25_000 };

const OPENING_BYTES = 8192;

/** Judged by content, since names and types get lost on the way to a phone. */
export const trackFormatOf = (bytes: Uint8Array): "gpx" | "igc" | null => {
  const opening = legacyHookDecode(bytes.subarray(0, OPENING_BYTES));
  if (/<(\w+:)?gpx[\s>]/.test(opening)) return "gpx";
  return /^\s*(HFDTE|B\d{13}[NS])/m.test(opening) ? "igc" : null;
};

const keep = (fixes: LoggedFix[], wanted: (fix: LoggedFix) => boolean, ifNone: string) => {
  const kept = fixes.filter(wanted);
  if (kept.length < 2) throw new Refusal(ifNone);
  return kept;
};

/** Every fix of the result has a position, a time and an altitude. */
const readLog = async (bytes: Uint8Array, progress: Progress): Promise<TrackLog> => {
  if (bytes.length === 0) throw new Refusal("This file is empty.");
  const format = trackFormatOf(bytes);
  if (!format) throw new Refusal("This is not a GPX or IGC track.");
  const log =
    format === "gpx"
      ? await readGpx(xmlText(bytes, "GPX"), progress)
      : await readIgc(legacyHookDecode(bytes), progress);
  const placed = keep(
    log.fixes,
    ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
    "This file holds no recorded track. Waypoints and planned routes are not flights.",
  );
  const timed = keep(
    placed,
    ({ t }) => t > 0,
    "This track has no times that can be read. Export it again with its times.",
  );
  const fixes = keep(
    timed,
    ({ altM }) => altM !== null && altM > ALTITUDE_M.min && altM < ALTITUDE_M.max,
    "This track has no altitudes. Export it again with its altitudes.",
  );
  return { ...log, fixes };
};

/** The flights in a GPX or IGC file. Throws a Refusal if there is none. */
export const readTrackFile = async (
  file: ByteSource,
  progress: Progress,
): Promise<FoundFlight[]> => {
  await progress(0);
  if (file.sizeBytes > MAX_FILE_MB * 1024 * 1024) {
    throw new Refusal(`This file is over ${MAX_FILE_MB} MB. Export fewer flights at a time.`);
  }
  const log = await readLog(await file.read(0, file.sizeBytes), stretch(progress, 0, 0.25));
  return findFlights(log, stretch(progress, 0.25, 1));
};
