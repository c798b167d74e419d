import type { TrackSample } from "../../flight/track";
import { flightTitle } from "../../logbook/wording";
import type { Flight } from "../../records/flight";
import { toIso } from "../../time";
import { degrees, escapeXml, metres, XML_DECLARATION } from "./xmlWriting";

/** By these the importer knows a flight that a pilot has trimmed and named already. */
export const OWN_GPX = { creator: "Crownline", site: "Launch site", landingPlace: "Landing place" };

const pointElement = (tag: string, { lat, lon, altM, t }: TrackSample, more = "") =>
  `<${tag} lat="${degrees(lat)}" lon="${degrees(lon)}"><ele>${metres(altM)}</ele><time>${toIso(t)}</time>${more}</${tag}>\n`;

const waypoint = (point: TrackSample | undefined, name: string, type: string) =>
  point && name
    ? pointElement("wpt", point, `<name>${escapeXml(name)}</name><type>${type}</type>`)
    : "";

/** GPX 1.1 of the points from take-off to landing. */
export const writeGpx = (
  { site, landingPlace }: Pick<Flight, "site" | "landingPlace">,
  points: readonly TrackSample[],
  summary: string,
): string => `${XML_DECLARATION}
<gpx version="1.1" creator="${OWN_GPX.creator}" xmlns="http://www.topografix.com/GPX/1/1">
${waypoint(points[0], site, OWN_GPX.site)}${waypoint(points.at(-1), landingPlace, OWN_GPX.landingPlace)}<trk>
<name>${escapeXml(flightTitle({ site }))}</name>
<desc>${escapeXml(summary)}</desc>
<trkseg>
${points.map((point) => pointElement("trkpt", point)).join("")}</trkseg>
</trk>
</gpx>
`;
