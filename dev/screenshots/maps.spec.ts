import { dragOnMap, startDownload } from "../../test/browser/support/offlineMaps";
import { chooseOverlayFile, HAZARDS } from "../../test/browser/support/overlays";
import { manySmallShapes } from "../bench/overlayFiles";
import { expect, LONG_NAME, shoot, shootOnce, test } from "./scene";

test("overlays", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/overlays" });
  const { page, button } = pilot;
  await shoot(page, "overlays-empty");
  await chooseOverlayFile(pilot, "notes.txt", "Avoid the stud farm");
  await shootOnce(page, "overlays-refused");

  const files = [
    ["Sensitive_areas.kml", manySmallShapes()],
    [
      `${LONG_NAME}.kml`,
      HAZARDS.replace("</Document>", "<NetworkLink/><GroundOverlay/></Document>"),
    ],
  ] as const;
  for (const [index, [name, content]] of files.entries()) {
    await chooseOverlayFile(pilot, name, content);
    await expect(page.getByRole("switch")).toHaveCount(index + 1);
  }
  await pilot.open("/overlays");
  await shoot(page, "overlays");
  await button("Change colour").first().click();
  await shoot(page, "overlay-colour");
  await button("Close").click();

  await button("Show on map").last().click();
  await expect(page.getByText("Zoom in to see every")).toBeVisible();
  await shootOnce(page, "overlay-national");
  await button("Back").click();
  await button("Show on map").first().click();
  await page.locator('.leaflet-level-overlay-pane path[fill^="#7B1FA2"]').click({ force: true });
  await shoot(page, "overlay-shape");
  await button("Map layers").click();
  await shoot(page, "map-layers");
});

test("offline maps", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/offline-maps" });
  const { page, button } = pilot;
  await shoot(page, "offline-empty");
  await button("Add an area").click();
  await shoot(page, "offline-new");
  for (let step = 0; step < 3; step++) await button("Decrease closest zoom").click();
  await dragOnMap(page, [0.86, 0.8], [0.6, 0.6]);
  await startDownload(pilot, "Home valley");
  await expect(page.getByText(/^Ready/)).toBeVisible();

  await button("Add an area").click();
  await page.getByTestId("map").last().hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByText(/at most 30,000/)).toBeVisible();
  await shoot(page, "offline-too-large");
  await button("Go to my position").click();
  await dragOnMap(page, [0.14, 0.2], [0.55, 0.5]);
  await pilot.set({ signal: false });
  await startDownload(pilot, LONG_NAME);
  await shoot(page, "offline-waiting");
  await button("Cancel").click();
  await expect(button("Resume download")).toBeVisible();
  await pilot.set({ signal: true });
  await shoot(page, "offline-maps");
});
