import { addBalloon } from "../../test/browser/support/balloons";
import { LONG_NAME, shoot, test } from "./scene";

test("balloons", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/balloons" });
  const { page, button } = pilot;
  await shoot(page, "balloons-empty");
  await addBalloon(pilot);
  await addBalloon(pilot, { Name: LONG_NAME, "Envelope volume": "20000", "Empty weight": "1400" });
  await shoot(page, "balloons");
  await button(/Llanfair/).click();
  await shoot(page, "balloon-edit");
  await button("Delete balloon").click();
  await shoot(page, "balloon-delete");
  await pilot.open("/balloons/new");
  await button("Save balloon").click();
  await shoot(page, "balloon-faults");
});
