import type { Leg } from "@crownline/dev/simulator/flight";
import { expect, type Locator, type Page } from "@playwright/test";
import type { Pilot } from "./pilot";

/** Four minutes in the air. */
export const SHORT_HOP: Leg[] = [
  { kind: "stand", seconds: 60 },
  { kind: "fly", seconds: 120, toAltM: 240 },
  { kind: "fly", seconds: 120, toAltM: 10 },
];

export const figure = (page: Page, label: string): Locator =>
  page.getByRole("group", { name: new RegExp(`^${label} `) });

/** The Logbook's cards of saved flights, which each show a weekday. */
export const flightCards = (page: Page): Locator =>
  page.getByRole("button", { name: /\b(Mon|Tue|Wed|Thu|Fri|Sat|Sun),? \d/ });

/** `value` is like "2026-06-14" or "05:41". */
export const pickDate = async ({ page, button }: Pilot, label: string, value: string) => {
  await button(new RegExp(`^${label}:`)).click();
  await page.getByLabel(/^Pick a/).fill(value);
  await button("OK").click();
};

export const dragBy = async (handle: Locator, pixels: number) => {
  const { mouse } = handle.page();
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error("The handle is not on screen.");
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + pixels, box.y + box.height / 2, { steps: 12 });
  await mouse.up();
};

/** From the Logbook to the new flight's Detail. It lasts from 06:00 to 07:15. */
export const addFlightByHand = async (
  pilot: Pilot,
  date: string,
  typed: Record<string, string>,
) => {
  const { page, button } = pilot;
  await button("Add flight").click();
  await pickDate(pilot, "Date", date);
  await pickDate(pilot, "Take-off time", "06:00");
  await pickDate(pilot, "Landing time", "07:15");
  for (const [name, text] of Object.entries(typed))
    await page.getByRole("textbox", { name }).fill(text);
  await button("Save to logbook").click();
  await expect(button("Share flight")).toBeVisible();
};
