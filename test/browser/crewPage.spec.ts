import { BAND_COLOURS } from "@crownline/core/flight/bands";
import { travel } from "@crownline/core/flight/geo";
import { HOUR_MS, MINUTE_MS } from "@crownline/core/time";
import { gzipSync } from "node:zlib";
import { simulateFlight } from "../../dev/simulator/flight";
import { openCrewPage } from "./support/crewPage";
import { expect, expectAccessible, test } from "./support/harness";
import { shareFlight } from "./support/sharedFlight";

const climbFrom = (lat: number, lon: number) =>
  simulateFlight({
    startAt: 0,
    launch: { lat, lon, altM: 0 },
    winds: [
      { fromAltM: 0, towardsDeg: 20, speedMs: 2.5 },
      { fromAltM: 200, towardsDeg: 90, speedMs: 5 },
    ],
    legs: [{ kind: "fly", seconds: 350, toAltM: 350 }],
    gpsNoiseM: 0,
  });
const CLIMB = climbFrom(51.4, -2.6);

test("a link opened early waits, then shows the flight, its winds and where it is heading", async ({
  stack,
  openDevice,
}) => {
  const flight = shareFlight(stack);
  const crew = await openCrewPage(await openDevice(), flight.crewUrl);
  await expect(crew.title).toHaveText("Waiting for the balloon");
  await expectAccessible(crew.page);

  await flight.fly(CLIMB);
  await expect(crew.figure("Altitude")).toContainText("350 m");
  await expect(crew.status).toHaveText("FLYING");
  await expect(crew.marker("In 15 minutes")).toBeInViewport();
  await expect(crew.title).toHaveText("Morning Star");
  await expect(crew.figure("Vertical speed")).toContainText("1.0 m/s");
  await expect(crew.marker("Climbing")).toBeVisible();
  await expect(crew.figure("Ground speed")).toHaveText("18 km/h To 090°");
  await expect(crew.marker("Altitude profile, highest 350 m")).toBeVisible();
  expect(await crew.trackColours()).toEqual(BAND_COLOURS.slice(0, 4));

  const bands = crew.page.locator("tbody tr");
  await expect(bands).toHaveText(["300", "200", "100", "0"]);
  await crew.button("Show the wind table").click();
  await expect(bands).toHaveText([/^300090°18/, /^200090°18/, /^100020°9[23] min/, /^0020°9/]);
  await expect(bands.first()).toHaveAttribute("aria-current", "true");
  await expectAccessible(crew.page);

  await crew.button("Switch to feet").click();
  await crew.page.reload();
  await expect(crew.figure("Altitude")).toContainText("1,148 ft");
  await expect(bands.first()).toContainText("984090°11");
});

test("before take-off it uses the pilot's bands, and shows a name with HTML as text", async ({
  stack,
  openDevice,
}) => {
  const name = "<b>Blue</b> & <img src=x> Two";
  const flight = shareFlight(stack, { name, bandHeightM: 50 });
  await flight.declare("waiting");
  const crew = await openCrewPage(await openDevice(), flight.crewUrl);
  await expect(crew.title).toHaveText("Waiting for the balloon");
  await flight.report({ t: stack.clock.now(), altM: 160 });

  await expect(crew.title).toHaveText(name);
  await expect(crew.status).toHaveText("ON THE GROUND");
  await expect(crew.figure("Vertical speed")).toContainText("—");
  await expect(crew.page.locator("tbody tr")).toHaveText(["150"]);
});

test("a landing shows as LANDED, with the time, a pin, and a position to copy or drive to", async ({
  stack,
  openDevice,
}) => {
  const flight = shareFlight(stack);
  const landedAt = stack.clock.now() - 2 * MINUTE_MS;
  await flight.fly(CLIMB, landedAt - MINUTE_MS);
  const device = await openDevice({
    permissions: ["clipboard-read", "clipboard-write"],
    userAgent: "Mozilla/5.0 (Linux; Android 15) Chrome/140.0 Mobile",
    locale: "de-DE",
    colorScheme: "dark",
  });
  const crew = await openCrewPage(device, flight.crewUrl);
  await expect(crew.status).toBeVisible();
  await flight.report({ t: landedAt, lat: 51.40512, lon: -2.58004, altM: 12 });
  await flight.declare("landed", landedAt);

  const time = new Date(landedAt).toLocaleTimeString("de", {
    timeStyle: "short",
    timeZone: "Europe/London",
  });
  await expect(crew.status).toHaveText("LANDED");
  await expect(crew.page.getByRole("heading", { name: "Landed" })).toContainText(time);
  await expect(crew.marker("Landing place")).toBeInViewport();
  await expect(crew.marker("In 5 minutes")).toBeHidden();
  await expect(crew.page.getByRole("link", { name: "Navigate" })).toHaveAttribute(
    "href",
    "geo:51.40512,-2.58004?q=51.40512,-2.58004",
  );
  await crew.button("Copy position").click();
  await expect(crew.page.getByText("Copied")).toBeVisible();
  expect(await crew.page.evaluate(() => navigator.clipboard.readText())).toBe("51.40512, -2.58004");
  await expectAccessible(crew.page);
});

test("a lost signal is not a landing, whatever the viewer's clock says, and the gap is dashed", async ({
  stack,
  openDevice,
}) => {
  const flight = shareFlight(stack);
  await flight.fly(CLIMB, stack.clock.now() - 20 * MINUTE_MS);
  const device = await openDevice();
  await device.clock.setSystemTime(Date.now() - 5 * HOUR_MS);
  const crew = await openCrewPage(device, flight.crewUrl);
  await expect(crew.status).toHaveText("SIGNAL LOST");
  await expect(crew.age).toHaveText("20 min ago");
  await expect(crew.marker("Last known position")).toBeInViewport();
  await expect(crew.page.getByText(/landed/i)).toHaveCount(0);
  await expect(crew.page.locator("path.gap")).toHaveCount(0);

  await flight.report({ t: stack.clock.now() - 2 * MINUTE_MS, lat: 51.41, lon: -2.55 });
  await expect(crew.status).toHaveText("FLYING");
  await expect(crew.age).toHaveText("2 min ago");
  await expect(crew.page.locator("path.gap")).toHaveAttribute("stroke-dasharray");

  await flight.declare("ended");
  await expect(crew.status).toHaveText("SHARING ENDED");
  await expect(crew.page.getByRole("alert")).toContainText("No landing was reported");
  await expect(crew.marker("Landing place")).toBeHidden();
});

test("a landing whose position has not arrived says that the pin is not the place", async ({
  stack,
  openDevice,
}) => {
  const flight = shareFlight(stack);
  await flight.fly(CLIMB, stack.clock.now() - 20 * MINUTE_MS);
  await flight.declare("landed", stack.clock.now() - 2 * MINUTE_MS);
  const crew = await openCrewPage(await openDevice(), flight.crewUrl);
  const warning = crew.page.getByText("The landing position has not arrived");
  await expect(warning).toBeVisible();

  await flight.report({ t: stack.clock.now(), lat: 51.41, lon: -2.55 });
  await expect(warning).toBeHidden();
  await expect(crew.status).toHaveText("LANDED");
});

test("a removed track leaves the page, and a damaged link says what to do", async ({
  stack,
  openDevice,
}) => {
  const flight = shareFlight(stack);
  await flight.report({ t: stack.clock.now() });
  const crew = await openCrewPage(await openDevice(), `${flight.crewUrl}).`);
  await expect(crew.title).toHaveText("Morning Star");

  await flight.remove();
  await expect(crew.title).toHaveText("This flight is no longer shared");
  await crew.page.reload();
  await expect(crew.title).toHaveText("This flight is no longer shared");

  await crew.page.goto(flight.crewUrl.slice(0, -3));
  await expect(crew.title).toHaveText("This link is not complete");
});

test("Show me gives distance and direction, and the viewer's position is sent nowhere", async ({
  stack,
  openDevice,
}) => {
  const flight = shareFlight(stack);
  const points = await flight.fly(CLIMB);
  const { lat, lon } = travel(points.at(-1), 157.5, 4100);
  const device = await openDevice({
    permissions: [],
    geolocation: { latitude: lat, longitude: lon },
  });
  const sent: string[] = [];
  device.on("request", (request) => sent.push(request.url() + request.postData()));
  device.on("page", (page) =>
    page.on("websocket", (socket) =>
      socket.on("framesent", ({ payload }) => sent.push(String(payload))),
    ),
  );
  const crew = await openCrewPage(device, flight.crewUrl);
  await crew.button("Show me").click();
  await expect(crew.page.getByText("allow this page your location")).toBeVisible();

  await device.grantPermissions(["geolocation"]);
  await crew.page.reload();
  await crew.button("Show me").click();
  await expect(crew.marker("You")).toBeInViewport();
  await crew.button("4.1 km north-north-west of you").click();
  await expect(crew.marker("You")).toBeHidden();
  expect(sent.join()).toContain("join");
  expect(sent.join()).not.toContain(String(lat).slice(0, 5));
});

test("the map follows the balloon until it is dragged, and recentres", async ({
  stack,
  openDevice,
}) => {
  const flight = shareFlight(stack);
  await flight.fly(CLIMB);
  const crew = await openCrewPage(await openDevice(), flight.crewUrl);
  const follow = crew.button("Follow the balloon");
  await follow.click();
  await flight.report({ t: stack.clock.now(), lat: 51.5, lon: -2.4, altM: 500 });
  await expect(crew.marker("Start of the track")).not.toBeInViewport();
  await expect(crew.marker("Balloon")).toBeInViewport();

  const map = crew.page.getByRole("region", { name: "Map" });
  await map.dragTo(map, { sourcePosition: { x: 200, y: 200 }, targetPosition: { x: 240, y: 220 } });
  await expect(follow).toHaveAttribute("aria-pressed", "false");
  await flight.report({ t: stack.clock.now(), lat: 51.6, lon: -2.2, altM: 600 });
  await expect(crew.figure("Altitude")).toContainText("600 m");
  await expect(crew.marker("Balloon")).not.toBeInViewport();

  await follow.click();
  await expect(crew.marker("Balloon")).toBeInViewport();
});

test("a flight across the date line is drawn in one piece", async ({ stack, openDevice }) => {
  const flight = shareFlight(stack);
  const points = await flight.fly(climbFrom(-16.8, 179.996));
  expect(points.at(-1).lon).toBeLessThan(0);
  await flight.declare("landed");
  const crew = await openCrewPage(await openDevice(), flight.crewUrl);

  const ends = [crew.marker("Start of the track"), crew.marker("Landing place")];
  for (const end of ends) await expect(end).toBeInViewport();
  const [start, landing] = await Promise.all(ends.map((end) => end.boundingBox()));
  expect(landing.x - start.x).toBeGreaterThan(100);
});

test("the page weighs at most 80 kB gzipped, and takes only tiles from other hosts", async ({
  stack,
  openDevice,
}) => {
  const flight = shareFlight(stack);
  await flight.fly(CLIMB);
  const device = await openDevice();
  const requests = [];
  device.on("request", (request) => requests.push(request));
  const crew = await openCrewPage(device, flight.crewUrl);
  await expect(crew.page.locator(".leaflet-tile-loaded").first()).toBeVisible();
  await expect(crew.page.getByText("© OpenStreetMap contributors")).toBeInViewport();

  const ofType = (...types) => requests.filter((one) => types.includes(one.resourceType()));
  const sizes = await Promise.all(
    ofType("document", "script", "stylesheet").map(
      async (request) => gzipSync(await (await request.response()).body()).length,
    ),
  );
  expect(sizes).toHaveLength(3);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(80_000);
  expect(ofType("font")).not.toEqual([]);
  const elsewhere = requests
    .map((one) => one.url())
    .filter((url) => !url.startsWith(stack.serverUrl));
  expect(elsewhere.filter((url) => !/\/\d+\/\d+\/\d+\.png$/.test(url))).toEqual([]);
});
