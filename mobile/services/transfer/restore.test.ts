import { Cancelled } from "@crownline/core/formats/progress";
import { Refusal } from "@crownline/core/formats/refusal";
import { blankFlight } from "@crownline/core/records/flight";
import { simulateHop } from "@crownline/dev/simulator/loggerFiles";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { contentOf, pickedFile, unwatched } from "../../../test/stand-ins/memoryFiles";
import { SAMPLE_RECORDS, SAMPLE_SETTINGS } from "../../../test/stand-ins/sampleRecords";
import { openNodeSqlite } from "../../../test/stand-ins/sqlite";
import { dumpTables, openTransferRig } from "../../../test/stand-ins/transferRig";
import { addFlight, findFlight } from "../storage/flights";
import { listOfflineAreas } from "../storage/offlineAreas";
import { loadPoints } from "../storage/trackPoints";
import { backupFile } from "./backup";
import { checkBackup, restoreBackup, settleRestore } from "./restore";

// Its notes take the file over several reads, which end inside letters.
const wordy = { ...blankFlight("wordy", "review", 0), notes: "佐賀".repeat(150_000) };
let backup;

beforeAll(async () => {
  const oldPhone = await openTransferRig();
  await oldPhone.fill([...SAMPLE_RECORDS, { type: "flight", value: wordy }], SAMPLE_SETTINGS);
  await oldPhone.connection.exec(
    "UPDATE offline_areas SET status = 'ready', problem = NULL, bytes = 9",
  );
  backup = await contentOf(backupFile(oldPhone, unwatched));
});

const openPhone = async (lasting) => {
  const phone = await openTransferRig(lasting);
  await addFlight(phone.database, blankFlight("own", "review", 0));
  return phone;
};
const stateOf = async ({ connection, settings }) => [
  await dumpTables(connection),
  settings.getState(),
];
const check = (phone, content = backup) => checkBackup(phone, pickedFile(content), unwatched);
const restore = async (phone, { content, progress = unwatched, withSharing = false } = {}) =>
  restoreBackup(phone, { ...(await check(phone, content)), withSharing }, progress);

const failureWithoutChange = async (phone, attempt) => {
  const before = await stateOf(phone);
  const error = await attempt().catch((thrown) => thrown);
  expect(await stateOf(phone)).toEqual(before);
  return error;
};

test("checking says what the file holds and what it would replace", async () => {
  const phone = await openPhone();
  await addFlight(phone.database, blankFlight("dawn", "review", 0));
  const before = await stateOf(phone);
  expect(await check(phone)).toMatchObject({
    inBackup: { flight: 2, balloon: 1, overlay: 1, offlineArea: 1 },
    onPhone: { flight: 2, balloon: 0 },
    flightsLost: 1,
    sharing: { shareWithCrew: true, groupCode: "MEADOW", serverUrl: "https://club.example" },
  });
  expect(await stateOf(phone)).toEqual(before);
});

test("restoring replaces the data, and leaves offline areas to download again", async () => {
  const phone = await openPhone();
  await restore(phone);
  expect(await findFlight(phone.database, "own")).toBeNull();
  expect(await findFlight(phone.database, "wordy")).toEqual(wordy);
  expect(await listOfflineAreas(phone.database)).toMatchObject([
    { status: "failed", problem: "missing", bytes: 0 },
  ]);
});

test("a file does not choose who sees the pilot's position", async () => {
  const phone = await openPhone();
  await restore(phone);
  expect(phone.settings.getState()).toEqual({
    ...SAMPLE_SETTINGS,
    shareWithCrew: false,
    groupCode: "",
    serverUrl: null,
  });
});

test("a backup that an editor has laid out and saved again is the same backup", async () => {
  const [plain, edited] = [await openPhone(), await openPhone()];
  await restore(plain);
  const laidOut = JSON.stringify(JSON.parse(backup), null, 2).replaceAll("\n", "\r\n");
  await restore(edited, { content: `\uFEFF${laidOut}` });
  expect(await stateOf(edited)).toEqual(await stateOf(plain));
});

test.each([
  ["cut off", "in a record", () => backup.slice(0, -200_000)],
  ["cut off", "between records", () => backup.slice(0, backup.lastIndexOf(",\n"))],
  ["not a Crownline backup", "when empty", () => ""],
  ["not a Crownline backup", "as other JSON", () => '[{"version":1,"flights":[]}]'],
  ["not a Crownline backup", "as a picture", () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47)],
  ["newer", "by its version", () => backup.replace('"version":1', '"version":2')],
  ["damaged", "by a wrong value", () => backup.replace('"volumeM3":2600', '"volumeM3":"big"')],
  ["damaged", "by a short column", () => backup.replace('"lat":[51.42,', '"lat":[')],
  ["damaged", "by a missing balloon", () => backup.replace('"id":"star"', '"id":"moon"')],
  ["damaged", "by a repeated flight", () => backup.replace('"id":"wordy"', '"id":"dawn"')],
  ["damaged", "by an impossible date", () => backup.replace(/"takeoffAt":\d+/, '"takeoffAt":1e20')],
])("a file that is %s %s changes nothing, and says why", async (cause, _how, content) => {
  const phone = await openPhone();
  const error = await failureWithoutChange(phone, () => check(phone, content()));
  expect(error).toBeInstanceOf(Refusal);
  expect(error.message).toContain(cause);
});

test("cancelling half-way changes nothing", async () => {
  const phone = await openPhone();
  const progress = async (done) => (done > 0.5 ? Promise.reject(new Cancelled()) : undefined);
  expect(await failureWithoutChange(phone, () => restore(phone, { progress }))).toBeInstanceOf(
    Cancelled,
  );
});

test("running out of space changes nothing", async () => {
  const phone = await openPhone();
  await phone.connection.exec("PRAGMA max_page_count = 60");
  const error = await failureWithoutChange(phone, () => restore(phone));
  expect((error.cause ?? error).code).toBe("SQLITE_FULL");
});

test("a kill half-way changes nothing, and the next start tells of it once", async () => {
  const [folder, atKill] = [0, 1].map(() => mkdtempSync(join(tmpdir(), "crownline-")));
  const phone = await openPhone({ connection: openNodeSqlite(join(folder, "db")) });
  const before = await stateOf(phone);
  // So that the unfinished transaction reaches the disk.
  await phone.connection.exec("PRAGMA cache_size = 2");
  await restore(phone, { progress: async () => cpSync(folder, atKill, { recursive: true }) });

  const restarted = await openTransferRig({ connection: openNodeSqlite(join(atKill, "db")) });
  expect([await settleRestore(restarted), await settleRestore(restarted)]).toEqual([true, false]);
  expect(await stateOf(restarted)).toEqual(before);
  for (const each of [folder, atKill]) rmSync(each, { recursive: true });
});

test("settings that were not written after the data are written at the next start", async () => {
  const phone = await openPhone();
  jest.spyOn(phone.keyValues, "setItem").mockRejectedValueOnce(new Error("killed"));
  await restore(phone, { withSharing: true });
  const restarted = await openTransferRig(phone);
  expect(restarted.settings.getState().units).toBe("metric");
  expect(await settleRestore(restarted)).toBe(false);
  expect(restarted.settings.getState()).toEqual(SAMPLE_SETTINGS);
});

test("a restore during a recording is refused, even if the file was checked before it", async () => {
  const phone = await openPhone();
  const checked = await check(phone);
  await phone.recorder.start({ balloon: null, passengers: 0 });
  await expect(check(phone)).rejects.toThrow("being recorded");
  const error = await failureWithoutChange(phone, () => restoreBackup(phone, checked, unwatched));
  expect(error.message).toContain("being recorded");
});

test("a flight that was backed up in the air comes back for review", async () => {
  const [aloft, phone] = [await openPhone(), await openPhone()];
  const id = await aloft.recorder.start({ balloon: null, passengers: 0 });
  await aloft.feed(simulateHop(aloft.clock.now()).slice(0, 300));
  await restore(phone, { content: await contentOf(backupFile(aloft, unwatched)) });
  expect(await findFlight(phone.database, id)).toMatchObject({ status: "review" });
  expect(await loadPoints(phone.database, id)).toEqual(await loadPoints(aloft.database, id));
  expect((await openTransferRig(phone)).recorder.recording.getState()).toBeNull();
});
