import {
  loggerGpx,
  loggerIgc,
  simulateHop,
  STANDING_SECONDS,
} from "@crownline/dev/simulator/loggerFiles";
import { pickedFile, unwatched } from "../../../test/stand-ins/memoryFiles";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "../../time";
import { Refusal } from "../refusal";
import { readTrackFile } from "./readTrackFile";

const START = Date.parse("2026-06-14T04:40:00Z");
const hop = simulateHop(START);
const gpx = loggerGpx(hop);
const igc = loggerIgc(hop);

const flightsIn = async (content) =>
  (await readTrackFile(pickedFile(content), unwatched)).map(({ flight }) => flight);

const expectHop = (flight, startAt) => {
  const takeoffAt = startAt + STANDING_SECONDS * SECOND_MS;
  expect(flight.status).toBe("saved");
  expect(Math.abs(flight.takeoffAt - takeoffAt)).toBeLessThan(20 * SECOND_MS);
  expect(Math.abs(flight.landingAt - takeoffAt - 10 * MINUTE_MS)).toBeLessThan(20 * SECOND_MS);
  expect(Math.abs(flight.maxAltM - 460)).toBeLessThan(12);
};

describe.each([
  ["GPX", loggerGpx],
  ["IGC", loggerIgc],
])("%s", (_format, write) => {
  test("gives the take-off and landing, and keeps the points outside them", async () => {
    const [{ flight, points }] = await readTrackFile(pickedFile(write(hop)), unwatched);
    expectHop(flight, START);
    expect(flight.night).toBe(false);
    expect(points[0].t).toBeLessThan(flight.takeoffAt - MINUTE_MS);
  });

  test("runs on through midnight when the logger keeps its date", async () => {
    const startAt = Date.parse("2026-03-31T23:52:00Z");
    const flights = await flightsIn(
      write(simulateHop(startAt)).replaceAll("2026-04-01", "2026-03-31"),
    );
    expect(flights).toMatchObject([{ night: true }]);
    expectHop(flights[0], startAt);
  });

  test("sends a track with no take-off to review", async () => {
    expect(await flightsIn(write(hop.slice(0, 150)))).toMatchObject([
      { status: "review", takeoffAt: null, landingAt: null },
    ]);
  });
});

test.each([
  ["a byte order mark and blank lines", gpx, `\uFEFF\r\n\r\n${gpx}`],
  ["UTF-16", gpx, Buffer.from(`\uFEFF${gpx}`, "utf16le")],
  ["a prefix on every tag", gpx, gpx.replace(/<(\/?)(?=\w)/g, "<$1g:")],
  ["single quotes", gpx, gpx.replaceAll('"', "'")],
  ["a bare ampersand", gpx, gpx.replace("ACTIVE LOG", "Dawn & dusk")],
  ["decimal commas", gpx, gpx.replace(/(\d)\.(\d\d)/g, "$1,$2")],
  ["times with no zone", gpx, gpx.replace(/T(\S+)Z/g, " $1")],
  ["times with seven decimals", gpx, gpx.replaceAll("Z<", ".0000000Z<")],
  ["times in another zone", gpx, gpx.replace(/T04(\S+)Z/g, "T06$1+0200")],
  [
    "extensions",
    gpx,
    gpx.replaceAll("</trkpt>", "<extensions><x:ele>9</x:ele><x:a/></extensions></trkpt>"),
  ],
  ["padding after its end", gpx, `${gpx}\0\0</trk>`],
  ["the same track twice", gpx, loggerGpx(hop, hop)],
  ["Unix line ends", igc, igc.replaceAll("\r", "")],
  ["old Mac line ends", igc, igc.replaceAll("\n", "")],
  ["a space before the date", igc, igc.replace("HFDTE", "HFDTEDATE: ")],
  ["a garbled line", igc, igc.replace("\r\nB0445", "\r\nB04##\r\nB0445")],
  [
    "fixes from before a lock",
    igc,
    igc.replace("\r\nB", "\r\nB0439590000000N00000000EV0013000000\r\nB"),
  ],
])("a file with %s reads as the clean one", async (_variant, clean, variant) => {
  expect(await flightsIn(variant)).toEqual(await flightsIn(clean));
});

test("a log of several days gives each flight, in whatever order they are written", async () => {
  const standing = simulateHop(START + 3 * DAY_MS).slice(0, 100);
  const flights = await flightsIn(loggerGpx(simulateHop(START + DAY_MS), hop, standing));
  expect(flights).toHaveLength(2);
  expectHop(flights[0], START);
  expectHop(flights[1], START + DAY_MS);
});

const stand = (seconds) => ({ kind: "stand", seconds });
const move = (speedMs) => ({ kind: "move", seconds: 300, towardsDeg: 90, speedMs });
const fly = [460, 130].map((toAltM) => ({ kind: "fly", seconds: 300, toAltM }));
const minutesOf = ({ takeoffAt, landingAt }) => Math.round((landingAt - takeoffAt) / MINUTE_MS);

test.each([
  ["a drive between two flights", [stand(600), move(20), stand(600)], [10, 10]],
  ["hours between two flights", [stand(7500)], [10, 10]],
  ["a change of passengers", [stand(600)], [30]],
])("a logger left on through %s logs the right times", async (_between, between, minutes) => {
  const homewards = [stand(400), move(3), stand(400), move(20), stand(200)];
  const legs = [stand(200), ...fly, ...between, ...fly, ...homewards];
  const flights = await flightsIn(loggerGpx(simulateHop(START, 0, { legs })));
  expect(flights.map(minutesOf)).toEqual(minutes);
});

test("a bicycle ride in a log of flights is not saved as one", async () => {
  const ride = simulateHop(START + DAY_MS, 0, { legs: [stand(200), move(4), stand(200)] });
  expect(await flightsIn(loggerGpx(hop, ride))).toMatchObject([
    { status: "saved" },
    { status: "review" },
  ]);
});

test("a drive is left out of a log that has a flight, and otherwise goes to review", async () => {
  const legs = [stand(200), move(20), stand(200)];
  const drive = simulateHop(START - DAY_MS, 0, { legs });
  expect(await flightsIn(loggerGpx(drive, hop))).toEqual(await flightsIn(gpx));
  expect(await readTrackFile(pickedFile(loggerGpx(drive)), unwatched)).toMatchObject([
    { doubt: "drive", flight: { status: "review" } },
  ]);
});

test("a logger's mark for an unknown altitude is not an altitude", async () => {
  const marked = hop.map((fix, second) => (second % 50 < 4 ? { ...fix, altM: 32_767 } : fix));
  expectHop((await flightsIn(loggerGpx(marked)))[0], START);
});

test.each([
  ["GPX", gpx],
  ["IGC", igc],
])(
  "a cut-off %s file is kept, and goes to review if its landing is lost",
  async (_format, file) => {
    expectHop((await flightsIn(file.slice(0, -90)))[0], START);
    expect(await flightsIn(file.slice(0, file.length / 2))).toMatchObject([{ status: "review" }]);
  },
);

test("a long IGC file is read in short steps, which keep the date past midnight", async () => {
  const startAt = Date.parse("2026-03-31T23:40:00Z");
  const steps = [];
  const file = pickedFile(loggerIgc(simulateHop(startAt, 4200)));
  const flights = await readTrackFile(file, async (done) => void steps.push(done));
  expect(flights.map(({ flight }) => minutesOf(flight))).toEqual([70]);
  expect(Math.max(...steps.map((done, index) => (steps[index + 1] ?? 1) - done))).toBeLessThan(
    0.25,
  );
});

test("an IGC file needs only one of its two altitudes", async () => {
  expectHop((await flightsIn(igc.replace(/WA\d{5}/g, "WA00000")))[0], START);
  expectHop((await flightsIn(igc.replace(/(WA\d{5})\d{5}/g, "$100000")))[0], START);
});

test("an IGC file's headers name the site and balloon, unless nobody filled them in", async () => {
  const read = (site, id) =>
    flightsIn(loggerIgc(hop, [`HFSITSITE:${site}`, `HFGIDGLIDERID:${id}`]));
  expect(await read("Mill field", "G-STAR  ")).toMatchObject([
    { site: "Mill field", balloonRegistration: "G-STAR" },
  ]);
  expect(await read("?", "NKN")).toMatchObject([{ site: "", balloonRegistration: "" }]);
});

test.each([
  ["empty", ""],
  ["not a GPX or IGC", "Launch at six"],
  ["not a GPX or IGC", "<kml><Placemark/></kml>"],
  ["no recorded track", gpx.replaceAll("trkpt", "rtept")],
  ["no recorded track", gpx.replaceAll('lat="51', 'lat="151')],
  ["no times", gpx.replace(/<time>.*/g, "")],
  ["no times", gpx.replaceAll("2026-06-14T", "06/07/2026 ")],
  ["no altitudes", gpx.replace(/<ele>.*/g, "<ele></ele>")],
  ["damaged", gpx.replace("</ele>", "</time>")],
  ["the date", igc.replace(/HFDTE.*/, "")],
])("refuses with the cause: %s", async (cause, content) => {
  const error = await flightsIn(content).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Refusal);
  expect(error.message).toContain(cause);
});

test("a file over the limit is refused unread", async () => {
  const file = { sizeBytes: 30 * 1024 * 1024 + 1, read: jest.fn() };
  await expect(readTrackFile(file, unwatched)).rejects.toThrow("over 30 MB");
  expect(file.read).not.toHaveBeenCalled();
});
