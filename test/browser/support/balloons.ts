import { expect } from "@playwright/test";
import type { Pilot } from "./pilot";

const FIELDS = {
  Name: "Morning Star",
  Registration: "G-STAR",
  "Envelope volume": "2,600",
  "Empty weight": "250",
  "Max envelope temperature": "100",
  "Max take-off mass": "",
};

/** From the Balloons screen, and back to it. */
export const addBalloon = async ({ page, button }: Pilot, changes: Partial<typeof FIELDS> = {}) => {
  const fields = { ...FIELDS, ...changes };
  await button("Add balloon").click();
  for (const [name, text] of Object.entries(fields))
    await page.getByRole("textbox", { name }).fill(text);
  await button("Save balloon").click();
  await expect(page.getByRole("button", { name: fields.Name })).toBeVisible();
};
