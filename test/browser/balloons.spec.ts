import { expect, expectAccessible, test } from "./support/harness";
import { addBalloon } from "./support/balloons";

test("acceptance check 2: a balloon is listed, and is still there after reopening", async ({
  openPilot,
}) => {
  const pilot = await openPilot();
  await pilot.button("Balloons").click();
  await expect(pilot.page.getByText("No balloons yet")).toBeVisible();
  await addBalloon(pilot);

  await pilot.open("/balloons");
  await expect(pilot.button(/Morning Star/)).toContainText(/2,600 m³.*250 kg.*100 °C/);
  await expectAccessible(pilot.page);
});

test("each wrong field names its own fault, and leaving asks first", async ({ openPilot }) => {
  const { page, button } = await openPilot({ path: "/balloons/new" });
  await page.getByLabel("Envelope volume").fill("26");
  await page.getByLabel("Empty weight").fill("heavy");
  await expect(page.getByText("Enter 500 to 20,000 m³")).toBeVisible();
  await button("Save balloon").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Enter a name",
    "Enter 500 to 20,000 m³",
    "Enter a number",
    "Enter 50 to 150 °C",
  ]);
  await expectAccessible(page);

  await button("Back").click();
  await button("Keep editing").click();
  await expect(page.getByLabel("Empty weight")).toHaveValue("heavy");
  await button("Back").click();
  await button("Leave").click();
  await expect(button("Start recording")).toBeVisible();
});

test("saving in imperial units changes no figure that was not retyped", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/balloons" });
  const { page, button } = pilot;
  await addBalloon(pilot);
  await pilot.open("/settings");
  await page.getByRole("radio", { name: /Imperial/ }).click();
  await expect(page.getByText("328 ft")).toBeVisible();

  await pilot.open("/balloons");
  await button(/Morning Star/).click();
  await expect(page.getByLabel("Envelope volume (ft³)")).toHaveValue("91818");
  await page.getByLabel("Registration").fill("G-DAWN");
  await button("Save balloon").click();
  await expect(button(/G-DAWN/)).toContainText("212 °F");

  const stored = await page.evaluate(async () => {
    const { database } = await window.simulator.openRuntime();
    return database.run((_orm, sql) =>
      sql.query("SELECT volume_m3, empty_weight_kg FROM balloons", []),
    );
  });
  expect(stored).toEqual([[2600, 250]]);
});

test("deleting a balloon asks first", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/balloons" });
  await addBalloon(pilot);
  await pilot.button(/Morning Star/).click();
  await pilot.button("Delete balloon").click();
  await expect(pilot.page.getByRole("alertdialog", { name: "Delete Morning Star?" })).toBeVisible();
  await expectAccessible(pilot.page);
  await pilot.button("Delete").click();
  await expect(pilot.page.getByText("No balloons yet")).toBeVisible();
});
