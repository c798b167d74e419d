import type { BrowserContext } from "@playwright/test";

export const openCrewPage = async (device: BrowserContext, crewUrl: string) => {
  const page = await device.newPage();
  await page.goto(crewUrl);
  return {
    page,
    title: page.getByRole("heading", { level: 1 }),
    status: page.getByRole("status", { name: "Flight status" }),
    age: page.getByRole("timer"),
    figure: (name: string) => page.getByRole("group", { name, exact: true }),
    marker: (name: string) => page.getByRole("img", { name, exact: true }),
    button: (name: string | RegExp) => page.getByRole("button", { name }),
    /** In the order that they were first flown. */
    trackColours: () =>
      page
        .locator("path.track")
        .evaluateAll((paths) => [...new Set(paths.map((path) => path.getAttribute("stroke")))]),
  };
};
