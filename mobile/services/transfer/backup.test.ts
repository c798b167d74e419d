import { settingsSchema } from "@crownline/core/records/settings";
import fc from "fast-check";
import { contentOf, pickedFile, unwatched } from "../../../test/stand-ins/memoryFiles";
import { SAMPLE_RECORDS, SAMPLE_SETTINGS } from "../../../test/stand-ins/sampleRecords";
import { dumpTables, openTransferRig } from "../../../test/stand-ins/transferRig";
import { backupFile } from "./backup";
import { checkBackup, restoreBackup } from "./restore";

const LEFT_OUT = {
  forecast_cache: "an old forecast must not replace today's",
  recordings: "resumes a recording on this phone",
  restores: "tells how a restore on this phone ended",
  shares: "holds write keys, with which anyone could post as the pilot",
};

const throughBackup = async (phone) => {
  const file = pickedFile(await contentOf(backupFile(phone, unwatched)));
  const wiped = await openTransferRig();
  const backup = await checkBackup(wiped, file, unwatched);
  await restoreBackup(wiped, { ...backup, withSharing: true }, unwatched);
  return wiped;
};

test("every table and column comes back, unless it is left out for a reason", async () => {
  const phone = await openTransferRig();
  await phone.fill(SAMPLE_RECORDS, SAMPLE_SETTINGS);
  const restored = await throughBackup(phone);
  const tables = await dumpTables(restored.connection);
  expect(
    Object.keys(tables)
      .filter((name) => tables[name].length === 0)
      .sort(),
  ).toEqual(Object.keys(LEFT_OUT));
  expect(tables).toEqual(await dumpTables(phone.connection));
  expect(restored.settings.getState()).toEqual(SAMPLE_SETTINGS);
});

test("the file is plain JSON that starts with its version, written a record at a time", async () => {
  const phone = await openTransferRig();
  await phone.fill(SAMPLE_RECORDS, SAMPLE_SETTINGS);
  const pieces = [];
  await backupFile(phone, unwatched).write(async (piece) => void pieces.push(piece));
  expect(pieces.length).toBeGreaterThan(SAMPLE_RECORDS.length);
  expect(JSON.parse(pieces.join(""))).toEqual([
    {
      format: "crownline-backup",
      version: 1,
      createdAt: phone.clock.now(),
      settings: SAMPLE_SETTINGS,
    },
    ...SAMPLE_RECORDS,
  ]);
});

const text = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'{}[]"\\,\n\r\uFEFF'),
    fc.string({ unit: "grapheme", maxLength: 3 }),
  ),
});
// JSON and SQLite both drop the sign of zero.
const number = fc.double({ min: -1e5, max: 1e5, noNaN: true }).map((value) => value + 0);
const time = fc.integer({ min: 0, max: 4e12 });

const like = (type, fields) => {
  const sample = SAMPLE_RECORDS.find((record) => record.type === type).value;
  return fc.record(fields).map((varied) => ({ type, value: { ...sample, ...varied } }));
};
const several = (make) =>
  fc
    .nat(4)
    .chain((count) =>
      fc.tuple(...Array.from({ length: count }, (_, id) => make(fc.constant(`${id}`)))),
    );

const track = (flightId) =>
  fc.nat(40).chain((length) => {
    const column = (value) => fc.array(value, { minLength: length, maxLength: length });
    return like("track", {
      flightId,
      t: fc
        .uniqueArray(time, { minLength: length, maxLength: length })
        .map((t) => [...t].sort((a, b) => a - b)),
      ...Object.fromEntries(
        ["lat", "lon", "altM", "gpsAltM", "accuracyM", "speedMs", "headingDeg"].map((name) => [
          name,
          column(number),
        ]),
      ),
      baroAltM: column(fc.option(number)),
      vSpeedMs: column(fc.option(number)),
    });
  });

const flight = (id, balloons) =>
  like("flight", {
    id,
    balloonId: fc.constantFrom(null, ...balloons.map(({ value }) => value.id)),
    status: fc.constantFrom("saved", "review"),
    takeoffAt: time,
    landingAt: time,
    site: text,
    notes: text,
    tethered: fc.boolean(),
    groupCode: fc.option(text),
    distanceM: number,
    maxAltM: fc.option(number),
    outline: fc.array(fc.tuple(number, number, number)),
  });

const records = several((id) =>
  like("balloon", { id, name: text, volumeM3: number, maxTakeoffMassKg: fc.option(number) }),
).chain((balloons) =>
  fc
    .tuple(
      several((id) => fc.tuple(flight(id, balloons), track(id))),
      several((id) => like("overlay", { id, name: text, visible: fc.boolean() })),
      several((id) => like("offlineArea", { id, name: text })),
    )
    .map((others) => [...balloons, ...others.flat(2)]),
);

const settings = fc
  .record({
    displayName: text,
    bandHeightM: fc.integer({ min: 25, max: 500 }),
    autoTrim: fc.boolean(),
  })
  .map((some) => settingsSchema.parse(some));

test("backup, wipe and restore gives equal data", () =>
  fc.assert(
    fc.asyncProperty(records, settings, async (someRecords, someSettings) => {
      const phone = await openTransferRig();
      await phone.fill(someRecords, someSettings);
      const restored = await throughBackup(phone);
      expect(await dumpTables(restored.connection)).toEqual(await dumpTables(phone.connection));
      expect(restored.settings.getState()).toEqual(someSettings);
    }),
    { seed: 12, numRuns: 40 },
  ));
