import { lineString, placemark, point, polygon, kmlDocument } from "../../kml";
import type { Pilot } from "./pilot";

/** Round the simulated launch field, which lies at 52.63 N, 0.7 W. */
export const HAZARDS = kmlDocument(
  placemark("400 kV line", lineString("-0.735,52.612 -0.712,52.619 -0.69,52.621 -0.668,52.63")),
  placemark(
    "Stud farm",
    "<description><![CDATA[<b>Mares &amp; foals</b><br>Keep above 1,500 ft<script>alert(1)</script>]]></description>" +
      polygon("-0.722,52.634 -0.706,52.634 -0.704,52.641 -0.713,52.645 -0.723,52.641"),
  ),
  placemark("Target 1", point("-0.686,52.639")),
);

export const chooseOverlayFile = async (
  { page, button }: Pick<Pilot, "page" | "button">,
  name = "Local hazards.kml",
  content: string | Buffer = HAZARDS,
): Promise<void> => {
  const chooser = page.waitForEvent("filechooser");
  await button("Import KML").click();
  await (
    await chooser
  ).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
};
