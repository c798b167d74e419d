import { holdToStop, startRecording } from "../../test/browser/support/flying";
import { expect, shoot, test } from "./scene";

test("home", async ({ openPilot }) => {
  const { page, button, set, open, loadDemoData } = await openPilot();
  await shoot(page, "home-empty");
  await set({ permission: "denied" });
  await shoot(page, "home-denied");
  await set({ permission: "always" });
  await loadDemoData();
  await expect(page.getByTestId("map")).toBeVisible();
  await shoot(page, "home");

  await startRecording(page);
  await open("/");
  await expect(button("Back to flight")).toContainText("Flying at");
  await set({ speed: 1 });
  await shoot(page, "home-recording");
  await button("Back to flight").click();
  await holdToStop(page);
  await open("/");
  await shoot(page, "home-review");
});
