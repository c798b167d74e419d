import { addBalloon } from "./balloons";
import type { Pilot } from "./pilot";

/** Adds check 3's balloon, with any changes, and opens the calculator. */
export const openCalculator = async (pilot: Pilot, balloon?: Parameters<typeof addBalloon>[1]) => {
  await pilot.button("Balloons").click();
  await addBalloon(pilot, balloon);
  await pilot.button("Back").click();
  await pilot.button("Load").click();
};

/** Opens the calculator on a balloon that has flights. */
export const openDemoCalculator = async (pilot: Pilot) => {
  await pilot.loadDemoData(6);
  await pilot.button("Load").click();
  await pilot.button(/^Balloon\b/).click();
  await pilot.page.getByRole("radio", { name: "Morning Star" }).click();
};

/** Starts from the sheet of flights. */
export const saveToLatestFlightAndOpenIt = async (pilot: Pilot) => {
  const { page } = pilot;
  await page.getByRole("dialog").getByRole("button", { name: /·/ }).first().click();
  await page.getByText("Load saved to the flight").waitFor();
  const flightId = await page.evaluate(async () => {
    const { database } = await window.simulator.openRuntime();
    return String(await database.run((_orm, sql) => sql.query("SELECT flight_id FROM loads", [])));
  });
  await pilot.open(`/flights/${flightId}`);
};

export const loadField = ({ page }: Pilot, label: string) =>
  page.getByRole("textbox", { name: new RegExp(`^${label} \\(`) });

export const loadResult = ({ page }: Pilot) => page.getByRole("region", { name: "Result" });

/** Types into the fields by label, adding a row for each passenger. */
export const typeLoad = async (
  pilot: Pilot,
  fields: Record<string, string>,
  passengers: string[] = [],
) => {
  for (const [label, text] of Object.entries(fields)) await loadField(pilot, label).fill(text);
  for (const weight of passengers) {
    const count = await loadField(pilot, "Passenger \\d+").count();
    await pilot.button("Add passenger").click();
    await loadField(pilot, `Passenger ${count + 1}`).fill(weight);
  }
};

export const typeCheck3 = async (pilot: Pilot) => {
  await pilot.page.getByRole("radio", { name: "Field pressure" }).click();
  await typeLoad(
    pilot,
    { Temperature: "15", "Pressure at the field": "1013", Fuel: "60", Pilot: "85" },
    ["70", "65", "80"],
  );
};
