// Reads a track or an overlay as the app's import does, and prints what it holds.
import { trimPoints } from "@crownline/core/flight/figures";
import { BAND_HEIGHT_M } from "@crownline/core/flight/bands";
import { measureWinds } from "@crownline/core/flight/winds";
import { readOverlay } from "@crownline/core/formats/overlay/readOverlay";
import type { FoundFlight } from "@crownline/core/formats/track/findFlights";
import { readTrackFile, trackFormatOf } from "@crownline/core/formats/track/readTrackFile";
import { toIso } from "@crownline/core/time";
import { readFile } from "node:fs/promises";
import { basename } from "node:path";
import { pickedFile, unwatched } from "../test/stand-ins/memoryFiles";

const describeFlight = ({ flight, points }: FoundFlight) => {
  const { takeoffAt, landingAt, landings, distanceM, maxAltM, maxClimbMs, maxSinkMs } = flight;
  const winds = measureWinds(trimPoints(points, takeoffAt, landingAt), BAND_HEIGHT_M.standard);
  return {
    takeoffAt: takeoffAt && toIso(takeoffAt),
    landingAt: landingAt && toIso(landingAt),
    autoStoppedAt: null,
    landings,
    distanceM,
    maxAltM,
    maxClimbMs,
    maxSinkMs,
    winds: winds.map(({ fromAltM, towardsDeg, speedMs }) => ({ fromAltM, towardsDeg, speedMs })),
  };
};

const inspectTrack = async (bytes: Uint8Array) => {
  const [first, ...later] = (await readTrackFile(pickedFile(bytes), unwatched)).map(describeFlight);
  return later.length > 0 ? { ...first, laterFlights: later } : first;
};

const inspectOverlay = (bytes: Uint8Array, name: string) => {
  const { features, counts, bounds } = readOverlay(bytes, name);
  const [west, south, east, north] = bounds;
  return {
    points: counts.point,
    lines: counts.line,
    polygons: counts.polygon,
    holes: features.flatMap(({ shapes }) => shapes).flatMap(({ holes }) => holes ?? []).length,
    west,
    south,
    east,
    north,
    firstName: features[0]?.name,
  };
};

const inspect = async (path: string | undefined) => {
  if (!path) throw new Error("Usage: npm run -s inspect -- FILE");
  const bytes = await readFile(path);
  return trackFormatOf(bytes) ? inspectTrack(bytes) : inspectOverlay(bytes, basename(path));
};

inspect(process.argv[2]).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: Error) => {
    console.log(JSON.stringify({ error: error.message }));
    process.exitCode = 1;
  },
);
