import AxeBuilder from "@axe-core/playwright";
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from "@playwright/test";
import { BROWSER_APP_FOLDER } from "../../../dev/builds";
import { type Stack, startStack } from "../../../dev/hub/stack";
import { createScratchDatabase } from "../../scratchDatabase";
import { installApp, type Pilot, type PilotOptions } from "./pilot";

// Chromium itself logs these when a test cuts the signal or asks for what is not there.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

type Fixtures = {
  /** Another person's browser. An error in its console fails the test. */
  openDevice: (options?: BrowserContextOptions) => Promise<BrowserContext>;
  openPilot: (options?: PilotOptions & { device?: BrowserContextOptions }) => Promise<Pilot>;
};

/** Each worker has its own clock, and the real server on a scratch PostgreSQL database. */
export const test = base.extend<Fixtures, { stack: Stack }>({
  stack: [
    async ({ browserName: _ }, provide) => {
      const database = await createScratchDatabase();
      const stack = await startStack({ databaseUrl: database.url, appFolder: BROWSER_APP_FOLDER });
      await provide(stack);
      await stack.close();
      await database.drop();
    },
    { scope: "worker" },
  ],
  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on("weberror", (failure) => errors.push(String(failure.error().stack)));
      context.on("console", (message) => {
        if (message.type() === "error" && !NETWORK_NOISE.test(message.text()))
          errors.push(message.text());
      });
      return context;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, "errors in the browser console").toEqual([]);
  },
  openPilot: ({ openDevice, stack }, provide) =>
    provide(async (options) =>
      installApp(await openDevice(options?.device), stack.hubUrl, options),
    ),
});

export { expect };

/** Polls, since text that is still fading in has too little contrast. */
export const expectAccessible = (page: Page): Promise<void> =>
  expect
    .poll(async () => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      return violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    })
    .toEqual([]);
