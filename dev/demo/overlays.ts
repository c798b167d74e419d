import type { Foundation } from "@crownline/mobile/services/foundation";
import { importOverlay } from "@crownline/mobile/services/overlays/importOverlay";
import { listOverlays } from "@crownline/mobile/services/storage/overlays";
import { kmlDocument, lineString, placemark, point, polygon } from "../../test/kml";

const described = (name: string, description: string, shape: string) =>
  placemark(name, `<description>${description}</description>${shape}`);

/** Made-up hazards along the morning flight. */
const FILES = {
  "Sensitive areas.kml": kmlDocument(
    described(
      "SA 114 Stud farm",
      "Mares and foals. Keep above 1,500 ft. No landing.",
      polygon("-0.6935,52.6440 -0.6850,52.6452 -0.6838,52.6497 -0.6890,52.6522 -0.6952,52.6492"),
    ),
    described(
      "SA 115 Free-range poultry",
      "Keep above 1,000 ft, on the quiet burner.",
      polygon("-0.6820,52.6315 -0.6725,52.6308 -0.6706,52.6356 -0.6802,52.6368"),
    ),
    described(
      "SA 121 Nature reserve",
      "Nesting birds from March to August. Keep above 2,000 ft.",
      polygon(
        "-0.7235,52.6365 -0.7130,52.6352 -0.7078,52.6405 -0.7112,52.6472 -0.7205,52.6485 -0.7268,52.6430",
      ),
    ),
  ),
  "Power lines.kml": kmlDocument(
    described(
      "400 kV line",
      "Pylons 50 m high.",
      lineString("-0.7600,52.6640 -0.7210,52.6570 -0.6880,52.6605 -0.6560,52.6585 -0.6200,52.6490"),
    ),
    described(
      "33 kV line",
      "Wooden poles, hard to see against the wood.",
      lineString("-0.7180,52.6195 -0.6900,52.6248 -0.6640,52.6262 -0.6590,52.6440"),
    ),
  ),
  "Targets.kml": kmlDocument(
    described("Target 1", "Crossroads by the barn.", point("-0.6738,52.6530")),
    described("Target 2", "White cross in the meadow.", point("-0.6662,52.6668")),
  ),
};

export const seedOverlays = async (phone: Foundation): Promise<void> => {
  const present = (await listOverlays(phone.database)).map(({ fileName }) => fileName);
  for (const [name, text] of Object.entries(FILES)) {
    if (present.includes(name)) continue;
    const bytes = new TextEncoder().encode(text);
    await importOverlay(phone, { name, sizeBytes: bytes.length, read: async () => bytes });
  }
};
