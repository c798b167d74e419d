import IgcParser from "igc-parser";
import { standardPressureHpa } from "../../flight/atmosphere";
import { DAY_MS, HOUR_MS } from "../../time";
import type { Progress } from "../progress";
import { Refusal } from "../refusal";
import { loggedFix, type TrackLog } from "./trackLog";

const RECORDS_PER_STEP = 2000;

const parse = (lines: readonly string[]) => {
  try {
    return IgcParser.parse(lines.join("\n"), { lenient: true });
  } catch {
    throw new Refusal("This IGC file lacks its first lines, which give the logger and the date.");
  }
};

/** The parser takes only whole files, so each step gives it the headers again. */
const parseInSteps = async (lines: readonly string[], progress: Progress) => {
  const firstFix = lines.findIndex((line) => line.startsWith("B"));
  const headers = lines
    .slice(0, firstFix)
    .filter((line) => /^[AHI]/.test(line))
    .map((line) => line.replace(/^HFDTE\D*/, "HFDTE"));
  const records = lines.slice(firstFix);
  const file = parse(headers);
  for (let start = 0; start < records.length; start += RECORDS_PER_STEP) {
    await progress(start / records.length);
    const { fixes } = parse([...headers, ...records.slice(start, start + RECORDS_PER_STEP)]);
    // Each step begins on the file's date again, however many midnights have passed.
    const earliest = (file.fixes.at(-1)?.timestamp ?? 0) - HOUR_MS;
    const days = Math.max(0, Math.ceil((earliest - (fixes[0]?.timestamp ?? 0)) / DAY_MS));
    for (const fix of fixes) fix.timestamp += days * DAY_MS;
    file.fixes.push(...fixes);
  }
  return file;
};

// What loggers write in a header that nobody filled in, or letters that could not be read.
const UNSET = /^(nkn|nil|none|n\/?a|unknown|not.set|undefined|[-?0 ]+)$|\uFFFD/i;
const filledIn = (header: string | null | undefined) =>
  header && !UNSET.test(header) ? header : "";

export const readIgc = async (text: string, progress: Progress): Promise<TrackLog> => {
  const lines = text.split(/[\r\n]+/);
  const { fixes, site, registration } = await parseInSteps(lines, progress);
  // A "V" record has no GPS height, and may be stale. Some loggers write no other kind.
  const valid = fixes.filter((fix) => fix.valid);
  const usable = valid.length > 0 ? valid : fixes;
  // A column of zeros is a sensor that the logger lacks, but the parser gives null for every zero.
  const hasGps = usable.some((fix) => fix.gpsAltitude !== null);
  const hasPressure = usable.some((fix) => fix.pressureAltitude !== null);
  return {
    fixes: usable.map(({ timestamp, latitude, longitude, gpsAltitude, pressureAltitude }) => {
      const fix = loggedFix(latitude, longitude);
      fix.t = timestamp;
      if (hasGps || hasPressure) fix.altM = (hasGps ? gpsAltitude : pressureAltitude) ?? 0;
      if (hasPressure) fix.pressureHpa = standardPressureHpa(pressureAltitude ?? 0);
      return fix;
    }),
    site: filledIn(site),
    landingPlace: "",
    registration: filledIn(registration),
    extent: lines.at(-1)?.startsWith("B") ? "cutOff" : "whole",
  };
};
