import { Parser } from "saxen";
import { DAY_MS, HOUR_MS } from "../../time";
import { OWN_GPX } from "../export/gpx";
import type { Progress } from "../progress";
import { Refusal } from "../refusal";
import { loggedFix, type TrackLog } from "./trackLog";

const CHUNK_LETTERS = 128 * 1024;

/** Some loggers write numbers in their own locale. NaN for anything else. */
const toNumber = (text = "") => (text.trim() ? Number(text.replace(",", ".")) : NaN);

const TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** A GPX time with no zone is UTC, where `Date.parse` would take the phone's. */
const toTime = (text: string): number => {
  const [, date, time, fraction, zoneHours, zoneMinutes = "00"] = TIME.exec(text.trim()) ?? [];
  const zone = zoneHours ? `${zoneHours}:${zoneMinutes}` : "Z";
  return Date.parse(`${date}T${time}${zone}`) + Math.round(Number(`0.${fraction ?? 0}`) * 1000);
};

/** Some loggers keep the date on which they were switched on, so midnight steps back a day. */
const pastMidnight = (t: number, previous: number): number =>
  previous - t > 20 * HOUR_MS ? t + DAY_MS * Math.round((previous - t) / DAY_MS) : t;

const localName = (name: string) => name.slice(name.indexOf(":") + 1);

/** Reads as a stream: the document tree of a large file would not fit in a phone's memory. */
export const readGpx = async (xml: string, progress: Progress): Promise<TrackLog> => {
  const log: TrackLog = {
    fixes: [],
    site: "",
    landingPlace: "",
    registration: "",
    extent: "cutOff",
  };
  const path: string[] = [];
  let isOwn = false;
  let fix = loggedFix(NaN, NaN);
  let previousTime = NaN;
  let waypointName = "";
  let text = "";

  const parser = new Parser();
  parser.on("openTag", (tag, attributes) => {
    const name = localName(tag);
    if (name === "trkpt") {
      const { lat, lon } = attributes();
      fix = loggedFix(toNumber(lat), toNumber(lon));
    } else if (name === "trk") previousTime = NaN;
    else if (name === "gpx") isOwn = attributes().creator === OWN_GPX.creator;
    path.push(name);
    text = "";
  });
  parser.on("text", (more, decodeEntities) => (text += decodeEntities(more)));
  parser.on("cdata", (more) => (text += more));
  parser.on("closeTag", () => {
    const name = path.pop();
    const parent = path[path.length - 1];
    if (parent === "trkpt") {
      if (name === "ele") fix.altM = toNumber(text);
      else if (name === "time") fix.t = pastMidnight(toTime(text), previousTime);
    } else if (name === "trkpt") {
      log.fixes.push(fix);
      previousTime = fix.t || previousTime;
    } else if (parent === "wpt") {
      if (name === "name") waypointName = text.trim();
      else if (text === OWN_GPX.site) log.site = waypointName;
      else if (text === OWN_GPX.landingPlace) log.landingPlace = waypointName;
    } else if (name === "gpx") log.extent = isOwn ? "trimmed" : "whole";
  });
  parser.on("error", () => {
    if (log.extent !== "cutOff") return;
    throw new Refusal("This GPX file is damaged. Export it again from the logger.");
  });

  // The parser is never told of the end, so a logger that lost power keeps the points it wrote.
  for (let start = 0; start < xml.length; start += CHUNK_LETTERS) {
    await progress(start / xml.length);
    parser.write(xml.slice(start, start + CHUNK_LETTERS));
  }
  return log;
};
