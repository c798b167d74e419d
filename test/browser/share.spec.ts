import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import { BAND_COLOURS } from "@crownline/core/flight/bands";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { fileSharedBy } from "./support/files";
import { expect, expectAccessible, test } from "./support/harness";
import type { Pilot } from "./support/pilot";
import { importFiles, mixedTrackFiles } from "./support/transfer";

const openImportedFlight = async (pilot: Pilot) => {
  await importFiles(pilot, { "logger.igc": mixedTrackFiles()["logger.igc"] });
  await pilot.button("Done").click();
  await pilot.button(/Mill field/).click();
  await pilot.button("Share flight").click();
};

/** The colours of the picture's map, most used first. */
const sharePicture = async (pilot: Pilot): Promise<string[]> => {
  const { name, content } = await fileSharedBy(pilot, "Share picture and summary");
  const image = await loadImage(content);
  expect([name, image.width, image.height]).toEqual(["Mill-field-2026-05-02.png", 1080, 1350]);
  const canvas = createCanvas(1080, 780).getContext("2d");
  canvas.drawImage(image, 0, 0);
  const pixels = Buffer.from(canvas.getImageData(0, 0, 1080, 780).data);
  const counts = new Map<string, number>();
  for (let at = 0; at < pixels.length; at += 12) {
    const colour = `#${pixels.toString("hex", at, at + 3).toUpperCase()}`;
    counts.set(colour, (counts.get(colour) ?? 0) + 1);
  }
  for (const colour of [...BAND_COLOURS.slice(1, 5), LIGHT_PALETTE.good]) {
    expect(counts.get(colour), colour).toBeGreaterThan(100);
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([colour]) => colour);
};

const isBluish = (colour = "") => colour.slice(5) > colour.slice(1, 3);

test("a flight is shared as a picture with a summary, and as files", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/logbook", device: { deviceScaleFactor: 2.625 } });
  await openImportedFlight(pilot);
  const [ground] = await sharePicture(pilot);
  expect(isBluish(ground), "the ground is the map's").toBe(false);
  await expect(pilot.page.getByRole("status", { name: "Shared text" })).toHaveText(
    /^Balloon flight from Mill field on 2 May 2026: 0:10 h in the air, 2\.\d km, up to 4\d\d m\./,
  );
  await expectAccessible(pilot.page);

  const kml = await fileSharedBy(pilot, "KML file");
  expect(kml.name).toBe("Mill-field-2026-05-02.kml");
  expect(String(kml.content).match(/<when>(.{16})/)?.[1], "starts at take-off").toBe(
    "2026-05-02T05:03",
  );

  const gpx = await fileSharedBy(pilot, "GPX file");
  const friend = await openPilot({ path: "/logbook" });
  await importFiles(friend, { [gpx.name]: gpx.content });
  await friend.button("Done").click();
  await expect(friend.button(/Mill field/)).toContainText("0:10");
});

test("without a signal, the picture has a chart in place of the map", async ({ openPilot }) => {
  const pilot = await openPilot({
    path: "/logbook",
    conditions: { signal: false },
    device: { colorScheme: "dark" },
  });
  await openImportedFlight(pilot);
  const [ground] = await sharePicture(pilot);
  expect(isBluish(ground), "the ground is the chart's").toBe(true);
});

test("while a tile hangs, the picture is offered without its map", async ({ openPilot }) => {
  const pilot = await openPilot({ path: "/logbook" });
  let letThrough = () => {};
  const held = new Promise<void>((resolve) => (letThrough = resolve));
  await pilot.page.route("**/dev/tiles/**", (route) => held.then(() => route.continue()));
  await openImportedFlight(pilot);
  await expect(pilot.button("Share without the map")).toBeEnabled();
  letThrough();
  await expect(pilot.button("Share picture and summary")).toBeEnabled();
});
