import { failForecasts, putLevelBelowGround, windArrows } from "../../test/browser/support/weather";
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
  await failForecasts(page);
  await button("Use my position").click();
  await button("Try again").waitFor();
  await shoot(page, "weather-failed");
  await putLevelBelowGround(page, "925hPa");
  await button("Try again").click();
  await page.getByRole("radio", { name: "925 hPa below ground" }).click();
  await shoot(page, "weather-below-ground");
});
