import { Cancelled } from "@crownline/core/formats/progress";
import { DAY_MS } from "@crownline/core/time";
import { loggerGpx, loggerIgc, simulateHop } from "@crownline/dev/simulator/loggerFiles";
import { contentOf, pickedFile, unwatched } from "../../../test/stand-ins/memoryFiles";
import { SAMPLE_RECORDS } from "../../../test/stand-ins/sampleRecords";
import { openTransferRig } from "../../../test/stand-ins/transferRig";
import { findFlight, listSavedFlights } from "../storage/flights";
import { loadPoints } from "../storage/trackPoints";
import { importTracks } from "./importTracks";
import { spreadsheetFile } from "./spreadsheet";

const hopOn = (day) => simulateHop(Date.parse("2025-05-10T12:00:00Z") + day * DAY_MS);
const gpxOn = (day) => pickedFile(loggerGpx(hopOn(day)), `day${day}.gpx`);
const outcomes = (results) => results.map(({ outcome }) => outcome);

test("each of several files has its own result, and a bad one stops no other", async () => {
  const phone = await openTransferRig();
  const standing = pickedFile(loggerGpx(hopOn(2).slice(0, 100)));
  const results = await importTracks(
    phone,
    [gpxOn(1), pickedFile("notes"), gpxOn(0), standing],
    unwatched,
  );
  expect(outcomes(results)).toEqual(["added", "refused", "added", "toReview"]);
  expect(await findFlight(phone.database, results[0].flight.id)).toEqual(results[0].flight);
  expect((await loadPoints(phone.database, results[0].flight.id)).length).toBeGreaterThan(450);
  expect(phone.seen.crashes).toEqual([]);

  // Only saved flights reach the spreadsheet, oldest first.
  const [, ...rows] = (await contentOf(spreadsheetFile(phone))).trim().split("\r\n");
  expect(rows).toEqual([expect.stringContaining("day0.gpx"), expect.stringContaining("day1.gpx")]);
});

test("a flight already in the logbook is skipped, also from another logger", async () => {
  const phone = await openTransferRig();
  const files = [gpxOn(0), gpxOn(0), pickedFile(loggerIgc(hopOn(0).slice(320)))];
  expect(outcomes(await importTracks(phone, files, unwatched))).toEqual([
    "added",
    "alreadyLogged",
    "alreadyLogged",
  ]);
  expect(await listSavedFlights(phone.database)).toHaveLength(1);
});

test("a known balloon and launch site are filled in", async () => {
  const phone = await openTransferRig();
  await phone.fill(SAMPLE_RECORDS);
  const file = pickedFile(loggerIgc(hopOn(0), ["HFGIDGLIDERID:gstar"]));
  const [{ flight }] = await importTracks(phone, [file], unwatched);
  expect(flight).toMatchObject({
    balloonId: "star",
    balloonName: "Morning Star",
    balloonRegistration: "G-STAR",
    site: "Château-d’Œx",
    landingPlace: "",
  });
});

test("a track in Review is not called logged, and one that never flew keeps no flight out", async () => {
  const phone = await openTransferRig();
  const [{ t }] = hopOn(0);
  const standing = pickedFile(
    loggerGpx(simulateHop(t, 0, { legs: [{ kind: "stand", seconds: 900 }] })),
  );
  const cutOff = pickedFile(loggerGpx(hopOn(1)).slice(0, 60_000));
  const results = await importTracks(
    phone,
    [standing, standing, gpxOn(0), cutOff, gpxOn(1)],
    unwatched,
  );
  expect(results.map(({ outcome, doubt }) => doubt ?? outcome)).toEqual([
    "noTakeoff",
    "waitsAlready",
    "added",
    "cutOff",
    "waitsAlready",
  ]);
  expect(results[4].flight).toEqual(results[3].flight);
});

test("cancelling stops between two flights of a file, and importing again adds the rest", async () => {
  const phone = await openTransferRig();
  const files = [pickedFile(loggerGpx(hopOn(0), hopOn(1))), gpxOn(2), gpxOn(3)];
  const cancelAfterOne = async () => {
    if ((await listSavedFlights(phone.database)).length > 0) throw new Cancelled();
  };
  expect(await importTracks(phone, files, cancelAfterOne)).toMatchObject([
    { outcome: "added" },
    { outcome: "refused", reason: expect.stringContaining("Cancelled") },
  ]);
  expect(outcomes(await importTracks(phone, files, unwatched))).toEqual([
    "alreadyLogged",
    "added",
    "added",
    "added",
  ]);
  expect(phone.seen.crashes).toEqual([]);
});

test("an unforeseen failure is reported, and leaves no part of the flight", async () => {
  const phone = await openTransferRig();
  await phone.connection.exec("PRAGMA max_page_count = 1");
  const [{ reason }] = await importTracks(phone, [gpxOn(0)], unwatched);
  expect(reason).toContain("free space");
  expect(phone.seen.crashes).toMatchObject([{ area: "import" }]);
  expect(await listSavedFlights(phone.database)).toEqual([]);
});
