import { addBalloon } from "./support/balloons";
import { figure, holdToStop, readCrewLink, startRecording } from "./support/flying";
import { expect, expectAccessible, test } from "./support/harness";

for (const [permission, words] of [
  ["denied", "Location is not allowed"],
  ["approximate", "Precise location is off"],
  ["switchedOff", "Location is switched off"],
] as const) {
  test(`"${words}" disables Start until it is put right in the phone's settings`, async ({
    openPilot,
  }) => {
    const { page, button, set, phoneEvents } = await openPilot({
      conditions: { permission, permissionAsked: false },
    });
    await button(/^Start recording/).click();
    await button("Start").click();
    const sheet = page.getByRole("dialog", { name: "Pre-flight" });
    await expect(sheet.getByText(words)).toBeVisible();
    await expect(button("Start")).toBeDisabled();

    await sheet.getByRole("button", { name: "Open settings" }).click();
    expect(JSON.stringify(await phoneEvents())).toContain("Opened the phone's settings");
    await set({ permission: "always" });
    await button("Start").click();
    await expect(button("Hold to stop")).toBeVisible();
  });
}

test("with the foreground permission only, it warns and records", async ({ openPilot }) => {
  const { page, button } = await openPilot({
    conditions: { permission: "foreground", permissionAsked: false },
  });
  await startRecording(page);
  await expect(page.getByRole("alert")).toHaveText([/must stay the last screen shown/]);
  await expect(figure(page, "Altitude")).toHaveAccessibleName(/\d m$/);
  await button("Understood").click();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("the map opens without recording or asking, and leads to a start", async ({ openPilot }) => {
  const { page, button } = await openPilot({ conditions: { permissionAsked: false } });
  const you = page.getByRole("img", { name: "Your position" });
  await button("Map").click();
  await expect(page.getByRole("heading", { name: "Not recording" })).toBeVisible();
  await expect(you).toBeHidden();
  await button("Recentre").click();
  await expect(you).toBeInViewport();

  await startRecording(page);
  await button("Back").click();
  await button(/^Back to flight/).click();
  await expect(page.getByRole("img", { name: "Your balloon" })).toBeInViewport();
});

test("sharing starts off and is remembered, and balloon and passengers reach Review", async ({
  openPilot,
}) => {
  const pilot = await openPilot({ path: "/balloons", conditions: { speed: 1 } });
  const { page, button, open } = pilot;
  await addBalloon(pilot, { Name: "Harlequin" });
  await addBalloon(pilot, { Name: "Morning Star" });
  await open("/");
  await button(/^Start recording/).click();
  await expect(page.getByRole("switch")).not.toBeChecked();
  await page.getByLabel("Group code").fill("ab!");
  await button("Start").click();
  await expect(page.getByText("A group code has 4 to 32 letters or digits.")).toBeVisible();
  await expectAccessible(page);
  await button("Close").click();
  await button("Leave").click();

  await startRecording(page, {
    balloon: "Morning Star",
    passengers: 3,
    shareWithCrew: true,
    groupCode: " dawn-patrol ",
  });
  await holdToStop(page);
  await expect(button(/^Balloon/)).toHaveAccessibleName(/Morning Star/);
  await expect(page.getByRole("group", { name: "Passengers" })).toContainText("3");
  await open("/preflight");
  await expect(page.getByRole("switch")).toBeChecked();
  await expect(page.getByLabel("Group code")).toHaveValue("DAWNPATROL");
});

test("sharing is turned on and off in flight, and the track removed from the server", async ({
  openPilot,
  openDevice,
}) => {
  const { page, button } = await openPilot({
    conditions: { speed: 5 },
    device: { permissions: ["clipboard-read", "clipboard-write"] },
  });
  await startRecording(page);
  await button("Crew link off").click();
  await page.getByRole("switch").click();
  await expect(page.getByRole("img", { name: "QR code of the crew link" })).toBeVisible();
  await button("Copy").click();
  await expect(page.getByText("Link copied")).toBeVisible();
  await button("Share link").click();
  const sharedText = await page.getByRole("status", { name: "Shared text" }).innerText();
  await button("Close").click();
  const link = await readCrewLink(page);
  expect(sharedText).toContain(link);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link);

  const crew = await (await openDevice()).newPage();
  await crew.goto(link);
  await button("Crew link · 1").click();
  await expect(page.getByRole("switch")).toHaveAccessibleName(/1 watching/);
  const roomStatus = async () => (await fetch(link.replace("/f/", "/rooms/"))).status;
  await expect.poll(roomStatus).toBe(200);

  await page.getByRole("switch").click();
  await expect(page.getByRole("img", { name: "QR code of the crew link" })).toBeHidden();
  await button("Remove track from server").click();
  await button("Remove").click();
  await expect.poll(roomStatus).toBe(404);
  await expect(button("Remove track from server")).toBeHidden();
  await button("Close").click();
  await expect(button("Hold to stop")).toBeVisible();
});
