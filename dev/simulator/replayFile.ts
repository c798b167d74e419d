import Papa from "papaparse";
import type { Reading } from "./flight";

const REQUIRED_COLUMNS = ["t", "lat", "lon", "altM", "accuracyM"];

/** Reads `t,lat,lon,altM,accuracyM,pressureHpa`, oldest first. An empty pressure is no reading. */
export const readReplayFile = (text: string): Reading[] => {
  const { data, meta } = Papa.parse<Record<string, string | undefined>>(
    text.replaceAll("\r\n", "\n"),
    {
      header: true,
      skipEmptyLines: "greedy",
      transformHeader: (name) => name.trim().toLowerCase(),
      transform: (value) => value.trim(),
    },
  );
  const missing = REQUIRED_COLUMNS.filter((name) => !meta.fields?.includes(name.toLowerCase()));
  if (missing.length > 0)
    throw new Error(`The replay file's first line lacks the columns ${missing.join(", ")}.`);
  if (data.length === 0) throw new Error("The replay file has no rows.");

  const readings = data.map((row, index) => {
    const read = (column: string, parse: (cell: string) => number = Number) => {
      const cell = row[column.toLowerCase()] ?? "";
      const value = cell === "" ? NaN : parse(cell);
      if (Number.isFinite(value)) return value;
      throw new Error(`Row ${index + 1} of the replay file has "${cell}" for ${column}.`);
    };
    return {
      t: read("t", Date.parse),
      lat: read("lat"),
      lon: read("lon"),
      altM: read("altM"),
      accuracyM: read("accuracyM"),
      pressureHpa: row.pressurehpa ? read("pressureHpa") : null,
    };
  });
  return readings.sort((a, b) => a.t - b.t);
};
