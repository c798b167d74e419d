import type { Settings } from "@crownline/core/records/settings";
import { SETTINGS_KEY } from "@crownline/mobile/services/settings";
import type { BrowserContext } from "@playwright/test";
import type { Conditions } from "../../../dev/phone/conditions";
import type { Reading } from "../../../dev/simulator/flight";

export type PilotOptions = {
  path?: string;
  settings?: Partial<Settings>;
  conditions?: Partial<Conditions>;
};

/** A freshly installed app with the product's own default settings, alone in the sky, at 30×. */
export const installApp = async (
  context: BrowserContext,
  hubUrl: string,
  options: PilotOptions = {},
) => {
  const stored = {
    [SETTINGS_KEY]: options.settings ?? {},
    "crownline.dev.conditions": {
      version: 0,
      state: { speed: 30, otherBalloons: false, ...options.conditions },
    },
  };
  const page = await context.newPage();
  await page.addInitScript((entries) => {
    if (window !== top) return;
    for (const [key, value] of entries) localStorage[key] ??= JSON.stringify(value);
  }, Object.entries(stored));

  const open = async (path: string) => {
    await page.goto(hubUrl + path);
    await page.evaluate(async () => void (await window.simulator.openRuntime()));
  };
  await open(options.path ?? "/");

  return {
    page,
    /** Kills the app and starts it again at a route. */
    open,
    button: (name: string | RegExp) => page.getByRole("button", { name, exact: true }),
    set: (change: Partial<Conditions>) =>
      page.evaluate((next) => void window.simulator.conditions.setState(next), change),
    /** What the sensors will report once a recording starts. Afterwards the phone lies still. */
    planFlight: (readings: Reading[]) =>
      page.evaluate(
        (json) =>
          void window.simulator.journey.setState({
            chosen: { name: "Test flight", readings: JSON.parse(json) },
          }),
        JSON.stringify(readings),
      ),
    async loadDemoData(flights?: number) {
      await page.evaluate((count) => window.simulator.loadDemoData(count), flights);
      await page.reload();
    },
    /** Notifications, crash reports and visits to the phone's settings. */
    phoneEvents: () => page.evaluate(() => window.simulator.phoneEvents.getState()),
  };
};

export type Pilot = Awaited<ReturnType<typeof installApp>>;
