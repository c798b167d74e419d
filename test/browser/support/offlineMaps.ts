import type { Page } from "@playwright/test";
import type { Pilot } from "./pilot";

type Spot = [x: number, y: number];

/** Drags between two spots, given in fractions of the map on top. */
export const dragOnMap = async (page: Page, from: Spot, to: Spot): Promise<void> => {
  const box = await page.getByTestId("map").last().boundingBox();
  if (!box) throw new Error("No map is shown.");
  const at = ([x, y]: Spot): Spot => [box.x + x * box.width, box.y + y * box.height];
  await page.mouse.move(...at(from));
  await page.mouse.down();
  await page.mouse.move(...at(to), { steps: 8 });
  await page.mouse.up();
};

/** From the screen where the rectangle is drawn. */
export const startDownload = async ({ page, button }: Pilot, name: string): Promise<void> => {
  await button("Download").click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await button("Start download").click();
  await page.getByRole("group", { name }).waitFor();
};
