import { BAND_COLOURS } from "@crownline/core/flight/bands";
import { HOUR_MS, SECOND_MS } from "@crownline/core/time";
import { startRelay } from "../stand-ins/relay";
import { openCrewPage } from "./support/crewPage";
import { test as base, expect } from "./support/harness";
import { shareFlight } from "./support/sharedFlight";

/** A crew behind a network that can fail, following a pilot whose own does not. */
const test = base.extend({
  chase: async ({ stack, openDevice }, provide) => {
    const flight = shareFlight(stack);
    const link = new URL(flight.crewUrl);
    const network = await startRelay({ host: link.hostname, port: Number(link.port) });
    link.port = String(network.port);
    await flight.declare("flying");
    await flight.report({ t: stack.clock.now(), altM: 50 });

    const device = await openDevice();
    await device.clock.install();
    const crew = await openCrewPage(device, link.href);
    await expect(crew.status).toHaveText("FLYING");

    await provide({
      ...{ flight, network, device, crew },
      async climb() {
        for (const altM of [150, 250, 350]) {
          await flight.report({ t: stack.clock.now(), altM, lat: 51.45 + altM / 1e7 });
        }
      },
      /** Runs the page's timers on, so that the test need not wait for them. */
      untilStatus: (text) =>
        expect(async () => {
          await device.clock.fastForward(5 * SECOND_MS);
          await expect(crew.status).toHaveText(text, { timeout: 500 });
        }).toPass({ intervals: [0] }),
      expectCaughtUp: () => expect.poll(crew.trackColours).toEqual(BAND_COLOURS.slice(0, 4)),
    });
    await network.close();
  },
});

for (const fault of ["refuse", "goSilent"]) {
  test(`when the crew's network is told to ${fault}, the page says so, then catches up`, async ({
    chase,
  }) => {
    chase.network[fault](true);
    await chase.climb();
    await chase.flight.declare("landed");
    await chase.untilStatus("RECONNECTING");
    await expect(chase.crew.page.getByRole("alert")).toContainText("You have no connection");

    chase.network[fault](false);
    await chase.untilStatus("LANDED");
    await chase.expectCaughtUp();
  });
}

test("a phone that wakes fetches what it slept through at once, and no more", async ({ chase }) => {
  const { page } = chase.crew;
  chase.network.refuse(true);
  await chase.device.clock.pauseAt(Date.now() + HOUR_MS);
  await chase.climb();
  chase.network.refuse(false);

  const catchingUp = page.waitForResponse(/\/rooms\//);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  expect((await (await catchingUp).json()).points).toHaveLength(3);
  await chase.device.clock.resume();
  await chase.expectCaughtUp();
});

test("a point that arrives while a catch-up fails leaves no hole behind it", async ({
  chase,
  stack,
}) => {
  const { page } = chase.crew;
  chase.network.refuse(true);
  await chase.climb();
  await page.route(
    "**/rooms/*",
    async (route) => {
      await chase.flight.report({ t: stack.clock.now(), altM: 360 });
      await route.abort();
    },
    { times: 1 },
  );
  await chase.flight.declare("landed");
  chase.network.refuse(false);

  await chase.untilStatus("LANDED");
  await expect(chase.crew.marker("Altitude profile, highest 360 m")).toBeVisible();
  await chase.expectCaughtUp();
});
