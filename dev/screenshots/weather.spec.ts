import type { Route } from "@playwright/test";
import {
  failForecasts,
  FORECAST_REQUESTS,
  putLevelBelowGround,
  windArrows,
} from "../../test/browser/support/weather";
import { shoot, test } from "./scene";

test("weather", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/weather" });
  const { page, button } = pilot;
  await windArrows(page).nth(3).waitFor();
  await page.getByRole("slider").click({ position: { x: 70, y: 24 } });
  await shoot(page, "weather");
  await button("Hourly table").click();
  await shoot(page, "weather-hourly");
  await page.getByRole("radio", { name: "On the ground" }).click();
  await shoot(page, "weather-hourly-ground");
  await button("Back").click();
  await pilot.set({ signal: false });
  await shoot(page, "weather-offline");
});

test("weather that cannot be shown", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/weather", conditions: { permissionAsked: false } });
  const { page, button } = pilot;
  await shoot(page, "weather-no-location");
  const asked = new Promise<Route>((hold) => void page.route(FORECAST_REQUESTS, hold));
  await button("Use my position").click();
  const request = await asked;
  await shoot(page, "weather-loading");
  await failForecasts(page);
  await request.abort();
  await button("Try again").waitFor();
  await shoot(page, "weather-failed");
  await putLevelBelowGround(page, "925hPa");
  await button("Try again").click();
  await page.getByRole("radio", { name: "925 hPa below ground" }).click();
  await shoot(page, "weather-below-ground");
});
