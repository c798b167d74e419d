import { Refusal } from "../refusal";

const MEGABYTE = 1024 * 1024;
const MAX_KML_BYTES = 5 * MEGABYTE;
/** A KMZ may also hold pictures, which are never unpacked. */
const MAX_FILE_BYTES = 50 * MEGABYTE;

export const checkKmlSize = (bytes: number): void => {
  if (bytes <= MAX_KML_BYTES) return;
  throw new Refusal("This file holds more than 5 MB of KML. Save only the region where you fly.");
};

/** What can be judged before a file is read. */
export const checkOverlayFile = (name: string, sizeBytes: number): void => {
  // Some browsers add .txt to the name of a downloaded KML.
  if (/\.txt$/i.test(name) && !/\.km[lz]\.txt$/i.test(name)) {
    throw new Refusal("This is a text file, not a KML file. Choose a .kml or .kmz file.");
  }
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new Refusal("This file is too large. A KML can be up to 5 MB, and a KMZ up to 50 MB.");
  }
};
