import { DAY_MS } from "@crownline/core/time";
import { loggerGpx, loggerIgc, simulateHop } from "../../../dev/simulator/loggerFiles";
import { fileSharedBy, pickFiles } from "./files";
import type { Pilot } from "./pilot";

export const hopOn = (day: number) =>
  simulateHop(Date.parse("2026-05-01T05:00:00Z") + (day - 1) * DAY_MS);

/** One for each outcome of an import. */
export const mixedTrackFiles = () => ({
  "dawn.gpx": loggerGpx(hopOn(1)),
  "logger.igc": loggerIgc(hopOn(2), ["HFSITSITE:Mill field"]),
  "dawn again.igc": loggerIgc(hopOn(1)),
  "inflation.gpx": loggerGpx(hopOn(3).slice(0, 150)),
  "packing list.txt": "Gloves",
});

export const importFiles = async (pilot: Pilot, files: Record<string, string | Uint8Array>) => {
  await pilot.button("Logbook menu").click();
  await pickFiles(pilot, /^Import tracks/, files);
};

export const backUp = async (pilot: Pilot) => {
  await pilot.button("Logbook menu").click();
  return (await fileSharedBy(pilot, /^Backup/)).content;
};

export const chooseBackup = async (pilot: Pilot, content: Uint8Array) => {
  await pilot.button("Logbook menu").click();
  await pickFiles(pilot, /^Restore/, { "backup.json": content });
};
