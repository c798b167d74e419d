import type { Page } from "@playwright/test";
import { folderTile } from "../stand-ins/tileFolder";
import { expect, expectAccessible, test } from "./support/harness";
import { dragOnMap, startDownload } from "./support/offlineMaps";

const tileCount = async (page: Page) =>
  Number((await page.getByRole("group", { name: /^Tiles/ }).innerText()).replace(/\D/g, ""));

/** The sources of the map's loaded pictures that cover the middle of the screen. */
const tilesInMiddle = (page: Page) =>
  page.locator(".leaflet-tile-pane img").evaluateAll((images: HTMLImageElement[]) =>
    images.flatMap((image) => {
      const { left, right, top, bottom } = image.getBoundingClientRect();
      const [x, y] = [innerWidth / 2, innerHeight / 2];
      const covers = left <= x && x < right && top <= y && y < bottom;
      return covers && image.naturalWidth > 0 ? image.src : [];
    }),
  );

test("acceptance check 9: a downloaded area shows on the Live Map in airplane mode", async ({
  openPilot,
}) => {
  const pilot = await openPilot({ path: "/settings", settings: { mapType: "commercial" } });
  const { page, button } = pilot;
  await page.route("**/dev/tiles/**", (route) => {
    const body = folderTile(
      route
        .request()
        .url()
        .replace(/^.*\/tiles\/|\.png$/g, ""),
    );
    return route.fulfill(body ? { body } : { status: 404 });
  });
  await button(/^Offline maps/).click();
  await button("Add an area").click();
  await button("Draw a rectangle").click();
  await dragOnMap(page, [0.35, 0.4], [0.65, 0.6]);
  // The Live Map opens at zoom 13, so it has to enlarge these.
  for (let zoom = 15; zoom > 12; zoom--) await button("Decrease closest zoom").click();
  await startDownload(pilot, "Home valley");
  await expect(page.getByRole("group", { name: "Home valley" })).toContainText("Ready");
  await expect(page.locator(".leaflet-level-overlay-pane path")).toBeVisible();

  await pilot.open("/");
  await expect(button("Map")).toBeVisible();
  await page.context().setOffline(true);
  await button("Map").click();
  await expect.poll(() => tilesInMiddle(page)).toEqual([expect.stringMatching(/^blob:/)]);
  const shown = await page.evaluate(
    async ([url]) => [...new Uint8Array(await (await fetch(url ?? "")).arrayBuffer())],
    await tilesInMiddle(page),
  );
  expect(Buffer.from(shown)).toEqual(folderTile("12/2040/1341"));

  await button("Map layers").click();
  await button(/^Offline maps/).click();
  await button("Delete area").click();
  await button("Delete").click();
  await expect(page.getByText("No offline maps yet")).toBeVisible();
  await button("Back").click();
  await expect(button("Map layers")).toBeVisible();
  await expect.poll(() => tilesInMiddle(page)).toEqual([]);
});

test("an open map keeps its tiles when the signal goes, and fills in when it is back", async ({
  openPilot,
}) => {
  const { page, set } = await openPilot({ path: "/map" });
  const showsMap = () =>
    expect.poll(() => tilesInMiddle(page)).toEqual([expect.stringContaining("/dev/tiles/13/")]);
  await showsMap();
  await set({ signal: false });
  await dragOnMap(page, [0.5, 0.5], [0.52, 0.5]);
  await showsMap();

  for (let drags = 0; drags < 3; drags++) await dragOnMap(page, [0.8, 0.4], [0.1, 0.4]);
  await expect.poll(() => tilesInMiddle(page)).toEqual([]);
  await set({ signal: true });
  await showsMap();
});

test("the estimate follows rectangle and zooms, and too large an area is refused", async ({
  openPilot,
}) => {
  const { page, button } = await openPilot({ path: "/offline-maps/new" });
  await expect(button("Download")).toBeEnabled();
  await expectAccessible(page);
  const whole = await tileCount(page);
  await dragOnMap(page, [0.86, 0.8], [0.5, 0.5]);
  await expect.poll(async () => Math.round(whole / (await tileCount(page)))).toBe(4);
  await button("Decrease closest zoom").click();
  await expect.poll(() => tileCount(page)).toBeLessThan(whole / 10);

  await button("Increase closest zoom").click();
  await page.getByTestId("map").hover({ position: { x: 20, y: 200 } });
  await page.mouse.wheel(0, 3000);
  await expect(page.getByText("An area holds at most 30,000 tiles.")).toBeVisible();
  await expect(button("Download")).toBeDisabled();
});

test("a download waits for signal, outlives a restart, and can be cancelled and resumed", async ({
  openPilot,
}) => {
  const pilot = await openPilot({ path: "/offline-maps" });
  const { page, button } = pilot;
  await button("Add an area").click();
  for (let zoom = 15; zoom > 10; zoom--) await button("Decrease closest zoom").click();
  await pilot.set({ signal: false });
  await startDownload(pilot, "Fiesta");
  await pilot.open("/offline-maps");
  const card = page.getByRole("group", { name: "Fiesta" });
  await expect(card).toContainText("Waiting for signal");

  await button("Cancel").click();
  await expect(card).toContainText("Incomplete");
  await button("Resume download").click();
  await expect(card.getByRole("progressbar", { name: "Download" })).toBeVisible();
  await pilot.set({ signal: true });
  await expect(card).toContainText("Ready");
});
