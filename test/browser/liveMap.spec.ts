import { BAND_COLOURS } from "@crownline/core/flight/bands";
import type { Page } from "@playwright/test";
import {
  CLIMB,
  figure,
  holdToStop,
  lineColours,
  startRecording,
  testFlight,
} from "./support/flying";
import { expect, expectAccessible, test } from "./support/harness";

const HOP = [
  { kind: "fly", seconds: 150, toAltM: 160 },
  { kind: "fly", seconds: 150, toAltM: 10 },
] as const;
const LANDING_BANNER = /^Landing detected – stopping in \d+ s$/;
const WHOLE_HOP = { timeout: 60_000 };

const balloonLeft = async (page: Page) =>
  (await page.getByRole("img", { name: "Your balloon" }).boundingBox())?.x ?? NaN;

test("acceptance check 4: a climb to 350 m draws four colours in order", async ({ openPilot }) => {
  const { page, open, planFlight } = await openPilot();
  await planFlight(testFlight(CLIMB));
  await startRecording(page);
  await expect.poll(() => lineColours(page, "track")).toEqual(BAND_COLOURS.slice(0, 4));
  await expect(figure(page, "Altitude")).toHaveAccessibleName(/^Altitude 3\d\d m$/);
  await expect(figure(page, "Vertical")).toHaveAccessibleName(/^Vertical \d\.\d m\/s/);
  await expect(figure(page, "Speed")).toHaveAccessibleName(/^Speed 1[345] km\/h$/);
  await expect(figure(page, "Heading")).toHaveAccessibleName(/^Heading 0[89]\d°$/);
  await expect(page.getByRole("img", { name: /^In (5|10|15) minutes$/ })).toHaveCount(3);

  await open("/map");
  await expect.poll(() => lineColours(page, "track")).toEqual(BAND_COLOURS.slice(0, 4));
  await expectAccessible(page);
});

test("acceptance check 5: a landing stops the recording, and Review leaves out the ground time", async ({
  openPilot,
}) => {
  const { page, planFlight } = await openPilot();
  await planFlight(testFlight([{ kind: "stand", seconds: 180 }, ...HOP]));
  await startRecording(page);
  await page.getByText(LANDING_BANNER).waitFor(WHOLE_HOP);
  await expect(page.getByRole("heading", { name: "Review flight" })).toBeVisible();
  await expect(figure(page, "Duration")).toHaveAccessibleName(/^Duration 0:05/);
});

test("the countdown closes an open sheet, Keep recording ends it, and only a held Stop stops", async ({
  openPilot,
  stack,
}) => {
  const { page, button, planFlight } = await openPilot();
  await planFlight(testFlight([{ kind: "stand", seconds: 30 }, ...HOP]));
  // The countdown runs at real speed, to leave time for the button.
  await page.evaluate(async () => {
    const { openRuntime, conditions } = window.simulator;
    (await openRuntime()).recorder.recording.subscribe((recording) =>
      conditions.setState({ speed: recording?.stopsAt ? 1 : 30 }),
    );
  });
  await startRecording(page);
  await button("Pilots nearby").click();
  await button("Keep recording").click(WHOLE_HOP);
  await expect(page.getByText(LANDING_BANNER)).toBeHidden();

  await button("Hold to stop").click();
  const tappedAt = stack.clock.now();
  await expect.poll(() => stack.clock.now() - tappedAt, WHOLE_HOP).toBeGreaterThan(70_000);
  await expect(page).toHaveURL(/\/map$/);
  await holdToStop(page);
});

test("acceptance check 10: without a barometer the vertical speed is a dash", async ({
  openPilot,
}) => {
  const { page, planFlight } = await openPilot({ conditions: { barometer: false } });
  await planFlight(testFlight(CLIMB));
  await startRecording(page);
  await expect(figure(page, "Altitude")).toHaveAccessibleName(/^Altitude \d{3} m$/);
  await expect(figure(page, "Vertical")).toHaveAccessibleName("Vertical —");
});

test("each fault has a banner that goes when the fault does", async ({ openPilot }) => {
  const { page, set, planFlight } = await openPilot({ conditions: { gps: "none", speed: 1 } });
  await planFlight(testFlight(CLIMB));
  await startRecording(page, { shareWithCrew: true });
  const banner = page.getByRole("alert");
  await expect(banner).toHaveText([/Finding your position/]);
  await set({ speed: 30 });
  await expect(banner).toHaveText([/GPS weak.*Still waiting for a first fix/]);

  for (const [fault, words] of [
    [{ gps: "weak" }, /GPS weak$/],
    [{ gps: "wrongDate" }, /GPS date is wrong/],
    [{ storageFull: true }, /Track not saved – retrying/],
    [{ signal: false }, /Offline – live sharing paused/],
  ] as const) {
    await set({ gps: "good", storageFull: false });
    await expect(banner).toHaveCount(0);
    await set(fault);
    await expect(banner).toHaveText([words]);
  }
  await set({ signal: true });
  await expect(banner).toHaveCount(0);
});

test("when the banners outgrow a short screen, Stop and the map's buttons stay clear", async ({
  openPilot,
}) => {
  const { page, button, set } = await openPilot({
    conditions: { permission: "foreground", gps: "none", speed: 1 },
    device: { viewport: { width: 360, height: 480 } },
  });
  await startRecording(page, { shareWithCrew: true });
  await set({ signal: false });
  await expect(page.getByRole("alert")).toHaveCount(3);
  for (const name of ["Hold to stop", "Recentre"]) {
    await expect(button(name)).toBeInViewport({ ratio: 1 });
  }
  await button("Understood").click();
  await expect(page.getByRole("alert")).toHaveCount(2);
});

test("the map follows the balloon until it is dragged, and again after Recentre", async ({
  openPilot,
}) => {
  const { page, button, planFlight } = await openPilot();
  await planFlight(testFlight(CLIMB));
  await startRecording(page);
  const centred = await balloonLeft(page);
  await page.mouse.move(100, 350);
  await page.mouse.down();
  await page.mouse.move(220, 350, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => lineColours(page, "track")).toContain(BAND_COLOURS[2]);
  expect(await balloonLeft(page)).toBeGreaterThan(centred + 80);

  await button("Recentre").click();
  await expect.poll(() => lineColours(page, "track")).toContain(BAND_COLOURS[3]);
  await expect.poll(() => balloonLeft(page)).toBeCloseTo(centred, -1);
});

test("nothing is drawn in the background, and the track is whole on return", async ({
  openPilot,
}) => {
  const { page, set, planFlight } = await openPilot();
  await planFlight(testFlight(CLIMB));
  await startRecording(page, { shareWithCrew: true });
  await page.getByRole("img", { name: "Your balloon" }).waitFor();
  const recordMore = (seconds: number) =>
    page.evaluate(async (ms) => {
      const { recorder, clock } = await window.simulator.openRuntime();
      const until = clock.now() + ms;
      await new Promise<void>((done) =>
        recorder.recording.subscribe((recording) => (recording?.latest?.t ?? 0) > until && done()),
      );
    }, seconds * 1000);
  const drawn = () =>
    page
      .locator("[role=group][aria-label], .leaflet-pane path, .leaflet-marker-icon")
      .evaluateAll((parts) => parts.map((part) => part.outerHTML));

  await set({ inFront: false });
  await recordMore(20);
  const before = await drawn();
  await recordMore(300);
  expect(await drawn()).toEqual(before);

  await set({ inFront: true });
  await expect.poll(drawn).not.toEqual(before);
  await expect.poll(() => lineColours(page, "track")).toEqual(BAND_COLOURS.slice(0, 4));
});

test("an automatic stop in the background opens Review on return", async ({ openPilot }) => {
  const { page, set, planFlight } = await openPilot();
  await planFlight(testFlight([{ kind: "stand", seconds: 30 }, ...HOP]));
  await startRecording(page);
  await set({ inFront: false });
  const phase = () =>
    page.evaluate(
      async () => (await window.simulator.openRuntime()).recorder.recording.getState()?.phase,
    );
  await expect.poll(phase, WHOLE_HOP).toBe("watching");
  await set({ inFront: true });
  await expect(page.getByRole("heading", { name: "Review flight" })).toBeVisible();
});
