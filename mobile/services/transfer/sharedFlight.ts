import { formatDuration, formatQuantity } from "@crownline/core/display/figures";
import type { Units } from "@crownline/core/display/units";
import type { TrackSample } from "@crownline/core/flight/track";
import { fileName } from "@crownline/core/formats/export/fileName";
import { writeGpx } from "@crownline/core/formats/export/gpx";
import { writeKml } from "@crownline/core/formats/export/kml";
import type { Flight } from "@crownline/core/records/flight";
import type { OutgoingFile } from "../../types/files";
import { formatDate } from "../../utils/dates";

/** `track` runs from take-off to landing, so the drive from home is never shared. */
export type SharedFlight = {
  flight: Flight;
  track: readonly TrackSample[];
  units: Units;
  bandHeightM: number;
};

export const flownAt = (flight: Flight): number => flight.takeoffAt ?? flight.startedAt;

export const flownMs = (flight: Flight): number =>
  (flight.landingAt ?? flownAt(flight)) - flownAt(flight);

export const sharedName = (flight: Flight, extension: string): string =>
  fileName(flight.site, flownAt(flight), extension);

/** Leaves out the notes, which the pilot wrote for nobody else. */
export const flightSummary = ({ flight, units }: SharedFlight): string => {
  const { balloonName, site, landingPlace, distanceM, maxAltM, tethered } = flight;
  const story = [
    tethered ? "Tethered balloon flight" : "Balloon flight",
    balloonName && `in ${balloonName}`,
    site && `${tethered ? "at" : "from"} ${site}`,
    landingPlace && !tethered && `to ${landingPlace}`,
    `on ${formatDate(flownAt(flight))}`,
  ];
  const figures = [
    `${formatDuration(flownMs(flight))} h in the air`,
    distanceM > 0 && formatQuantity(distanceM, units.distance),
    maxAltM !== null && `up to ${formatQuantity(maxAltM, units.altitude)}`,
  ];
  return `${story.filter(Boolean).join(" ")}: ${figures.filter(Boolean).join(", ")}. Logged with Crownline.`;
};

export const kmlFile = (shared: SharedFlight): OutgoingFile => {
  const { flight, track, units, bandHeightM } = shared;
  const bands = { bandHeightM, altitudeUnit: units.altitude };
  return {
    name: sharedName(flight, "kml"),
    mimeType: "application/vnd.google-earth.kml+xml",
    write: (append) => append(writeKml(flight, track, flightSummary(shared), bands)),
  };
};

export const gpxFile = (shared: SharedFlight): OutgoingFile => ({
  name: sharedName(shared.flight, "gpx"),
  mimeType: "application/gpx+xml",
  write: (append) => append(writeGpx(shared.flight, shared.track, flightSummary(shared))),
});
