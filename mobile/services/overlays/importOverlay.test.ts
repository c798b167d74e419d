import { overlaySchema } from "@crownline/core/records/overlay";
import { kmlDocument, placemark, point } from "../../../test/kml";
import { pickedFile } from "../../../test/stand-ins/memoryFiles";
import { openNodeSqlite } from "../../../test/stand-ins/sqlite";
import { openDatabase } from "../storage/database";
import { listOverlays, loadFeatures } from "../storage/overlays";
import { importOverlay } from "./importOverlay";

const TARGET = kmlDocument(placemark("Target 1", point("8.1,47.1")));

let phone;
beforeEach(async () => {
  let count = 0;
  phone = {
    database: await openDatabase(openNodeSqlite()),
    newId: () => `${++count}`,
    clock: { now: () => count },
  };
});

test("saves each file under its name, in a colour of its own", async () => {
  const first = await importOverlay(phone, pickedFile(TARGET, "Task_3_targets.KML"));
  await importOverlay(phone, pickedFile(TARGET, "More.kml"));
  const [newer, older] = await listOverlays(phone.database);
  expect([newer.name, older.name]).toEqual(["More", "Task 3 targets"]);
  expect(newer.colour).not.toBe(older.colour);
  expect(
    overlaySchema.parse({ ...older, features: await loadFeatures(phone.database, older.id) }),
  ).toEqual(first);
});

test("saves nothing of a file that is cut off", async () => {
  await expect(importOverlay(phone, pickedFile(TARGET.slice(0, -10), "a.kml"))).rejects.toThrow(
    "cut off",
  );
  expect(await listOverlays(phone.database)).toEqual([]);
});

test("refuses a huge file without reading it", async () => {
  const read = jest.fn();
  await expect(importOverlay(phone, { name: "film.mp4", sizeBytes: 2e9, read })).rejects.toThrow(
    "too large",
  );
  expect(read).not.toHaveBeenCalled();
});
