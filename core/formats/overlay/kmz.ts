import { concatBytes } from "@noble/hashes/utils";
import { Unzip, UnzipInflate, unzipSync } from "fflate";
import { Refusal } from "../refusal";
import { checkKmlSize } from "./limits";

const STEP_BYTES = 16 * 1024;

export const isZip = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);

const listKml = (zip: Uint8Array): Set<string> => {
  const names = new Set<string>();
  let declaredBytes = 0;
  unzipSync(zip, {
    filter: ({ name, originalSize }) => {
      if (/\.kml$/i.test(name) && !name.startsWith("__MACOSX/")) {
        names.add(name);
        checkKmlSize((declaredBytes += originalSize));
      }
      return false;
    },
  });
  if (names.size === 0) throw new Refusal("This archive holds no KML file.");
  return names;
};

/** In steps, since an archive can understate its sizes. */
const unpack = (zip: Uint8Array, names: Set<string>): Map<string, Uint8Array> => {
  const files = new Map<string, Uint8Array>();
  let unpackedBytes = 0;
  const unzip = new Unzip((file) => {
    if (!names.has(file.name)) return;
    const pieces: Uint8Array[] = [];
    file.ondata = (error, piece, isLast) => {
      if (error) throw error;
      checkKmlSize((unpackedBytes += piece.length));
      pieces.push(piece);
      if (isLast) files.set(file.name, concatBytes(...pieces));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; files.size < names.size; at += STEP_BYTES) {
    if (at >= zip.length) throw new Error("The archive ends early");
    unzip.push(zip.subarray(at, at + STEP_BYTES));
  }
  return files;
};

/** The KML files of an archive, by path. */
export const unpackKmz = (zip: Uint8Array): Map<string, Uint8Array> => {
  try {
    return unpack(zip, listKml(zip));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal("This KMZ file is cut off or damaged. Download or save it again.");
  }
};
