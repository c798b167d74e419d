import { SECOND_MS } from "@crownline/core/time";
import { openCrewPage } from "./support/crewPage";
import { readCrewLink, startRecording, testFlight } from "./support/flying";
import { expect, test } from "./support/harness";

test("acceptance check 6: the crew link's position updates within 10 s, at real speed", async ({
  openPilot,
  openDevice,
}) => {
  const pilot = await openPilot({
    conditions: { speed: 1 },
    settings: { displayName: "Blue Two" },
  });
  await pilot.planFlight(testFlight([{ kind: "fly", seconds: 300, toAltM: 500 }]));
  await startRecording(pilot.page, { shareWithCrew: true });
  const crew = await openCrewPage(await openDevice(), await readCrewLink(pilot.page));
  await expect(crew.title).toHaveText("Blue Two");

  const navigate = crew.page.getByRole("link", { name: "Navigate" });
  for (let update = 0; update < 2; update++) {
    const position = await navigate.getAttribute("href");
    const altitude = await crew.figure("Altitude").textContent();
    await Promise.all([
      expect(navigate).not.toHaveAttribute("href", position, { timeout: 10 * SECOND_MS }),
      expect(crew.figure("Altitude")).not.toHaveText(altitude, { timeout: 10 * SECOND_MS }),
    ]);
  }
  await expect(crew.marker("Balloon")).toBeInViewport();
});

test("a landing without signal reaches the crew after the app is restarted", async ({
  openPilot,
  openDevice,
}) => {
  const readings = testFlight([
    { kind: "stand", seconds: 20 },
    { kind: "fly", seconds: 150, toAltM: 200 },
    { kind: "fly", seconds: 150, toAltM: 10 },
  ]);
  const pilot = await openPilot({ conditions: { speed: 5 } });
  await pilot.planFlight(readings);
  await startRecording(pilot.page, { shareWithCrew: true });
  const crew = await openCrewPage(await openDevice(), await readCrewLink(pilot.page));
  await expect(crew.status).toHaveText("FLYING");

  await pilot.set({ signal: false, speed: 30 });
  await expect(pilot.page).toHaveURL(/\/review$/, { timeout: 60 * SECOND_MS });
  await expect(crew.status).toHaveText("SIGNAL LOST");

  await pilot.open("/");
  await pilot.set({ signal: true });
  await expect(crew.status).toHaveText("LANDED");
  const { lat, lon } = readings.at(-1);
  const shown = await crew.page.locator("#coordinates").innerText();
  expect(shown.split(",").map(Number)).toEqual([expect.closeTo(lat, 3), expect.closeTo(lon, 3)]);
});
