// Feeds a recorded flight to the real recorder and SQLite, on the file's own clock.
import { trimPoints } from "@crownline/core/flight/figures";
import { measureWinds } from "@crownline/core/flight/winds";
import { toIso } from "@crownline/core/time";
import { findFlight } from "@crownline/mobile/services/storage/flights";
import { loadPoints } from "@crownline/mobile/services/storage/trackPoints";
import { readFile } from "node:fs/promises";
import { createManualClock } from "../test/stand-ins/manualClock";
import { openRecorderRig } from "../test/stand-ins/recorderRig";
import { readReplayFile } from "./simulator/replayFile";

const isoOrNull = (t: number | null) => (t === null ? null : toIso(t));

const replay = async (path: string | undefined) => {
  if (!path) throw new Error("Usage: npm run -s replay -- FILE.csv");
  const readings = readReplayFile(await readFile(path, "utf8"));
  const { recorder, database, settings, feed } = await openRecorderRig({
    clock: createManualClock(readings[0]?.t),
  });
  const flightId = await recorder.start({ balloon: null, passengers: 0 });
  await feed(readings);
  const stoppedByItself = (await findFlight(database, flightId))?.status === "review";
  await recorder.stop();

  const flight = await findFlight(database, flightId);
  if (!flight) throw new Error("The recorder stored no flight.");
  const flown = trimPoints(
    await loadPoints(database, flightId),
    flight.takeoffAt,
    flight.landingAt,
  );
  return {
    takeoffAt: isoOrNull(flight.takeoffAt),
    landingAt: isoOrNull(flight.landingAt),
    autoStoppedAt: stoppedByItself ? isoOrNull(flight.stoppedAt) : null,
    landings: flight.landings,
    distanceM: flight.distanceM,
    maxAltM: flight.maxAltM,
    maxClimbMs: flight.maxClimbMs,
    maxSinkMs: flight.maxSinkMs,
    winds: measureWinds(flown, settings.getState().bandHeightM).map(
      ({ fromAltM, towardsDeg, speedMs }) => ({ fromAltM, towardsDeg, speedMs }),
    ),
  };
};

replay(process.argv[2]).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: Error) => {
    console.log(JSON.stringify({ error: error.message }));
    process.exitCode = 1;
  },
);
