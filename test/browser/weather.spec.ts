import { HOUR_MS, toIso } from "@crownline/core/time";
import { expect, expectAccessible, test } from "./support/harness";
import {
  alterForecasts,
  failForecasts,
  FORECAST_REQUESTS,
  putLevelBelowGround,
  windArrows,
} from "./support/weather";

test("arrows follow the level and the time with no further request, and a tap opens the table", async ({
  openPilot,
}) => {
  const { page, button } = await openPilot({ settings: { speedInKnots: true } });
  const requests: string[] = [];
  page.on("request", (request) => {
    if (FORECAST_REQUESTS.test(request.url()))
      requests.push(decodeURIComponent(new URL(request.url()).search));
  });
  await button("Weather").click();
  const arrow = windArrows(page).nth(5);
  await expect(arrow).toHaveAccessibleName(/^Wind \d+ kt to (3\d|0[01])\d°$/);
  await expect(page.getByRole("status")).toContainText(/kt to \d{3}°.*From 1\d\d°/);
  await expect(page.getByRole("img", { name: /^Sunrise \d/ }).first()).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("radio", { name: /^850 hPa 1,[45]\d\d m$/ }).click();
  await expect(arrow).toHaveAccessibleName(/to 0[6-9]\d°$/);
  const slider = page.getByRole("slider", { name: "Forecast time" });
  await slider.click();
  await expect(slider).toHaveAttribute("aria-valuenow", /^2\d$/);
  await button("An hour later").click();
  const chosen = await slider.getAttribute("aria-valuetext");

  await arrow.click();
  await expect(button(`Plan the load · ${chosen}`)).toBeVisible();
  await expect(
    page.getByRole("radio", { checked: true, name: /10 m: \d+ kt to .*700 hPa/ }),
  ).toBeInViewport();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "On the ground" }).click();
  await expect(
    page.getByRole("radio", { checked: true, name: /Gusts: \d+ kt.*QNH: 10\d\d hPa/ }),
  ).toBeVisible();
  await page.getByRole("radiogroup", { name: "Hours" }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 150);
    expect(await page.getByText(/^Sun(rise|set) \d\d:\d\d$/).count()).toBeGreaterThan(0);
  }).toPass();

  expect(requests).toHaveLength(2);
  expect(requests.join(), "nothing finer than the grid").not.toMatch(/\.\d([1-46-9]|\d\d)/);
});

test("a wind from the west is drawn and worded as a drift to the east", async ({ openPilot }) => {
  const { page, button } = await openPilot();
  await alterForecasts(page, (key, value) => (key === "fromDeg" ? 270 : value));
  await button("Weather").click();
  await expect(page.getByRole("status")).toContainText(/to 090°.*From 270°/);
  await expect(page.getByText("Arrows: your drift at 10 m above the ground")).toBeVisible();
  const tipFromMiddle = await windArrows(page)
    .first()
    .locator("path")
    .evaluate((arrow: SVGPathElement) => {
      const tip = arrow.getPointAtLength(0).matrixTransform(arrow.getScreenCTM() ?? undefined);
      const { x, y, width, height } = arrow.getBoundingClientRect();
      return { east: tip.x - x - width / 2, south: tip.y - y - height / 2 };
    });
  expect(tipFromMiddle.east).toBeGreaterThan(20);
  expect(tipFromMiddle.south).toBeCloseTo(0, 0);
});

test("arrows that are older than the middle's forecast give their own age", async ({
  openPilot,
  stack,
}) => {
  const { page, button } = await openPilot();
  const fetchedAt = toIso(stack.clock.now() - 9.2 * HOUR_MS);
  await alterForecasts(page, (key, value) =>
    key === "forecasts" ? (value as object[]).map((each) => ({ ...each, fetchedAt })) : value,
  );
  await button("Weather").click();
  await expect(page.getByText("Some arrows are from 9 h ago")).toBeVisible();
});

test("a view of one launch field still has an arrow", async ({ openPilot }) => {
  const { page } = await openPilot({ path: "/weather" });
  await expect(windArrows(page).nth(5)).toBeVisible();
  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(windArrows(page)).toHaveCount(1, { timeout: 2000 });
    const arrow = await windArrows(page).boundingBox({ timeout: 2000 });
    expect(arrow && 2 * arrow.x + arrow.width, "in the middle").toBeCloseTo(
      page.viewportSize()?.width ?? NaN,
      -1,
    );
  }).toPass();
});

test("a level below the ground says so and shows no wind", async ({ openPilot }) => {
  const { page, button } = await openPilot();
  await putLevelBelowGround(page, "925hPa");
  await button("Weather").click();
  await expect(windArrows(page).first()).toBeVisible();
  await page.getByRole("radio", { name: "925 hPa below ground" }).click();
  await expect(page.getByText("Below the ground here")).toBeVisible();
  await expect(windArrows(page)).toHaveCount(0);
});

test("a failing server, then no signal, show the cached forecast with its age", async ({
  openPilot,
  stack,
}) => {
  const pilot = await openPilot();
  const { page, button } = pilot;
  await failForecasts(page);
  await button("Weather").click();
  await expect(page.getByText("No forecast cached")).toBeVisible();

  const fetchedAt = toIso(stack.clock.now() - 5.2 * HOUR_MS);
  await alterForecasts(page, (key, value) => (key === "fetchedAt" ? fetchedAt : value));
  await button("Try again").click();
  await expect(windArrows(page).nth(5)).toBeVisible();

  await failForecasts(page);
  await pilot.open("/weather");
  await expect(page.getByText("Could not update – forecast from 5 h ago")).toBeVisible();

  await pilot.set({ signal: false });
  await pilot.open("/weather");
  await expect(page.getByText("Offline – forecast from 5 h ago")).toBeVisible();
  await expect(windArrows(page).nth(5)).toBeVisible();
});

test("offline with nothing cached says so, and loads when the signal returns", async ({
  openPilot,
}) => {
  const pilot = await openPilot({ path: "/weather", conditions: { signal: false } });
  await expect(pilot.page.getByText("No forecast cached")).toBeVisible();
  await pilot.set({ signal: true });
  await expect(windArrows(pilot.page).nth(5)).toBeVisible();
});

test("with location denied, the pilot finds a place on the map", async ({ openPilot }) => {
  const { page } = await openPilot({ path: "/weather", conditions: { permission: "denied" } });
  await expect(page.getByText("Choose a place")).toBeVisible();
  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -300);
    await expect(windArrows(page).first()).toBeAttached({ timeout: 2000 });
  }).toPass();
  await expect(page.getByRole("status")).toContainText(/km\/h to \d{3}°/);
});
