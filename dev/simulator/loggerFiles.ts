import { pressureAltitudeM } from "@crownline/core/flight/atmosphere";
import { toIso } from "@crownline/core/time";
import { type FlightPlan, type Reading, simulateFlight } from "./flight";

export const STANDING_SECONDS = 200;

/** Stands, flies up through four bands and down again, and stands. */
export const simulateHop = (
  startAt: number,
  flyingSeconds = 600,
  more?: Partial<FlightPlan>,
): Reading[] =>
  simulateFlight({
    startAt,
    launch: { lat: 51.42, lon: -1.76, altM: 130 },
    winds: [
      { fromAltM: 0, towardsDeg: 20, speedMs: 3 },
      { fromAltM: 300, towardsDeg: 65, speedMs: 4.5 },
    ],
    legs: [
      { kind: "stand", seconds: STANDING_SECONDS },
      { kind: "fly", seconds: flyingSeconds / 2, toAltM: 460 },
      { kind: "fly", seconds: flyingSeconds / 2, toAltM: 130 },
      { kind: "stand", seconds: STANDING_SECONDS },
    ],
    ...more,
  });

/** As a handheld writes it, with one track for each list of readings. */
export const loggerGpx = (...tracks: Reading[][]): string => {
  const point = ({
    lat,
    lon,
    altM,
    t,
  }: Reading) => `      <trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">
        <ele>${altM.toFixed(2)}</ele>
        <time>${toIso(t).replace(".000", "")}</time>
      </trkpt>\n`;
  const track = (readings: Reading[]) =>
    `  <trk>\n    <name>ACTIVE LOG</name>\n    <trkseg>\n${readings.map(point).join("")}    </trkseg>\n  </trk>\n`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Handheld" xmlns="http://www.topografix.com/GPX/1/1">
${tracks.map(track).join("")}</gpx>\n`;
};

const digits = (value: number, count: number) => String(Math.round(value)).padStart(count, "0");

const igcAngle = (degrees: number, count: number, [positive, negative]: string) => {
  const thousandthMinutes = Math.round(Math.abs(degrees) * 60_000);
  return `${digits(Math.floor(thousandthMinutes / 60_000), count)}${digits(thousandthMinutes % 60_000, 5)}${degrees < 0 ? negative : positive}`;
};

export const loggerIgc = (readings: Reading[], headers: string[] = []): string => {
  const fix = ({ t, lat, lon, altM, pressureHpa }: Reading) =>
    `B${toIso(t).slice(11, 19).replaceAll(":", "")}${igcAngle(lat, 2, "NS")}${igcAngle(lon, 3, "EW")}A${digits(pressureHpa ? pressureAltitudeM(pressureHpa) : 0, 5)}${digits(altM, 5)}`;
  const date = toIso(readings[0]?.t ?? 0).replace(/^..(..)-(..)-(..).*/, "$3$2$1");
  return ["AXXX001", `HFDTE${date}`, ...headers, ...readings.map(fix), ""].join("\r\n");
};
