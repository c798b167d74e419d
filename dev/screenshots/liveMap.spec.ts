import { addBalloon } from "../../test/browser/support/balloons";
import { startRecording, testFlight } from "../../test/browser/support/flying";
import { DEMO_GROUP_CODE, MORNING_FLIGHT } from "../demo/morningFlight";
import { expect, LONG_NAME, shoot, test } from "./scene";

const SHARING = { shareWithCrew: true, groupCode: DEMO_GROUP_CODE, displayName: "Morning Star" };
const WHOLE_FLIGHT = { timeout: 120_000 };
/** Slow enough that a state lasts while its pictures are taken. */
const CRAWL = { speed: 1 };

test("pre-flight", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/balloons" });
  const { page, button } = pilot;
  await addBalloon(pilot, { Name: LONG_NAME });
  await pilot.open("/map");
  await shoot(page, "map-not-recording");
  await pilot.open("/preflight");
  await shoot(page, "preflight");
  await page.getByLabel("Group code").fill("ab");
  await button("Start").click();
  await shoot(page, "preflight-faults");
  await page.getByLabel("Group code").clear();
  for (const permission of ["foreground", "approximate", "denied"] as const) {
    await pilot.set({ permission });
    await shoot(page, `preflight-${permission}`);
  }
  await pilot.open("/map");
  await shoot(page, "map-denied");
});

test("a morning's flight", async ({ openPilot }) => {
  const pilot = await openPilot({ settings: SHARING, conditions: { otherBalloons: true } });
  const { page, button } = pilot;
  const flyUntil = async (band: string) => {
    await pilot.set({ speed: 30 });
    const row = page.getByRole("group", { name: new RegExp(`^${band}, to .*your band`) });
    await expect(row).toBeVisible(WHOLE_FLIGHT);
    await pilot.set(CRAWL);
  };
  await startRecording(page);
  await flyUntil("500 m");
  await flyUntil("300 m");
  await shoot(page, "live-map");

  for (const [name, opener] of [
    ["crew-link", /^Crew link/],
    ["pilots-nearby", "Pilots nearby"],
  ] as const) {
    await button(opener).click();
    await shoot(page, name);
    await button("Close").click();
  }
  await page.mouse.click(320, 350, { button: "right" });
  await shoot(page, "live-map-target");

  await pilot.set({ speed: 10, signal: false, gps: "weak" });
  await expect(page.getByText("GPS weak")).toBeVisible();
  await pilot.set(CRAWL);
  await shoot(page, "live-map-banners");

  await pilot.set({ speed: 30, gps: "good" });
  await expect(page.getByLabel("no recent position")).toHaveCount(2);
  await pilot.set(CRAWL);
  await page.getByRole("region", { name: "Winds" }).click();
  await shoot(page, "live-map-folded");

  await pilot.set({ speed: 30, signal: true });
  await button("Keep recording").waitFor(WHOLE_FLIGHT);
  await pilot.set(CRAWL);
  await shoot(page, "live-map-landing");
});

test("a high flight on which all goes wrong", async ({ openPilot }) => {
  const pilot = await openPilot({
    settings: SHARING,
    conditions: { gps: "none", permission: "foreground" },
  });
  const { page, button } = pilot;
  await pilot.planFlight(
    testFlight(
      [
        { kind: "stand", seconds: 180 },
        { kind: "fly", seconds: 600, toAltM: 5400 },
      ],
      {
        launch: { ...MORNING_FLIGHT.launch, altM: 2200 },
        winds: [{ fromAltM: 0, towardsDeg: 288, speedMs: 12 }],
      },
    ),
  );
  await startRecording(page);
  await expect(page.getByText("GPS weak")).toBeVisible();
  await pilot.set(CRAWL);
  await shoot(page, "live-map-no-fix");

  await button("Understood").click();
  await pilot.set({ speed: 5, gps: "good" });
  await expect(page.getByRole("heading", { name: "Waiting for take-off" })).toBeVisible();
  await pilot.set(CRAWL);
  await shoot(page, "live-map-waiting");

  await pilot.set({ speed: 30 });
  await expect(page.getByRole("group", { name: /^Altitude 4,/ })).toBeVisible(WHOLE_FLIGHT);
  await pilot.set(CRAWL);
  await shoot(page, "live-map-high");
  await pilot.set({ speed: 2, storageFull: true, signal: false, gps: "wrongDate" });
  await expect(page.getByText("GPS date is wrong")).toBeVisible();
  await shoot(page, "live-map-faults");
});
