import { openCalculator, typeCheck3, typeLoad } from "../../test/browser/support/load";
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
  await button("Save to a flight").click();
  await shoot(page, "load-save");
  await button("Close").click();
  await typeLoad(pilot, { Temperature: "warm", "Field elevation": "9,000", QNH: "850" });
  await shoot(page, "load-faults");
});
