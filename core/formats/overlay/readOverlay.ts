import { joinBounds, pathBounds } from "../../map/paths";
import type { Overlay } from "../../records/overlay";
import { Refusal } from "../refusal";
import { parseXml } from "../xml";
import { isZip, unpackKmz } from "./kmz";
import { checkKmlSize, checkOverlayFile } from "./limits";
import { type Contents, readPlacemarks } from "./placemarks";
import { previewOf } from "./preview";
import { withoutWalls } from "./walls";
import { describeLeftOut } from "./wording";

const KML_ROOTS = ["kml", "Document", "Folder", "Placemark"];

/** A link and the archive may spell a file's folder, spaces and accents in different ways. */
const bareName = (path: string) => path.replace(/^.*[/\\]|%[\da-f]{2}|\W/gi, "");

/** Reads a KML or KMZ file, or throws a `Refusal`. */
export const readOverlay = (
  bytes: Uint8Array,
  fileName = "",
): Pick<Overlay, "features" | "leftOut" | "counts" | "bounds" | "preview"> => {
  checkOverlayFile(fileName, bytes.length);
  const files = isZip(bytes) ? unpackKmz(bytes) : null;
  const packed = new Set(Array.from(files?.keys() ?? [], bareName));
  const isPacked = (href: string) => !href.includes(":") && packed.has(bareName(href));
  const contents: Contents = {
    features: [],
    walls: [],
    leftOut: { links: 0, images: 0, models: 0, broken: 0 },
  };
  let isKml = false;
  for (const kml of files?.values() ?? [bytes]) {
    checkKmlSize(kml.length);
    const root = parseXml(kml, "KML");
    isKml ||= KML_ROOTS.includes(root.localName ?? "");
    readPlacemarks(root, contents, isPacked);
  }

  const features = withoutWalls(contents.features, contents.walls);
  const shapes = features.flatMap((feature) => feature.shapes);
  if (shapes.length === 0) {
    const leftOut = describeLeftOut(contents.leftOut);
    if (leftOut) throw new Refusal(`This file has nothing to draw. It holds only ${leftOut}.`);
    throw new Refusal(
      isKml
        ? "This file has nothing to draw. It holds no points, lines or zones."
        : "This is not a KML file.",
    );
  }
  const counts = { point: 0, line: 0, polygon: 0 };
  for (const { kind } of shapes) counts[kind] += 1;
  const bounds = joinBounds(shapes.map(({ path }) => pathBounds(path)));
  return { features, leftOut: contents.leftOut, counts, bounds, preview: previewOf(shapes) };
};
