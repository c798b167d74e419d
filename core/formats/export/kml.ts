import { formatQuantity, formatValue } from "../../display/figures";
import type { Unit } from "../../display/units";
import { BAND_COLOURS } from "../../flight/bands";
import { type ColourRun, colourRuns } from "../../flight/colourRuns";
import type { TrackSample } from "../../flight/track";
import { flightTitle } from "../../logbook/wording";
import type { Flight } from "../../records/flight";
import { toIso } from "../../time";
import { degrees, escapeXml, metres, XML_DECLARATION } from "./xmlWriting";

type Bands = { bandHeightM: number; altitudeUnit: Unit };

/** KML writes a colour backwards: opacity, blue, green, red. */
const kmlColour = (colour: string, opacity: string) =>
  opacity + colour.replace(/#(..)(..)(..)/, "$3$2$1").toLowerCase();

const styleId = (colour: string) => `band-${colour.slice(1)}`;

// The polygon is the curtain that hangs from the line to the ground.
const bandStyle = (colour: string) =>
  `<Style id="${styleId(colour)}"><LineStyle><color>${kmlColour(colour, "ff")}</color><width>4</width></LineStyle><PolyStyle><color>${kmlColour(colour, "40")}</color></PolyStyle></Style>`;

const coordinate = ({ lon, lat, altM }: TrackSample, separator = ",") =>
  [degrees(lon), degrees(lat), metres(altM)].join(separator);

const pin = (point: TrackSample | undefined, event: string, place: string) =>
  point
    ? `<Placemark><name>${escapeXml(place ? `${event}: ${place}` : event)}</name><Point><coordinates>${coordinate(point)}</coordinates></Point></Placemark>`
    : "";

const bandLine = ({ band, colour, points }: ColourRun, { bandHeightM, altitudeUnit }: Bands) =>
  `<Placemark><name>${formatValue(band * bandHeightM, altitudeUnit)} to ${formatQuantity((band + 1) * bandHeightM, altitudeUnit)}</name><styleUrl>#${styleId(colour)}</styleUrl>
<LineString><extrude>1</extrude><altitudeMode>absolute</altitudeMode><coordinates>${points.map((point) => coordinate(point)).join(" ")}</coordinates></LineString></Placemark>`;

/**
 * The coloured lines carry no times, so the whole flight shows as the file opens. The times are in
 * a track with no line of its own, whose marker follows the globe's time slider. A description
 * is read as HTML, so its text is escaped twice.
 */
export const writeKml = (
  flight: Pick<Flight, "site" | "landingPlace" | "balloonName">,
  points: readonly TrackSample[],
  summary: string,
  bands: Bands,
): string => `${XML_DECLARATION}
<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">
<Document>
<name>${escapeXml(flightTitle(flight))}</name>
<description>${escapeXml(escapeXml(summary))}</description>
${BAND_COLOURS.map(bandStyle).join("\n")}
<Style id="marker"><LineStyle><color>00ffffff</color><width>0</width></LineStyle></Style>
${pin(points[0], "Take-off", flight.site)}
${pin(points.at(-1), "Landing", flight.landingPlace)}
<Folder>
<name>Track by altitude</name>
${colourRuns(points, bands.bandHeightM)
  .filter((run) => run.points.length > 1)
  .map((run) => bandLine(run, bands))
  .join("\n")}
</Folder>
<Placemark><name>${escapeXml(flight.balloonName || "Balloon")}</name><styleUrl>#marker</styleUrl>
<gx:Track><altitudeMode>absolute</altitudeMode>
${points.map(({ t }) => `<when>${toIso(t)}</when>`).join("\n")}
${points.map((point) => `<gx:coord>${coordinate(point, " ")}</gx:coord>`).join("\n")}
</gx:Track></Placemark>
</Document>
</kml>
`;
