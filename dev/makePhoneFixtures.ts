// Writes what this release stores on a phone to test/fixtures/phone-<version>/, for later releases
// to open. Run it as the last step before a release: npx tsx dev/makePhoneFixtures.ts
import { forecastSchema, WIND_LEVELS } from "@crownline/core/protocol/forecast";
import { roomIdOf } from "@crownline/core/protocol/keys";
import { toIso } from "@crownline/core/time";
import { SETTINGS_KEY } from "@crownline/mobile/services/settings";
import { saveShare } from "@crownline/mobile/services/storage/shares";
import { forecastCache } from "@crownline/mobile/services/storage/tables/forecastCache";
import { backupFile } from "@crownline/mobile/services/transfer/backup";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { version } from "../package.json";
import { createManualClock } from "../test/stand-ins/manualClock";
import { contentOf, unwatched } from "../test/stand-ins/memoryFiles";
import { SAMPLE_RECORDS, SAMPLE_SETTINGS } from "../test/stand-ins/sampleRecords";
import { openTransferRig } from "../test/stand-ins/transferRig";
import { simulateHop } from "./simulator/loggerFiles";

const NOW = Date.parse("2026-06-15T04:30:00Z");

const wind = { speedMs: 3.5, fromDeg: 200, altM: 800 };
const forecast = forecastSchema.parse({
  lat: 51.4,
  lon: -1.75,
  elevationM: 130,
  fetchedAt: toIso(NOW),
  hourly: [
    {
      t: toIso(NOW),
      winds: Object.fromEntries(WIND_LEVELS.map((level) => [level, wind])),
      belowGround: [],
      gustMs: 5,
      temperatureC: 11,
      surfacePressureHpa: 1001,
      rainMm: 0,
      visibilityM: null,
    },
  ],
});

const makeFixtures = async (folder: string) => {
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  const phone = await openTransferRig({ clock: createManualClock(NOW) });
  await phone.fill(SAMPLE_RECORDS, SAMPLE_SETTINGS);
  await writeFile(join(folder, "backup.json"), await contentOf(backupFile(phone, unwatched)));
  const stored = { [SETTINGS_KEY]: await phone.keyValues.getItem(SETTINGS_KEY) };
  await writeFile(join(folder, "key-values.json"), `${JSON.stringify(stored)}\n`);

  // The database also holds what a backup leaves out: a forecast, and a shared flight in the air.
  await phone.database.run((orm) => orm.insert(forecastCache).values(forecast));
  const flightId = await phone.recorder.start({ balloon: null, passengers: 1 });
  await phone.feed(simulateHop(NOW).slice(0, 360));
  await saveShare(phone.database, {
    writeKey: roomIdOf("fixture"),
    flightId,
    serverUrl: "https://club.example",
    withCrew: true,
    groupCode: "MEADOW",
    balloonName: "",
    stage: "sending",
    farewells: [],
  });
  await phone.connection.query("VACUUM INTO ?", [join(folder, "crownline.db")]);
  console.log(`Wrote ${folder}`);
};

void makeFixtures(join(__dirname, `../test/fixtures/phone-${version}`));
