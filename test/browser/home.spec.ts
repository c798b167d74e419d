import { holdToStop, startRecording } from "./support/flying";
import { expect, expectAccessible, test } from "./support/harness";

test("Home leads back to a recording, then to its review, then to the saved flight", async ({
  openPilot,
}) => {
  const { page, button, open } = await openPilot();
  await expect(page.getByText("No flights yet")).toBeVisible();
  await startRecording(page);
  await open("/");
  await expect(button("Back to flight")).toContainText(/Flying at \d+ m/);
  await button("Back to flight").click();
  await holdToStop(page);

  await button("Back").click();
  await button(/^Review your flight/).click();
  await page.getByRole("textbox", { name: "Launch site" }).fill("Mill field");
  await button("Save to logbook").click();
  await expect(button("Share flight")).toBeVisible();
  await button("Back").click();
  await expect(button(/^Review your flight/)).toBeHidden();
  await button(/Mill field/).click();
  await expect(button("Share flight")).toBeVisible();
});

test("with location denied, Start is disabled until it is allowed in the phone's settings", async ({
  openPilot,
}) => {
  const { button, set, phoneEvents } = await openPilot({ conditions: { permission: "denied" } });
  await expect(button("Start recording")).toBeDisabled();
  await button("Open settings").click();
  expect(await phoneEvents()).toEqual([expect.stringContaining("Opened the phone's settings")]);
  await set({ permission: "always" });
  await expect(button("Start recording")).toBeEnabled();
});

test("a crash in a screen is reported, stops no recording, and has a way back", async ({
  openPilot,
}) => {
  const { page, button, phoneEvents } = await openPilot();
  await startRecording(page);
  const storedPoints = () =>
    page.evaluate(async () => {
      const { database } = await window.simulator.openRuntime();
      return (await database.run((_orm, sql) => sql.query("SELECT t FROM track_points", [])))
        .length;
    });

  const repair = await page.evaluateHandle(() => {
    const working = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, "format");
    Object.defineProperty(Intl.NumberFormat.prototype, "format", { get: () => undefined });
    // React logs the error that it caught.
    console.error = console.warn;
    return () => void Object.defineProperty(Intl.NumberFormat.prototype, "format", working);
  });
  await expect(page.getByText("Your flight is still being recorded.")).toBeVisible();
  await repair.evaluate((undo) => undo());
  expect(await phoneEvents()).toContain("Crash report from screen");
  await expect.poll(storedPoints).toBeGreaterThan(await storedPoints());
  await expectAccessible(page);

  await button("Back to Home").click();
  await expect(button("Back to flight")).toBeVisible();
});
