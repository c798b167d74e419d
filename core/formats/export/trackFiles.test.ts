import { simulateHop, STANDING_SECONDS } from "@crownline/dev/simulator/loggerFiles";
import { gpx, kml } from "@tmcw/togeojson";
import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom";
import { pickedFile, unwatched } from "../../../test/stand-ins/memoryFiles";
import { unitsFor } from "../../display/units";
import { BAND_COLOURS } from "../../flight/bands";
import { toIso } from "../../time";
import { readTrackFile } from "../track/readTrackFile";
import { fileName } from "./fileName";
import { writeGpx } from "./gpx";
import { writeKml } from "./kml";

const points = simulateHop(Date.parse("2026-06-14T04:40:00Z"), 600, { gpsNoiseM: 0 })
  .slice(STANDING_SECONDS, -STANDING_SECONDS)
  .filter((_point, index) => index % 2 === 0);
const site = `Hare & Hounds <"佐賀"> ]]> 🎈`;
const flight = {
  site: `${site}\u0007\uD83C`,
  landingPlace: "Mill field",
  balloonName: "Morning Star",
};

const strictly = (xml) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(xml, "text/xml");

const expectTrack = ({ geometry, properties }) => {
  expect(properties.coordinateProperties.times).toEqual(points.map(({ t }) => toIso(t)));
  expect(geometry.coordinates).toEqual(
    points.map(({ lon, lat, altM }) => [
      expect.closeTo(lon, 6),
      expect.closeTo(lat, 6),
      expect.closeTo(altM, 0),
    ]),
  );
};

describe("KML, through an independent reader", () => {
  const bands = { bandHeightM: 100, altitudeUnit: unitsFor("metric").altitude };
  const document = strictly(writeKml(flight, points, "<b>12 km</b>", bands));
  const [takeoff, landing, ...lines] = kml(document).features;
  const timed = lines.pop();

  test("has every point with its time", () => expectTrack(timed));

  test("has joined lines in the band colours, at their height above the sea", () => {
    expect(lines.map(({ properties }) => properties.stroke.toUpperCase())).toEqual(
      [1, 2, 3, 4, 3, 2, 1].map((band) => BAND_COLOURS[band]),
    );
    expect(lines[0].properties.name).toBe("100 to 200 m");
    expect(lines[1].geometry.coordinates[0]).toEqual(lines[0].geometry.coordinates.at(-1));
    const modes = Array.from(
      document.getElementsByTagName("altitudeMode"),
      (mode) => mode.textContent,
    );
    expect(modes).toEqual(Array(lines.length + 1).fill("absolute"));
  });

  test("keeps the pilot's words as text", () => {
    expect(takeoff.properties.name).toBe(`Take-off: ${site}`);
    expect(landing.properties.name).toBe("Landing: Mill field");
    expect(document.getElementsByTagName("description")[0].textContent).not.toContain("<");
  });
});

describe("GPX", () => {
  const file = writeGpx(flight, points, "12 km");

  test("has every point, and the places, for an independent reader", () => {
    const [track, ...places] = gpx(strictly(file)).features;
    expectTrack(track);
    expect(places.map(({ properties }) => properties.name)).toEqual([site, "Mill field"]);
  });

  test("imports again as the same flight", async () => {
    const [found] = await readTrackFile(pickedFile(file), unwatched);
    expect(found.flight).toMatchObject({
      status: "saved",
      site,
      landingPlace: "Mill field",
      takeoffAt: points[0].t,
      landingAt: points.at(-1).t,
    });
    expect(found.points).toHaveLength(points.length);
  });
});

test.each([
  ["Manton meadow", "Manton-meadow"],
  ["../Château-d'Œx: 佐賀?", "Château-d-Œx-佐賀"],
  ["🎈", "Flight"],
  ["a".repeat(300), "a".repeat(40)],
])("a file named after %s is safe on any system", (title, stem) => {
  expect(fileName(title, new Date(2026, 5, 14, 0, 5).getTime(), "kml")).toBe(
    `${stem}-2026-06-14.kml`,
  );
});
