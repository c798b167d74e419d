import { LONG_NAME, shoot, test } from "./scene";

test("settings", async ({ openPilot }) => {
  const settings = { displayName: LONG_NAME.slice(0, 40), groupCode: "W".repeat(32) };
  const { page, button, open } = await openPilot({ path: "/settings", settings });
  await shoot(page, "settings");
  await button(/^Server/).click();
  await shoot(page, "settings-server");
  await button("Close").click();
  await button(/^Group code/).click();
  await shoot(page, "settings-group");
  await button("Close").click();
  await button(/^About/).scrollIntoViewIfNeeded();
  await shoot(page, "settings-end");
  await button(/^About/).click();
  await shoot(page, "about");
  await open("/no-such-screen");
  await shoot(page, "wrong-route");
});
