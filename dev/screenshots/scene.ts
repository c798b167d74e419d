import type { Page } from "@playwright/test";
import { join } from "node:path";
import { expectAccessible } from "../../test/browser/support/harness";

export { expect, test } from "../../test/browser/support/harness";

export const LONG_NAME = "Llanfairpwllgwyngyll & District Balloon Club No. 2";

const LARGE = { width: 390, height: 844 };
const SMALL = { width: 360, height: 640 };

// Every pairing of size, scheme and units occurs. The last is how a page is left.
const VARIANTS = [
  { size: SMALL, colorScheme: "dark", units: "metric" },
  { size: SMALL, colorScheme: "light", units: "imperial" },
  { size: LARGE, colorScheme: "dark", units: "imperial" },
  { size: LARGE, colorScheme: "light", units: "metric" },
] as const;

const SETTLE_MS = 600;

/** Saves the page as it is to screenshots/. */
export const shootOnce = async (page: Page, name: string): Promise<void> => {
  await page.waitForTimeout(SETTLE_MS);
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.screenshot({ path: join(__dirname, "../../screenshots", `${name}.png`) });
};

/** Saves the app or the crew page in each variant, and checks it with axe in light and dark. */
export const shoot = async (page: Page, name: string): Promise<void> => {
  for (const { size, colorScheme, units } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.setViewportSize(size);
    await page.evaluate(
      async (change) => (await window.simulator?.openRuntime())?.settings.update(change),
      { units },
    );
    await shootOnce(page, `${name}.${size.width}-${colorScheme}`);
    if (size === LARGE) await expectAccessible(page);
  }
};
