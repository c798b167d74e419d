import { travel } from "@crownline/core/flight/geo";
import { MINUTE_MS } from "@crownline/core/time";
import type { Page } from "@playwright/test";
import { shareFlight } from "../../test/browser/support/sharedFlight";
import { MORNING_FLIGHT } from "../demo/morningFlight";
import { simulateFlight } from "../simulator/flight";
import { expect, LONG_NAME, shoot, shootOnce, test } from "./scene";

const FLIGHT = simulateFlight(MORNING_FLIGHT);
const ALOFT = FLIGHT.slice(0, 1370);

const shootWide = async (page: Page, name: string) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await shootOnce(page, `${name}.desktop-${colorScheme}`);
  }
  await page.setViewportSize({ width: 844, height: 390 });
  await shootOnce(page, `${name}.sideways`);
};

test("crew page, from waiting to landed", async ({ stack, openDevice }) => {
  const { lat, lon } = travel(MORNING_FLIGHT.launch, 65, 2200);
  const car = { permissions: ["geolocation"], geolocation: { latitude: lat, longitude: lon } };
  const page = await (await openDevice(car)).newPage();
  const press = (name: string) => page.getByRole("button", { name }).click();
  const flight = shareFlight(stack);
  await page.goto(flight.crewUrl);
  await expect(page.getByRole("heading")).toHaveText("Waiting for the balloon");
  await shoot(page, "crew-waiting");

  await flight.fly(ALOFT);
  await press("Show me");
  await shoot(page, "crew-flying");

  // A fresh flight, since the first would soon count as having lost its signal.
  const second = shareFlight(stack);
  await second.fly(ALOFT);
  await page.goto(second.crewUrl);
  await press("Show the wind table");
  await shootWide(page, "crew-flying");
  await press("Switch to feet");
  await shoot(page, "crew-winds-feet");
  await press("Switch to metres");

  const landed = shareFlight(stack);
  await landed.fly(FLIGHT);
  await landed.declare("landed");
  await page.goto(landed.crewUrl);
  await shootWide(page, "crew-landed");
  await press("Fold the wind table");
  await shoot(page, "crew-landed");
});

test("crew page, when things go wrong", async ({ stack, openDevice }) => {
  const device = await openDevice();
  const page = await device.newPage();
  const status = page.getByRole("status", { name: "Flight status" });
  const flight = shareFlight(stack, { name: LONG_NAME.slice(0, 40), bandHeightM: 25 });
  const withGap = [...ALOFT.slice(0, 600), ...ALOFT.slice(850)];
  await flight.fly(withGap, stack.clock.now() - 4 * MINUTE_MS);
  await page.goto(flight.crewUrl);
  await expect(status).toHaveText("SIGNAL LOST");
  await shoot(page, "crew-signal-lost");

  await device.setOffline(true);
  await expect(status).toHaveText("RECONNECTING");
  await shoot(page, "crew-offline");
  await device.setOffline(false);

  await flight.declare("ended");
  await expect(status).toHaveText("SHARING ENDED");
  await shoot(page, "crew-ended");

  await flight.remove();
  await expect(status).toBeHidden();
  await shoot(page, "crew-removed");

  await page.goto(flight.crewUrl.slice(0, -5));
  await shoot(page, "crew-bad-link");
});
