import { holdToStop, readCrewLink, startRecording, testFlight } from "./support/flying";
import { expect, expectAccessible, test } from "./support/harness";
import { figure, flightCards, pickDate, SHORT_HOP } from "./support/logbook";

for (const inFront of [true, false]) {
  test(`a second take-off with the screen ${inFront ? "on" : "off"} keeps what was typed, and both hops are saved`, async ({
    openPilot,
  }) => {
    const pilot = await openPilot();
    const { page, button } = pilot;
    /** Slows the clock at once, so that the test can take its time in Review. */
    const nextStop = () =>
      page.evaluate(async () => {
        const { recorder } = await window.simulator.openRuntime();
        await new Promise((resolve) =>
          recorder.subscribe((event) => event.type === "stopped" && resolve(event)),
        );
        window.simulator.conditions.setState({ speed: 1 });
      });
    const notes = page.getByRole("textbox", { name: "Notes" });
    await pilot.planFlight(
      testFlight([...SHORT_HOP, { kind: "stand", seconds: 300 }, ...SHORT_HOP]),
    );
    await startRecording(page);
    await nextStop();
    await expect(page.getByText("Watching for another take-off")).toBeVisible();
    await notes.fill("Passenger swap");

    await pilot.set({ speed: 30, inFront });
    await Promise.all([nextStop(), inFront && expect(button("Hold to stop")).toBeVisible()]);
    await pilot.set({ inFront: true });
    await expect(button(/^Licence details/)).toContainText("2 landings");
    await expect(notes).toHaveValue("Passenger swap");
    await expectAccessible(page);

    await button("Save to logbook").click();
    await expect(page.getByRole("group", { name: "Landings: 2" })).toBeVisible();
    await expect(figure(page, "Duration")).toContainText(/0:1[45]/);
    await button("Back").click();
    await expect(button(/^Start recording/)).toBeVisible();
  });
}

test("a recording with no take-off says so, suggests the site, survives a kill and can be discarded", async ({
  openPilot,
}) => {
  const pilot = await openPilot();
  const { page, button } = pilot;
  await pilot.loadDemoData(1);
  await pilot.planFlight(testFlight([{ kind: "stand", seconds: 60 }]));
  await startRecording(page);
  await holdToStop(page);
  await expect(page.getByText("No take-off was found")).toBeVisible();
  const site = page.getByRole("textbox", { name: "Launch site" });
  await expect(site).toHaveValue("Manton meadow");
  await site.fill("Too windy");
  await expect(button("Manton meadow")).toBeVisible();
  await button("Back").click();
  await button("Logbook").click();
  await expect(button(/^Too windy.*Review/)).toBeVisible();

  await pilot.open("/logbook");
  await button(/^Too windy.*Review/).click();
  await expect(site).toHaveValue("Too windy");
  await button("Move landing earlier").click();
  await button("Discard flight").click();
  await button("Discard").click();
  await expect(flightCards(page)).toHaveCount(1);
  await expect(page.getByRole("heading", { name: "Waiting for review" })).toBeHidden();
});

test("a recording with no points is logged with the times that the pilot enters, after a full disk", async ({
  openPilot,
}) => {
  const pilot = await openPilot({ conditions: { gps: "none" } });
  const { page, button } = pilot;
  await startRecording(page);
  await holdToStop(page);
  await expect(page.getByText("No track was recorded")).toBeVisible();
  await pilot.set({ storageFull: true });
  await page.getByRole("textbox", { name: "Notes" }).fill("No GPS");
  await expect(page.getByText("Your changes are not stored yet")).toBeVisible();
  await button("Back").click();
  await button("Keep editing").click();
  await pilot.set({ storageFull: false });
  await pickDate(pilot, "Date", "2025-06-14");
  await pickDate(pilot, "Take-off time", "05:41");
  await pickDate(pilot, "Landing time", "06:53");
  await button("Save to logbook").click();
  await expect(page.getByRole("group", { name: "Landing: 06:53" })).toBeVisible();
  await expect(figure(page, "Duration")).toContainText("1:12");
  await expect(page.getByText("No GPS", { exact: true })).toBeVisible();
});

for (const presses of [
  ["Save to logbook", "Remove from server", "Remove"],
  ["Save to logbook", "Delete flight", "Delete"],
  ["Discard flight", "Discard"],
]) {
  test(`“${presses.at(-2)}” without signal takes the track off the server once there is some`, async ({
    openPilot,
    request,
  }) => {
    const pilot = await openPilot();
    const { page, button } = pilot;
    await startRecording(page, { shareWithCrew: true });
    const crewLink = new URL(await readCrewLink(page));
    const trackUrl = `${crewLink.origin}/rooms/${crewLink.pathname.split("/").at(-1)}`;
    const status = async () => (await request.get(trackUrl)).status();
    await expect.poll(status).toBe(200);

    await pilot.set({ signal: false });
    await holdToStop(page);
    await expect(page.getByRole("alert").filter({ hasText: "landing position" })).toBeVisible();
    for (const name of presses) await button(name).click();
    await expect(button("Remove from server")).toBeHidden();
    expect(await status()).toBe(200);
    await pilot.set({ signal: true });
    await expect.poll(status).toBe(404);
  });
}
