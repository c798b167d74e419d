import { holdToStop, startRecording, testFlight } from "../../test/browser/support/flying";
import {
  addFlightByHand,
  dragBy,
  figure,
  flightCards,
  pickDate,
  SHORT_HOP,
} from "../../test/browser/support/logbook";
import { expect, LONG_NAME, shoot, test } from "./scene";

test("logbook", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/logbook" });
  const { page, button } = pilot;
  await shoot(page, "logbook-empty");
  await pilot.loadDemoData(148);
  await expect(flightCards(page).first()).toBeVisible();
  await shoot(page, "logbook");
  await figure(page, "Hours").click();
  await shoot(page, "logbook-totals");
  await page.getByRole("group", { name: "Dual" }).scrollIntoViewIfNeeded();
  await shoot(page, "logbook-totals-end");
  await button("Back").click();
  await button("Choose dates").click();
  await shoot(page, "logbook-dates");
  await button(/^\d{4}$/)
    .nth(1)
    .click();
  await page.getByRole("searchbox").fill("ospray");
  await shoot(page, "logbook-search");
  await page.getByRole("searchbox").fill("zeppelin");
  await shoot(page, "logbook-no-match");
});

test("flight", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/logbook" });
  const { page, button } = pilot;
  await pilot.loadDemoData(3);
  await flightCards(page).first().click();
  await shoot(page, "flight");
  await button("Explore track").click();
  await shoot(page, "flight-track");
  await button("Back").click();
  await button("Edit flight").click();
  await dragBy(page.getByRole("slider", { name: "Landing marker" }), -60);
  await shoot(page, "flight-edit");
  await button(/^Licence details/).click();
  for (const name of ["Launch site", "Landing place"])
    await page.getByRole("textbox", { name }).fill(LONG_NAME);
  await button(/^Landing time/).scrollIntoViewIfNeeded();
  await shoot(page, "flight-edit-licence");
  await button("Save changes").click();
  await page.getByRole("group", { name: "Operation" }).scrollIntoViewIfNeeded();
  await shoot(page, "flight-long-names");
  await pilot.open("/flights/gone");
  await shoot(page, "flight-deleted");
});

test("flight by hand", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/logbook", device: { locale: "en-US" } });
  const { page, button } = pilot;
  await addFlightByHand(pilot, "2025-06-14", { "Launch site": LONG_NAME });
  await shoot(page, "flight-by-hand");
  await button("Edit flight").click();
  await pickDate(pilot, "Landing time", "05:00");
  await page.getByRole("textbox", { name: "Distance" }).fill("far");
  await button("Save changes").click();
  await shoot(page, "flight-by-hand-faults");
});

test("review", async ({ openPilot }) => {
  const pilot = await openPilot();
  const { page, button } = pilot;
  await pilot.planFlight(testFlight(SHORT_HOP));
  await startRecording(page, { shareWithCrew: true });
  await page.getByRole("textbox", { name: "Launch site" }).fill(LONG_NAME);
  await pilot.set({ speed: 1 });
  await page.getByRole("heading", { name: "Review flight" }).click();
  await shoot(page, "review");
  await button("Save to logbook").click();
  await button("Remove from server").scrollIntoViewIfNeeded();
  await shoot(page, "flight-shared");
  await button("Back").click();

  await pilot.planFlight(testFlight([{ kind: "stand", seconds: 60 }]));
  await pilot.set({ speed: 30, signal: false });
  await startRecording(page);
  await holdToStop(page);
  await shoot(page, "review-no-take-off");
  await pilot.open("/logbook");
  await shoot(page, "logbook-unreviewed");
});
