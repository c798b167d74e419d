import { BAND_COLOURS } from "@crownline/core/flight/bands";
import { STALE_COLOUR } from "@crownline/mobile/services/scene/groupFlights";
import type { Page } from "@playwright/test";
import { flyCrowd } from "./support/crowd";
import { CLIMB, lineColours, startRecording, testFlight } from "./support/flying";
import { expect, expectAccessible, test } from "./support/harness";
import { chooseOverlayFile } from "./support/overlays";

/** Where the followed balloon is. */
const MIDDLE = { x: 195, y: 434 };

const windRow = (page: Page, name: RegExp) =>
  page.getByRole("region", { name: "Winds" }).getByRole("group", { name });

test("acceptance check 7: two pilots with one group code see each other's coloured tracks", async ({
  openPilot,
}) => {
  const launch = async (displayName: string, groupCode: string) => {
    const pilot = await openPilot({ settings: { displayName }, conditions: { speed: 1 } });
    await pilot.planFlight(testFlight(CLIMB));
    await startRecording(pilot.page, { groupCode });
    return pilot;
  };
  const star = await launch("Morning Star", "check-seven");
  const blue = await launch("<b>Blue Two</b>", "CHECK SEVEN");
  await star.set({ speed: 20 });
  for (const [{ page }, other] of [
    [star, "<b>Blue Two</b>"],
    [blue, "Morning Star"],
  ] as const) {
    await expect
      .poll(() => lineColours(page, "group"), { timeout: 60_000 })
      .toEqual(BAND_COLOURS.slice(0, 4));
    await expect(
      page.getByRole("img", { name: new RegExp(`^${other}, 3\\d\\d m$`) }),
    ).toContainText(other);
  }

  await blue.page.close();
  await star.set({ speed: 30 });
  await expect.poll(() => lineColours(star.page, "group")).toEqual([STALE_COLOUR]);
  await expect.poll(() => lineColours(star.page, "group")).toEqual([]);
  await expect(star.page.getByRole("img", { name: "Blue Two" })).toHaveCount(0);
});

test("before take-off a second pilot fills in the bands, and is found from the list", async ({
  openPilot,
}) => {
  const { page, button, planFlight } = await openPilot({ conditions: { speed: 1 } });
  await planFlight(testFlight([{ kind: "stand", seconds: 600 }]));
  await startRecording(page);
  await button("Pilots nearby").click();
  await button("Join a group").click();
  await page.getByLabel("Group code").fill("layers");
  await button("Save").click();
  await expect(page.getByText("Nobody else is flying with the code LAYERS yet.")).toBeVisible();
  await button("Close").click();

  const blue = await openPilot({
    settings: { displayName: "Blue Two" },
    conditions: { speed: 20 },
  });
  await blue.planFlight(testFlight(CLIMB, { launch: { lat: 52.63, lon: -0.6, altM: 10 } }));
  await startRecording(blue.page, { groupCode: "LAYERS" });
  await expect(
    windRow(page, /^200 m, to 0(5[5-9]|6[0-5])° at 1[345] km\/h, .*from Blue Two$/),
  ).toBeVisible();
  await blue.set({ speed: 1 });

  const marker = page.getByRole("img", { name: /^Blue Two/ });
  await expect(marker).not.toBeInViewport();
  await button("Pilots nearby").click();
  await expectAccessible(page);
  await button(/^Blue Two, \d+ m, [67]\.\d km at 0\d\d°, \d+ s ago$/).click();
  await expect(marker).toBeInViewport();
});

test("a crowd shows every balloon and a few names, and any name on request", async ({
  openPilot,
  stack,
}) => {
  const { page, button, planFlight } = await openPilot({ conditions: { speed: 5 } });
  const readings = testFlight(CLIMB);
  await planFlight(readings);
  await startRecording(page, { groupCode: "CROWD" });
  const startedAt = stack.clock.now();
  page.on("close", await flyCrowd(stack, { groupCode: "CROWD", size: 25, readings, startedAt }));
  const markers = page.getByRole("img", { name: /^Balloon \d+,/ });
  await expect(markers).toHaveCount(25);
  await expect(markers.filter({ hasText: "Balloon" })).toHaveCount(6);

  const hemmedIn = page.getByRole("img", { name: /^Balloon 2,/ });
  await expect(hemmedIn).toHaveText("");
  await button("Pilots nearby").click();
  await button(/^Balloon 2,/).click();
  await expect(hemmedIn).toHaveText(/^Balloon 2\s*\d+ m$/);
});

test("a target gets the band that passes closest, or word that none goes that way", async ({
  openPilot,
}) => {
  const { page, button, open, set, planFlight } = await openPilot();
  await planFlight(testFlight(CLIMB));
  await startRecording(page);
  await expect(windRow(page, /^300 m, to 0(8[5-9]|9[0-5])° .* now, your band$/)).toBeVisible();
  await set({ speed: 1 });
  const advice = page.getByRole("region", { name: "Steering" });

  await page.mouse.click(MIDDLE.x - 150, MIDDLE.y, { button: "right" });
  await expect(advice).toContainText(/2[67]\d° · 1\.\d km/);
  await expect(advice).toContainText("No measured band goes that way");

  await page.mouse.click(MIDDLE.x + 115, MIDDLE.y - 96, { button: "right" });
  await expect(advice).toContainText(/200 m passes \d{3} m right in\s\d\smin/);
  await open("/map");
  await expect(advice).toContainText("200 m passes");
  await button("Clear target").click();
  await expect(advice).toBeHidden();

  await page.getByRole("region", { name: "Winds" }).click();
  await expect(button("Show the wind table")).toHaveText(/^0\s*100\s*200\s*300/);
  await button("Show the wind table").click();
  await expect(windRow(page, /, to /)).toHaveCount(4);
});

test("an overlay's point can be the target", async ({ openPilot }) => {
  const { page, button, open, planFlight } = await openPilot({
    path: "/overlays",
    conditions: { speed: 1 },
  });
  await chooseOverlayFile({ page, button });
  await expect(page.getByRole("switch")).toBeChecked();
  await open("/");
  await planFlight(testFlight([{ kind: "stand", seconds: 600 }], { gpsNoiseM: 0 }));
  await startRecording(page);
  await page.getByRole("img", { name: "Target 1" }).click();
  await button("Steer here").click();
  await expect(page.getByRole("region", { name: "Steering" })).toHaveText(
    /^Target 1\s*043° · 1\.4 km\s*No winds measured yet/,
  );
});
