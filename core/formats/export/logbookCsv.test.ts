import fc from "fast-check";
import Papa from "papaparse";
import { unitsFor } from "../../display/units";
import { blankFlight } from "../../records/flight";
import { MINUTE_MS } from "../../time";
import { writeLogbookCsv } from "./logbookCsv";

const takeoffAt = Date.parse("2026-06-14T02:41:20Z");
const flight = (more) => ({
  ...blankFlight("a", "saved", takeoffAt),
  takeoffAt,
  landingAt: takeoffAt + 72.4 * MINUTE_MS,
  ...more,
});
const rowsOf = (flights, system = "metric") =>
  Papa.parse(writeLogbookCsv(flights, unitsFor(system)), {
    header: true,
    delimiter: ",",
    newline: "\r\n",
    skipEmptyLines: true,
  }).data;

afterEach(() => jest.restoreAllMocks());

test("starts with a byte order mark, so that spreadsheets read UTF-8", () => {
  expect(writeLogbookCsv([flight()], unitsFor("metric"))).toMatch(/^\uFEFFDate,Balloon,/);
});

test("has every logbook field, on the phone's clock", () => {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(210);
  const logged = flight({
    balloonName: "Morning Star",
    balloonRegistration: "G-STAR",
    site: "Manton meadow",
    landingPlace: "Mill field",
    landings: 2,
    pilotFunction: "instructor",
    night: true,
    passengers: 3,
    distanceM: 12_440,
    maxAltM: -20.2,
    maxClimbMs: 2.14,
    notes: "Veers right",
  });
  expect(rowsOf([logged])).toEqual([
    {
      Date: "2026-06-13",
      Balloon: "Morning Star",
      Registration: "G-STAR",
      "Launch site": "Manton meadow",
      "Take-off": "23:11",
      "Landing place": "Mill field",
      Landing: "00:23",
      "Time zone": "UTC-03:30",
      "Duration (h:mm)": "1:12",
      "Duration (h)": "1.2",
      "Running total (h:mm)": "1:12",
      Landings: "2",
      "Pilot function": "Instructor",
      "Day or night": "Night",
      "Free or tethered": "Free",
      Passengers: "3",
      "Distance (km)": "12.4",
      "Highest altitude (m)": "-20",
      "Fastest climb (m/s)": "2.1",
      "Fastest sink (m/s)": "",
      Notes: "Veers right",
    },
  ]);
});

test("the running total is the sum of the durations as written", () => {
  const totals = rowsOf([flight(), flight(), flight()]).map((row) => row["Running total (h:mm)"]);
  expect(totals).toEqual(["1:12", "2:24", "3:36"]);
});

test("follows the units", () => {
  expect(rowsOf([flight({ distanceM: 16_093, maxAltM: 3048 })], "imperial")).toMatchObject([
    { "Distance (mi)": "10", "Highest altitude (ft)": "10000" },
  ]);
});

test.each(["=1+1", "+44 1672", "-5 at dawn", "@crew", " =1", "\t=1", '=A1\n"b",c'])(
  "%j stays text in a spreadsheet",
  (text) => {
    expect(rowsOf([flight({ site: text, notes: text })])).toMatchObject([
      { "Launch site": `'${text}`, Notes: `'${text}` },
    ]);
  },
);

test("commas, quotes, line breaks and any script survive", () => {
  const unit = fc.oneof(
    fc.constantFrom(",", '"', "\n", "\r\n", ";"),
    fc.string({ unit: "grapheme" }),
  );
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const notes = `a${text}`;
      expect(rowsOf([flight({ notes }), flight()]).map((row) => row.Notes)).toEqual([notes, ""]);
    }),
    { seed: 4 },
  );
});
