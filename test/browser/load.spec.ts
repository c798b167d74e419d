import { HOUR_MS, toIso } from "@crownline/core/time";
import { expect, expectAccessible, test } from "./support/harness";
import {
  loadField,
  loadResult,
  openCalculator,
  openDemoCalculator,
  saveToLatestFlightAndOpenIt,
  typeCheck3,
  typeLoad,
} from "./support/load";
import type { Pilot } from "./support/pilot";

const storedDraft = ({ page }: Pilot) =>
  page.evaluate(async () => {
    const { database } = await window.simulator.openRuntime();
    return String(
      await database.run((_orm, sql) => sql.query("SELECT fields FROM load_draft", [])),
    );
  });

test("acceptance check 3: the calculator gives 725 kg of lift and 115 kg of payload", async ({
  openPilot,
}) => {
  // What the keyboard leaves of a small phone.
  const pilot = await openPilot({ device: { viewport: { width: 360, height: 360 } } });
  await openCalculator(pilot);
  await typeCheck3(pilot);

  const result = loadResult(pilot);
  await expect(result.getByRole("group", { name: "Gross lift 725 kg" })).toBeInViewport();
  await expect(result.getByRole("group", { name: "Payload left 115 kg" })).toBeInViewport();
  await expect(result.getByText("115 kg to spare")).toBeInViewport();
  await expect(loadField(pilot, "Passenger 3")).toBeInViewport();
  await expect(pilot.page.getByText("flight manual governs")).toHaveCount(1);
  await expectAccessible(pilot.page);

  await typeLoad(pilot, {}, ["120"]);
  await expect(result).toContainText("Too heavy by 5 kg");
  await pilot.button("Remove passenger 1").click();
  await expect(result).toContainText("65 kg to spare");
  await typeLoad(pilot, { Temperature: "-10" });
  await expect(result.getByRole("group", { name: "Gross lift 1,027 kg" })).toBeVisible();
});

test("the draft survives a restart and a change of units, and guards its balloon", async ({
  openPilot,
}) => {
  const pilot = await openPilot();
  const { page, button } = pilot;
  await openCalculator(pilot);
  await typeCheck3(pilot);
  await typeLoad(pilot, {}, ["90"]);
  await button("Remove passenger 4").click();
  await button("Back").click();
  await button("Load").click();
  await expect(loadResult(pilot)).toContainText("115 kg to spare");
  const metric = await storedDraft(pilot);

  await page.evaluate(async () =>
    (await window.simulator.openRuntime()).settings.update({ units: "imperial" }),
  );
  await pilot.open("/load");
  await expect(page.getByLabel("Temperature (°F)")).toHaveValue("59");
  await expect(page.getByLabel("Pressure at the field (inHg)")).toHaveValue("29.91");
  await expect(loadResult(pilot)).toContainText("254 lb to spare");
  for (const field of await page.getByRole("textbox").all()) await field.focus();
  expect(await storedDraft(pilot)).toBe(metric);

  await pilot.open("/balloons");
  await button(/Morning Star/).click();
  await button("Delete balloon").click();
  await expect(page.getByRole("alertdialog")).toContainText("Your draft load uses this balloon");
  await button("Delete").click();
  await expect(page.getByRole("heading", { name: "No balloons yet" })).toBeVisible();
  await pilot.open("/load");
  await expect(page.getByText("add yours first")).toBeVisible();
});

test("one tap fills in the forecast, once the field's elevation is known", async ({
  openPilot,
}) => {
  const pilot = await openPilot();
  const { page, button } = pilot;
  await openCalculator(pilot);
  await button("Fill in from the forecast").click();
  await expect(page.getByText("Enter this first")).toBeVisible();
  await expect(loadField(pilot, "Field elevation")).toBeFocused();

  const temperatureAt = async (elevation: string, answer?: string) => {
    await typeLoad(pilot, { "Field elevation": elevation });
    await button("Fill in from the forecast").click();
    if (answer) await button(answer).click();
    await expect(page.getByText(`to your field at ${elevation} m`)).toBeVisible();
    await expect(loadField(pilot, "QNH")).toHaveValue(/^10[012]\d/);
    return Number(await loadField(pilot, "Temperature").inputValue());
  };
  const low = await temperatureAt("100");
  expect(low - (await temperatureAt("900", "Yes, fill in"))).toBeCloseTo(5.2, -0.6);
});

test("air entered for one hour gives no green margin for another", async ({ openPilot, stack }) => {
  const pilot = await openPilot();
  const { page, button } = pilot;
  await openCalculator(pilot);
  await typeCheck3(pilot);
  await typeLoad(pilot, { "Field elevation": "100" });
  await expect.poll(() => storedDraft(pilot)).toContain('"elevationM":100');

  await pilot.open(`/load?lat=52.65&lon=-0.7&t=${toIso(stack.clock.now() + 12 * HOUR_MS)}`);
  await expect(loadResult(pilot)).toContainText("Perhaps 115 kg to spare");
  await button("Fill in from the forecast").click();
  await expect(loadResult(pilot)).toContainText("Limited by lift at the field");
  await expect
    .poll(async () => JSON.parse(await storedDraft(pilot)).airCheckedAt)
    .toBeGreaterThan(stack.clock.now() + HOUR_MS);

  await pilot.open("/load");
  await expect(loadResult(pilot)).toContainText("Check the temperature and pressure first");
  await button("Save to a flight").click();
  await expect(page.getByRole("alertdialog")).toContainText("The margin depends on them");
});

test("a QNH typed as the pressure at a high field gives no margin", async ({ openPilot }) => {
  const pilot = await openPilot();
  await openCalculator(pilot);
  await typeCheck3(pilot);
  await typeLoad(pilot, { "Field elevation": "1,500" });
  await expect(pilot.page.getByText("Is it the QNH?")).toHaveCount(2);
  await expect(loadResult(pilot)).not.toContainText("to spare");
  await pilot.page.getByRole("radio", { name: "QNH" }).click();
  await expect(pilot.page.getByRole("group", { name: "Gross lift 605 kg" })).toBeVisible();

  await pilot.button("Start again").click();
  await pilot.button("Empty it").click();
  await expect(loadResult(pilot)).toContainText("Next: Field elevation");
  expect(JSON.parse(await storedDraft(pilot))).toMatchObject({ elevationM: null, passengers: [] });
});

test("yesterday's air must be checked before the margin is green", async ({ openPilot }) => {
  const pilot = await openPilot();
  await openCalculator(pilot);
  await typeCheck3(pilot);
  await pilot.button("Back").click();
  await pilot.page.evaluate(async () => {
    const { database, clock } = await window.simulator.openRuntime();
    await database.run((_orm, sql) =>
      sql.exec(
        `UPDATE load_draft SET fields = json_set(fields, '$.airCheckedAt', ${clock.now() - 864e5})`,
      ),
    );
  });
  await pilot.button("Load").click();
  await expect(loadResult(pilot)).toContainText("Check the temperature and pressure first");
  await pilot.button("I have checked them").click();
  await expect(loadResult(pilot)).toContainText("Limited by lift at the field");
});

test("a load saved to a flight shows on its page", async ({ openPilot }) => {
  const pilot = await openPilot();
  const { page, button } = pilot;
  await openDemoCalculator(pilot);
  await typeCheck3(pilot);
  const verdict = await loadResult(pilot)
    .getByText(/ to spare$/)
    .innerText();
  await button("Save to a flight").click();
  await saveToLatestFlightAndOpenIt(pilot);
  await expect(page.getByText(verdict)).toBeVisible();
  await expect(page.getByText("Pilot 85 kg · with 70 kg, 65 kg, 80 kg")).toBeVisible();
});
