import { readReplayFile } from "./replayFile";

const FILE = `t,lat,lon,altM,accuracyM,pressureHpa
2026-06-14T04:30:01Z,47.05,15.2,420.5,5,969.27
2026-06-14T04:30:02.500Z,47.06,-15.2,-3,8,
`;

it("reads rows, with an empty pressure as no reading", () => {
  expect(readReplayFile(FILE)).toEqual([
    {
      t: Date.UTC(2026, 5, 14, 4, 30, 1),
      lat: 47.05,
      lon: 15.2,
      altM: 420.5,
      accuracyM: 5,
      pressureHpa: 969.27,
    },
    {
      t: Date.UTC(2026, 5, 14, 4, 30, 2, 500),
      lat: 47.06,
      lon: -15.2,
      altM: -3,
      accuracyM: 8,
      pressureHpa: null,
    },
  ]);
});

it.each([
  ["a byte-order mark", `\uFEFF${FILE}`],
  ["Windows line ends", FILE.replaceAll("\n", "\r\n")],
  ["mixed line ends", FILE.replace("\n", "\r\n")],
  ["capitals in the header", FILE.replace("pressureHpa", "PRESSUREHPA")],
  ["blank lines", FILE.replaceAll("\n", "\n\n")],
  ["semicolons", FILE.replaceAll(",", ";")],
  ["spaces", FILE.replaceAll(",", " , ")],
])("reads the same with %s", (_name, text) => {
  expect(readReplayFile(text)).toEqual(readReplayFile(FILE));
});

it.each([
  [FILE.replace("altM", "height"), "lacks the columns altM"],
  [FILE.split("\n")[0], "has no rows"],
  [FILE.replace("47.06", "north"), 'Row 2 of the replay file has "north" for lat'],
  [FILE.replace("420.5", ""), 'Row 1 of the replay file has "" for altM'],
])("names what is wrong (%#)", (text, message) => {
  expect(() => readReplayFile(text)).toThrow(message);
});
