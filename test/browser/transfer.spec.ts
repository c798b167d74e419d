import { SAMPLE_KML } from "../stand-ins/sampleRecords";
import { addBalloon } from "./support/balloons";
import { pickFiles } from "./support/files";
import { expect, expectAccessible, test } from "./support/harness";
import { backUp, chooseBackup, importFiles, mixedTrackFiles } from "./support/transfer";

test("acceptance check 12: backup, reinstall and restore bring back flights, balloons and overlays", async ({
  openPilot,
}) => {
  const before = await openPilot({
    path: "/balloons",
    settings: { bandHeightM: 50, groupCode: "MEADOW" },
  });
  await addBalloon(before);
  await before.open("/overlays");
  await pickFiles(before, /^Import/, { "Hazards.kml": SAMPLE_KML });
  await expect(before.page.getByRole("group", { name: "Hazards" })).toBeVisible();
  await before.open("/logbook");
  await importFiles(before, mixedTrackFiles());
  await before.button("Done").click();
  const backup = await backUp(before);

  const after = await openPilot();
  const { page, button } = after;
  await button("Logbook").click();
  await chooseBackup(after, backup);
  await expect(
    page.getByRole("group", { name: "Flights: 0 on this phone, 3 in the backup" }),
  ).toBeVisible();
  await page.getByRole("switch", { name: "group MEADOW", checked: false }).click();
  await expectAccessible(page);
  await button("Restore").click();
  await expect(button(/Mill field/)).toBeVisible();
  const withoutDate = (file: Buffer) => String(file).replace(/"createdAt":[\d.]+/, "");
  expect(withoutDate(await backUp(after))).toBe(withoutDate(backup));

  await button("Back").click();
  await button("Balloons").click();
  await expect(button(/Morning Star/)).toBeVisible();
  await button("Back").click();
  await button("Overlays").click();
  await expect(page.getByRole("group", { name: "Hazards" })).toBeVisible();
});

test("importing several files tells what became of each", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/logbook" });
  const { page, button } = pilot;
  await importFiles(pilot, mixedTrackFiles());
  await expect(page.getByRole("dialog", { name: "2 flights added" })).toContainText(
    /packing list.*not a GPX or IGC.*inflation.*No take-off found.*1 May 2026 · 0:10 h.*dawn again.*Already in the logbook/,
  );
  await expectAccessible(page);
  await button("Review").click();
  await expect(page.getByRole("heading", { name: "Review flight" })).toBeVisible();
});

test("a tap beside the progress sheet does not cancel the work", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/logbook" });
  const { page } = pilot;
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    Blob.prototype.arrayBuffer = async function readAfterNextTap() {
      await new Promise((resolve) => addEventListener("click", () => setTimeout(resolve), true));
      return arrayBuffer.call(this);
    };
  });
  await importFiles(pilot, { "dawn.gpx": mixedTrackFiles()["dawn.gpx"] });
  await expect(page.getByRole("dialog", { name: "Importing tracks" })).toBeVisible();
  await expectAccessible(page);
  await page.mouse.click(195, 200);
  await expect(page.getByRole("dialog", { name: "1 flight added" })).toBeVisible();
});

test("a restore that is cut off, declined or out of space changes nothing", async ({
  openPilot,
}) => {
  const pilot = await openPilot({ path: "/logbook" });
  const { page, button } = pilot;
  const empty = await backUp(pilot);
  await importFiles(pilot, mixedTrackFiles());
  await button("Done").click();

  await chooseBackup(pilot, empty.subarray(0, -2));
  await expect(page.getByRole("dialog", { name: "Not restored" })).toContainText("cut off");
  await button("OK").click();

  await chooseBackup(pilot, empty);
  await expect(page.getByText("3 flights on this phone will be lost")).toBeVisible();
  await button("Cancel").click();

  await chooseBackup(pilot, empty);
  await pilot.set({ storageFull: true });
  await button("Replace all").click();
  await expect(page.getByRole("dialog", { name: "Not restored" })).toContainText("free space");
  await pilot.set({ storageFull: false });

  await pilot.open("/logbook");
  await expect(button(/Mill field/)).toBeVisible();
});
