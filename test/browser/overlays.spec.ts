import { manySmallShapes } from "../../dev/bench/overlayFiles";
import { expect, expectAccessible, test } from "./support/harness";
import { chooseOverlayFile, HAZARDS } from "./support/overlays";

const SHAPES = ".leaflet-level-overlay-pane path";

test("acceptance check 8: a KML's line and polygon are drawn, and a .txt is refused", async ({
  openPilot,
}) => {
  const pilot = await openPilot();
  const { page, button } = pilot;
  await button("Overlays").click();
  await chooseOverlayFile(pilot);
  await expect(page.getByRole("switch")).toHaveAccessibleName(
    "Local hazards, 1 zone · 1 line · 1 point",
  );

  await chooseOverlayFile(pilot, "notes.txt", "Avoid the stud farm");
  await expect(page.getByText("This is a text file, not a KML file.")).toBeVisible();
  await pilot.open("/overlays");
  await expect(page.getByRole("switch")).toHaveCount(1);
  await expectAccessible(page);

  await button("Back").click();
  await button("Map").click();
  await expect(page.locator(`${SHAPES}[fill="none"]`)).toBeVisible();
  await expect(page.locator(`${SHAPES}:not([fill="none"])`)).toBeVisible();
});

test("a tapped shape tells its name and description as plain text", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/overlays" });
  const { page, button } = pilot;
  await chooseOverlayFile(pilot);
  await button("Show on map").click();
  const card = page.getByRole("group", { name: "Overlay shape" });

  await page.locator(`${SHAPES}:not([fill="none"])`).click({ force: true });
  await expect(card).toContainText("Stud farm");
  await expect(card.getByText("Mares")).toHaveText("Mares & foals Keep above 1,500 ft");
  await page.getByRole("img", { name: "Target 1" }).click();
  await expect(card).toContainText("Target 1");
});

test("an overlay can be renamed, recoloured, hidden and deleted", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/overlays" });
  const { page, button } = pilot;
  await chooseOverlayFile(
    pilot,
    "a.kml",
    HAZARDS.replace("<Placemark>", "<NetworkLink/><Placemark>"),
  );
  await expect(page.getByText("Left out 1 network link.")).toBeVisible();
  await button("Rename overlay").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Club <zones>");
  await button("Save").click();
  await button("Change colour").click();
  await page.getByRole("radio", { name: "Blue" }).click();
  await button("Show on map").click();
  await expect(page.locator(`${SHAPES}[stroke="#1565C0"]`)).toHaveCount(2);

  await button("Map layers").click();
  await page.getByRole("switch", { name: "Club <zones>" }).click();
  await expect(page.locator(SHAPES)).toHaveCount(0);
  await button(/^Overlays/).click();
  await button("Show on map").click();
  await expect(button("Map layers")).toBeVisible();
  await expect(page.locator(SHAPES)).toHaveCount(2);

  await button("Back").click();
  await button("Delete overlay").click();
  await button("Delete").click();
  await expect(page.getByText("No overlays yet")).toBeVisible();
});

test("a full disk is shown and reported, and no overlay is added", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/overlays" });
  await pilot.set({ storageFull: true });
  await chooseOverlayFile(pilot);
  await expect(pilot.page.getByText("This file could not be imported.")).toBeVisible();
  await expect(pilot.page.getByText("No overlays yet")).toBeVisible();
  expect(JSON.stringify(await pilot.phoneEvents())).toContain("import");
});

test("a switch that cannot be saved goes back, and says so", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/overlays" });
  const shown = pilot.page.getByRole("switch", { name: "Local hazards" });
  await chooseOverlayFile(pilot);
  await expect(shown).toBeChecked();
  await pilot.set({ storageFull: true });
  await shown.click();
  await expect(pilot.page.getByText("could not be saved")).toBeVisible();
  await expect(shown).toBeChecked();
});

test("the map gets only part of a national file, and says so", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/overlays" });
  await chooseOverlayFile(pilot, "National.kml", manySmallShapes());
  await pilot.button("Show on map").click();
  await expect(pilot.page.locator(SHAPES)).toHaveCount(400);
  await expect(pilot.page.getByText("Zoom in to see every")).toBeVisible();
});
