import {
  openCalculator,
  openDemoCalculator,
  saveToLatestFlightAndOpenIt,
  typeCheck3,
  typeLoad,
} from "../../test/browser/support/load";
import { LONG_NAME, shoot, test } from "./scene";

test("load calculator", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/load" });
  const { page, button } = pilot;
  await shoot(page, "load-no-balloon");
  await button("Back").click();
  await openCalculator(pilot, { Name: LONG_NAME, "Max take-off mass": "816" });
  await shoot(page, "load-empty");
  await typeCheck3(pilot);
  await shoot(page, "load");
  await typeLoad(pilot, { "Field elevation": "140" });
  await button("Fill in from the forecast").click();
  await page.getByText("Corrected from").waitFor();
  await shoot(page, "load-from-forecast");
  await typeLoad(pilot, { Ceiling: "3,500", "Air aloft": "4" });
  await button("Save to a flight").scrollIntoViewIfNeeded();
  await shoot(page, "load-too-heavy");
  await typeLoad(pilot, { Temperature: "warm", "Field elevation": "9,000", QNH: "850" });
  await shoot(page, "load-faults");
});

test("a load saved to a flight", async ({ openPilot }) => {
  const pilot = await openPilot();
  const { page, button } = pilot;
  await openDemoCalculator(pilot);
  await typeCheck3(pilot);
  await button("Save to a flight").click();
  await shoot(page, "load-save");
  await saveToLatestFlightAndOpenIt(pilot);
  await page.getByText("Limits").evaluate((title) => title.scrollIntoView({ block: "center" }));
  await shoot(page, "load-of-flight");
  await pilot.open("/load?lat=52.65&lon=-0.7&t=2100-06-01T05:00:00Z");
  await shoot(page, "load-in-doubt");
});
