import { readFile } from "node:fs/promises";
import { expect, expectAccessible, test } from "./support/harness";
import { addFlightByHand, dragBy, figure, flightCards, pickDate } from "./support/logbook";

test("acceptance check 1: a fresh install has no flights and no balloons", async ({
  openPilot,
}) => {
  const { page, button } = await openPilot();
  await button("Logbook").click();
  await expect(button("Add a flight by hand")).toBeVisible();
  await expect(page.getByRole("heading", { name: "No flights yet" })).toBeVisible();
  await button("Back").click();
  await button("Balloons").click();
  await expect(page.getByRole("heading", { name: "No balloons yet" })).toBeVisible();
});

test("acceptance check 11: a search shows matching flights only, and the export has all three", async ({
  openPilot,
}) => {
  const pilot = await openPilot({ path: "/logbook" });
  const { page, button } = pilot;
  const sites = {
    "2025-05-24": "Manton meadow",
    "2025-06-06": "Canton park",
    "2025-06-14": "Mantón hill",
  };
  for (const [date, site] of Object.entries(sites)) {
    await addFlightByHand(pilot, date, { "Launch site": site, Distance: "10,5" });
    await button("Back").click();
  }
  await expect(flightCards(page)).toHaveCount(3);
  // The list recycles its rows, so their order in the page is not their order on the screen.
  const fromTheTop = () =>
    page
      .getByText(/ (2025|meadow|park|hill)$/)
      .filter({ visible: true })
      .evaluateAll((texts) =>
        texts
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((text) => text.textContent),
      );
  await expect
    .poll(fromTheTop)
    .toEqual(["June 2025", "Mantón hill", "Canton park", "May 2025", "Manton meadow"]);

  await page.getByRole("searchbox").fill("manton");
  await expect(flightCards(page)).toHaveText([/Mant/, /Mant/]);
  await expect(figure(page, "Hours")).toContainText("2:30");
  await expect(figure(page, "Distance")).toContainText("21.0 km");
  await expectAccessible(page);

  await button("Logbook menu").click();
  const download = page.waitForEvent("download");
  await button(/^Export spreadsheet/).click();
  const [, ...rows] = (await readFile(await (await download).path(), "utf8")).trim().split("\n");
  expect(rows).toEqual(Object.values(sites).map((site) => expect.stringContaining(site)));
});

test("search forgives a typo, takes dates, and says when nothing matches", async ({
  openPilot,
}) => {
  const pilot = await openPilot({ path: "/logbook" });
  const { page, button } = pilot;
  for (const date of ["2025-05-24", "2025-06-14"]) {
    await addFlightByHand(pilot, date, { Notes: "Low along the river, and saw a kingfisher" });
    await button("Back").click();
  }
  await page.getByRole("searchbox").fill("kingfsher");
  await expect(page.getByText("No exact match")).toBeVisible();
  await expect(flightCards(page)).toHaveText([/… a kingfisher/, /… a kingfisher/]);

  await button("Choose dates").click();
  await pickDate(pilot, "From", "2025-06-14");
  await button("Show flights").click();
  await expect(flightCards(page)).toHaveText([/14 Jun/]);

  await figure(page, "Hours").click();
  await expect(
    page.getByRole("group", { name: "2025: 1 flight, 1:15 hours, 1 landing" }),
  ).toBeVisible();
  await button("Count all flights").click();
  await expect(
    page.getByRole("group", { name: "2025: 2 flights, 2:30 hours, 2 landings" }),
  ).toBeVisible();
  await expect(page.getByRole("img", { name: "May 2025: 1:15 hours" })).toBeVisible();
  await button("Back").click();

  await page.getByRole("searchbox").fill("zeppelin");
  await expect(page.getByRole("heading", { name: "No flights match" })).toBeVisible();
  await button("Clear search").click();
  await expect(flightCards(page)).toHaveCount(2);
});

test("a flight added by hand is checked, and Edit changes every field", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/flights/new" });
  const { page, button } = pilot;
  await pilot.loadDemoData(1);
  await expect(button(/^Balloon:/)).toContainText("Morning Star");
  await pickDate(pilot, "Date", "2999-01-01");
  await pickDate(pilot, "Take-off time", "07:00");
  await pickDate(pilot, "Landing time", "00:40");
  await button("Save to logbook").click();
  const errors = page.getByText(/^(Take-off is in the future|Landing must be after take-off)$/);
  await expect(errors).toHaveCount(2);
  await pickDate(pilot, "Date", "2025-06-14");
  await pickDate(pilot, "Take-off time", "23:30");
  await expect(errors).toHaveCount(0);
  await button("Save to logbook").click();
  await button("Edit flight").click();
  await expect(figure(page, "Duration")).toContainText("1:10");

  await pickDate(pilot, "Landing time", "01:00");
  await button(/^Licence details/).click();
  const typed = {
    Highest: "1,500",
    "Launch site": "Mill field",
    Notes: "Full moon",
    "Landing place": "Top farm",
  };
  for (const [name, text] of Object.entries(typed))
    await page.getByRole("textbox", { name }).fill(text);
  for (const [field, name] of [
    [/^Balloon:/, "Harlequin"],
    [/^Pilot function:/, "Instructor"],
  ] as const) {
    await button(field).click();
    await page.getByRole("radio", { name }).click();
  }
  await button("Increase passengers").click();
  await button("Increase landings").click();
  for (const name of ["Night flight", "Tethered"]) await page.getByRole("switch", { name }).click();
  await button("Back").click();
  await button("Keep editing").click();
  await button("Save changes").click();

  for (const name of [
    "Duration 1:30 h",
    "Highest 1,500 m",
    "Take-off: 23:30 · Mill field",
    "Landing: 01:00 · Top farm",
    "Balloon: Harlequin · G-HRLQ",
    "Passengers: 1",
    "Landings: 2",
    "Function: Instructor",
    "Operation: Night · Tethered",
  ]) {
    await expect(page.getByRole("group", { name })).toBeVisible();
  }
  await expect(page.getByText("Full moon")).toBeVisible();
});

test("Edit trims a flight and lets it out again, and the figures follow", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/logbook" });
  const { page, button } = pilot;
  await pilot.loadDemoData(1);
  await expect(flightCards(page).locator("path").first()).toBeVisible();
  await flightCards(page).click();
  const savedKm = async () => {
    await expect(button("Share flight")).toBeVisible();
    return parseFloat(await figure(page, "Distance").innerText());
  };
  const moveLanding = async (pixels: number) => {
    await button("Edit flight").click();
    await dragBy(page.getByRole("slider", { name: "Landing marker" }), pixels);
    await button("Save changes").click();
  };
  const wholeKm = await savedKm();
  await moveLanding(-150);
  expect(await savedKm()).toBeLessThan(0.7 * wholeKm);
  await moveLanding(175);
  expect(await savedKm()).toBe(wholeKm);

  await button("Edit flight").click();
  const takeoff = page.getByRole("slider", { name: "Take-off marker" });
  const takeoffAt = async () =>
    Date.parse(`2026-01-01T${await takeoff.getAttribute("aria-valuetext")}`);
  const savedAt = await takeoffAt();
  await button("Move take-off earlier").click();
  await expect.poll(takeoffAt).toBe(savedAt - 10_000);
  await button("Reset").click();
  await expect.poll(takeoffAt).toBe(savedAt);
  await button("Back").click();

  await button("Explore track").click();
  await dragBy(page.getByRole("slider"), -190);
  await expect(figure(page, "Altitude")).toContainText(/^8\d m/);
});

test("deleting asks first, updates the list, and leaves a finished screen behind", async ({
  openPilot,
}) => {
  const pilot = await openPilot({ path: "/logbook" });
  const { page, button } = pilot;
  await pilot.loadDemoData(2);
  await flightCards(page).first().click();
  await button("Delete flight").click();
  const { pathname } = new URL(page.url());
  await button("Cancel").click();
  await button("Delete flight").click();
  await button("Delete").click();
  await expect(flightCards(page)).toHaveCount(1);
  await pilot.open(pathname);
  await expect(page.getByRole("heading", { name: "This flight was deleted" })).toBeVisible();
  await button("Open logbook").click();
  await expect(flightCards(page)).toHaveCount(1);
});

test("a failed save is shown and loses nothing, and a deleted balloon keeps its name", async ({
  openPilot,
}) => {
  const pilot = await openPilot({ path: "/balloons" });
  const { page, button } = pilot;
  await pilot.loadDemoData(1);
  for (const name of [/^Morning Star/, "Delete balloon", "Delete"]) await button(name).click();
  await expect(button("Add balloon")).toBeVisible();
  await pilot.open("/logbook");
  await flightCards(page).click();
  await button("Edit flight").click();
  await page.getByRole("textbox", { name: "Launch site" }).fill("Main arena");
  await pilot.set({ storageFull: true });
  await button("Save changes").click();
  await expect(page.getByText("could not be saved")).toBeVisible();
  await pilot.set({ storageFull: false });
  await button("Save changes").click();
  await expect(page.getByRole("group", { name: "Balloon: Morning Star · G-DAWN" })).toBeVisible();
  await button("Back").click();
  await expect(flightCards(page)).toContainText("Main arena");
});

test("a long list draws few rows, also under a flight, and keeps its place", async ({
  openPilot,
}) => {
  const pilot = await openPilot({ path: "/logbook" });
  const { page, button } = pilot;
  await pilot.loadDemoData(500);
  const cardInTheMiddle = () =>
    page.evaluate(
      () =>
        document
          .elementsFromPoint(200, 500)
          .concat(document.elementsFromPoint(200, 550))
          .find((each) => each.matches("button"))?.textContent,
    );
  await flightCards(page).first().hover();
  const nearTheTop = await flightCards(page).allTextContents();
  await page.mouse.wheel(0, 4000);
  await expect
    .poll(async () => [...nearTheTop, undefined].includes(await cardInTheMiddle()))
    .toBe(false);
  const opened = String(await cardInTheMiddle());
  await flightCards(page).filter({ hasText: opened }).click();
  await button("Edit flight").click();
  await button("Save changes").click();
  await expect(button("Share flight")).toBeVisible();
  expect(await page.locator("button").count()).toBeLessThan(100);
  await button("Back").click();
  await expect(flightCards(page).filter({ hasText: opened })).toBeInViewport();
});
