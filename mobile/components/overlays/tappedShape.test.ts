import { readOverlay } from "@crownline/core/formats/overlay/readOverlay";
import { createShapeIndex } from "@crownline/core/map/shapeIndex";
import { shapesAt } from "@crownline/core/map/shapesAt";
import { kmlDocument, lineString, placemark, polygon } from "../../../test/kml";
import { describeTap } from "./tappedShape";

test("a tap lists a power line's spans once, and still the zone beneath them", () => {
  const spans = Array.from({ length: 30 }, (_, n) =>
    placemark("11 kV", lineString(`${8.5 + n / 1e4},47.5 ${8.5001 + n / 1e4},47.5`)),
  );
  const file = kmlDocument(...spans, placemark("Stud farm", polygon("8,47 9,47 9,48 8,48")));
  const index = createShapeIndex("club", readOverlay(Buffer.from(file)).features);
  const tap = { lon: 8.501, lat: 47.5 };
  const tapped = describeTap(tap, shapesAt([index], tap, 12), [{ id: "club", name: "Club" }]);
  expect(tapped).toMatchObject({ name: "11 kV", position: tap, alsoHere: [{ name: "Stud farm" }] });
});
