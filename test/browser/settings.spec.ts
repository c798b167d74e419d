import { expect, expectAccessible, test } from "./support/harness";

test("every setting survives a restart", async ({ openPilot }) => {
  const { page, button, open } = await openPilot({ path: "/settings" });
  await button("Decrease colour band height").click();
  await page.getByRole("switch", { name: "Landing detection" }).click();
  await page.getByRole("switch", { name: "Auto-trim" }).click();
  await page.getByRole("radio", { name: "Commercial" }).click();
  await button(/^Display name/).click();
  await page.getByRole("textbox").fill(" Étoile <b>du</b> matin ");
  await button("Save").click();
  await button(/^Group code/).click();
  await page.getByRole("textbox").fill("ab");
  await button("Save").click();
  await expect(page.getByRole("alert")).toHaveText("A group code has 4 to 32 letters or digits.");
  await expectAccessible(page);
  await page.getByRole("textbox").fill("dawn-27");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("dialog")).toBeHidden();

  await open("/settings");
  await expect(page.getByText("75 m", { exact: true })).toBeVisible();
  await expect(page.getByRole("switch", { checked: true })).toHaveCount(0);
  await expect(page.getByRole("radio", { name: "Commercial" })).toBeChecked();
  await expect(button("Display name, Étoile <b>du</b> matin")).toBeVisible();
  await expect(button("Group code, DAWN27")).toBeVisible();
});

test("a pilot chooses among the offered servers, or types an address that is tried first", async ({
  openPilot,
  stack,
}) => {
  const { page, button } = await openPilot({ path: "/settings" });
  await button("Server, Local server").click();
  await page.getByRole("radio", { name: "Stand-in" }).click();
  await button("Server, Stand-in").click();

  await page.getByRole("radio", { name: "Your club's own" }).click();
  await page.getByLabel("Server address").fill(stack.hubUrl);
  await button("Save").click();
  await expect(
    page.getByRole("alertdialog", { name: "No Crownline server answered" }),
  ).toBeVisible();
  await button("Cancel").click();

  await page.getByLabel("Server address").fill(`${stack.serverUrl}/f/${"0".repeat(32)}`);
  await button("Save").click();
  await expect(button("Server, Local server")).toBeVisible();
});

test("About gives the version and how long this server keeps a track", async ({ openPilot }) => {
  const { page } = await openPilot({ path: "/settings/about" });
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByText("It keeps them for 30 days. You can")).toBeVisible();
});

test("a wrong route leads back Home", async ({ openPilot }) => {
  const { button } = await openPilot({ path: "/no/such/screen" });
  await button("Back to Home").click();
  await expect(button("Start recording")).toBeVisible();
});
