import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileSharedBy } from "../../test/browser/support/files";
import {
  backUp,
  chooseBackup,
  hopOn,
  importFiles,
  mixedTrackFiles,
} from "../../test/browser/support/transfer";
import { loggerGpx } from "../simulator/loggerFiles";
import { expect, LONG_NAME, shoot, shootOnce, test } from "./scene";

test("share", async ({ openPilot }) => {
  const pilot = await openPilot();
  const { page, button } = pilot;
  await pilot.loadDemoData(4);
  await page.evaluate(async (name) => {
    const { database } = await window.simulator.openRuntime();
    await database.run((_orm, connection) =>
      connection.exec(`
        UPDATE flights SET site = '${name}', balloon_name = '${name}' WHERE id = 'demo-1';
        UPDATE flights SET max_alt_m = NULL, outline = '[]' WHERE id = 'demo-2';
        DELETE FROM track_points WHERE flight_id = 'demo-2'`),
    );
  }, LONG_NAME);

  for (const [index, name] of ["share", "share-long", "share-by-hand", "share-offline"].entries()) {
    await pilot.set({ signal: name !== "share-offline" });
    await pilot.open(`/flights/demo-${index}/share`);
    await expect(button("Share picture and summary")).toBeEnabled();
    await shoot(page, name);
    const { content } = await fileSharedBy(pilot, "Share picture and summary");
    await writeFile(join(__dirname, `../../screenshots/${name}.picture.png`), content);
  }
});

test("import, backup and restore", async ({ openPilot }) => {
  const settings = { shareWithCrew: true, groupCode: "MEADOW" };
  const oldPhone = await openPilot({ path: "/logbook", settings });
  await oldPhone.loadDemoData(6);
  const backup = await backUp(oldPhone);

  const pilot = await openPilot({ path: "/logbook" });
  const { page, button } = pilot;
  await button("Logbook menu").click();
  await shoot(page, "logbook-menu");
  await button("Close").click();
  await importFiles(pilot, { ...mixedTrackFiles(), [`${LONG_NAME}.gpx`]: loggerGpx(hopOn(4)) });
  await expect(button("Done")).toBeVisible();
  await shoot(page, "import-results");
  await button("Done").click();

  await chooseBackup(pilot, backup.subarray(0, 9000));
  await shoot(page, "restore-refused");
  await button("OK").click();
  await chooseBackup(pilot, backup);
  await expect(button("Replace all")).toBeVisible();
  await shoot(page, "restore-question");
  await button("Replace all").click();
  await expect(page.getByText("Backup restored")).toBeVisible();
  await shootOnce(page, "restore-done");

  const season = Array.from({ length: 200 }, (_, day) => [`${day}.gpx`, loggerGpx(hopOn(-day))]);
  await importFiles(pilot, Object.fromEntries(season));
  await shootOnce(page, "import-progress");
});
