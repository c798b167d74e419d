import IgcParser from "igc-parser";
import { standardPressureHpa } from "../../flight/atmosphere";
import { Refusal } from "../refusal";
import { loggedFix, type TrackLog } from "./trackLog";

const parse = (text: string) => {
  try {
    return IgcParser.parse(text.replace(/\r\n?/g, "\n"), { lenient: true });
  } catch {
    throw new Refusal("This IGC file lacks its first lines, which give the logger and the date.");
  }
};

// What loggers write in a header that nobody filled in.
const UNSET = /^(nkn|nil|none|n\/?a|unknown|not.set|undefined|[-?0 ]+)$/i;
const filledIn = (header: string | null | undefined) =>
  header && !UNSET.test(header) ? header : "";

export const readIgc = (text: string): TrackLog => {
  const { fixes, site, registration } = parse(text);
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
    extent: "whole",
  };
};
