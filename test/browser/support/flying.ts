import { type FlightPlan, type Leg, simulateFlight } from "@crownline/dev/simulator/flight";
import { expect, type Page } from "@playwright/test";

/** Each band from sea level carries a balloon 30° further right, at 4 m/s. */
const VEERING_WINDS = [0, 1, 2, 3, 4, 5].map((band) => ({
  fromAltM: band * 100,
  towardsDeg: band * 30,
  speedMs: 4,
}));

/** Through four bands, and then level for longer than any test lasts. */
export const CLIMB: Leg[] = [
  { kind: "stand", seconds: 30 },
  { kind: "fly", seconds: 240, toAltM: 350 },
  { kind: "fly", seconds: 3600, toAltM: 350 },
];

/** Readings for `planFlight`, from a field 10 m above the sea. */
export const testFlight = (legs: Leg[], plan: Partial<FlightPlan> = {}) =>
  simulateFlight({
    startAt: 0,
    launch: { lat: 52.63, lon: -0.7, altM: 10 },
    winds: VEERING_WINDS,
    legs,
    ...plan,
  });

type Preflight = {
  balloon?: string;
  passengers?: number;
  shareWithCrew?: boolean;
  groupCode?: string;
};

/** From Home or the map, through the Pre-flight sheet to the Live Map. */
export const startRecording = async (page: Page, preflight: Preflight = {}): Promise<void> => {
  const { balloon, passengers = 0, shareWithCrew, groupCode } = preflight;
  await page.getByRole("button", { name: "Start recording" }).click();
  const sheet = page.getByRole("dialog", { name: "Pre-flight" });
  if (balloon) {
    await sheet.getByRole("button", { name: "Balloon" }).click();
    await page.getByRole("radio", { name: balloon }).click();
  }
  for (let count = 0; count < passengers; count++) {
    await sheet.getByRole("button", { name: "Increase passengers" }).click();
  }
  if (shareWithCrew !== undefined) await sheet.getByRole("switch").setChecked(shareWithCrew);
  if (groupCode !== undefined) await sheet.getByLabel("Group code").fill(groupCode);
  await sheet.getByRole("button", { name: "Start", exact: true }).click();
  await page.getByRole("button", { name: "Hold to stop" }).waitFor();
};

/** From the Live Map to Review. */
export const holdToStop = async (page: Page): Promise<void> => {
  await page.getByRole("button", { name: "Hold to stop" }).hover();
  await page.mouse.down();
  await expect(page).toHaveURL(/\/review$/);
  await page.mouse.up();
};

/** Opens the Live Map's crew link sheet, reads the link, and closes the sheet. */
export const readCrewLink = async (page: Page): Promise<string> => {
  await page.getByRole("button", { name: /^Crew link/ }).click();
  const sheet = page.getByRole("dialog", { name: "Crew link" });
  const link = await sheet.getByText(/^https?:/).innerText();
  await sheet.getByRole("button", { name: "Close" }).click();
  return link;
};

/** The colours drawn at one level of the map, in order, each run of one colour counted once. */
export const lineColours = async (
  page: Page,
  level: "track" | "group",
): Promise<(string | null)[]> => {
  const colours = await page
    .locator(`.leaflet-level-${level}-pane path`)
    .evaluateAll((paths) => paths.map((path) => path.getAttribute("stroke")));
  return colours.filter((colour, index) => colour !== colours[index - 1]);
};

export const figure = (page: Page, label: string) =>
  page.getByRole("group", { name: new RegExp(`^${label} `) });
