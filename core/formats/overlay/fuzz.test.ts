import fc from "fast-check";
import { zipSync } from "fflate";
import { kmlDocument, lineString, placemark, point, polygon } from "../../../test/kml";
import { createShapeIndex } from "../../map/shapeIndex";
import { shapesInView } from "../../map/shapesInView";
import { overlaySchema } from "../../records/overlay";
import { Refusal } from "../refusal";
import { readOverlay } from "./readOverlay";

const RUNS = { seed: 5, numRuns: 500 };
const WORLD = { centre: { lat: 0, lon: 0 }, zoom: 2, bounds: [-180, -90, 180, 90] };
const SAMPLE = new Uint8Array(
  Buffer.from(
    kmlDocument(
      placemark(
        "Wires",
        `<description><![CDATA[<b>40&nbsp;m</b>]]></description>${lineString("8.1,47.1,0 8.2,47.2,0")}`,
      ),
      placemark("Farm", polygon("8,47 9,47 9,48 8,47", "8.5,47.1 8.6,47.1 8.6,47.2")),
    ),
  ),
);

/** Either a refusal, or an overlay that can be stored and drawn. */
const expectSoundOutcome = (bytes) => {
  let overlay;
  try {
    overlay = readOverlay(bytes);
  } catch (error) {
    if (error instanceof Refusal) return;
    throw error;
  }
  expect(overlaySchema.partial().safeParse(overlay).error).toBeUndefined();
  expect(shapesInView([createShapeIndex("", overlay.features)], WORLD, null).shapes).not.toEqual(
    [],
  );
};

test.each([
  ["KML", SAMPLE],
  ["KMZ", zipSync({ "doc.kml": SAMPLE }, { mtime: "2026-06-14" })],
])("a %s with bytes changed, added or removed is read or refused", (_, original) => {
  const edit = fc.tuple(fc.nat(original.length), fc.nat(4), fc.uint8Array({ maxLength: 4 }));
  fc.assert(
    fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), (edits) => {
      const bytes = [...original];
      for (const [at, removed, added] of edits) bytes.splice(at, removed, ...added);
      expectSoundOutcome(Uint8Array.from(bytes));
    }),
    RUNS,
  );
});

test("any coordinates and any description are read or refused", () => {
  const joined = (...parts) =>
    fc.array(fc.oneof(...parts), { maxLength: 20 }).map((all) => all.join(""));
  const tuple = fc
    .tuple(fc.integer({ min: -365, max: 365 }), fc.double({ min: -91, max: 91 }))
    .map((pair) => `${pair} `);
  const coordinates = joined(
    { arbitrary: tuple, weight: 12 },
    fc.constantFrom(",", "\n", ";", "-", "1e999", "0"),
  );
  const markup = joined(
    fc.string(),
    fc.constantFrom("<script>", "<td>", "</td>", "<!--", "&#0;", "&#xD800;", "&nope;"),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(point, lineString, polygon),
      coordinates,
      coordinates,
      markup,
      (shape, outer, hole, text) => {
        const description = `<description><![CDATA[${text}]]></description>`;
        expectSoundOutcome(
          Buffer.from(kmlDocument(placemark("Any", description + shape(outer, hole)))),
        );
      },
    ),
    RUNS,
  );
});

test("a line comes back exactly, however it is spaced", () => {
  const corner = fc.record({
    lon: fc.integer({ min: -89e6, max: 89e6 }),
    lat: fc.integer({ min: -90e6, max: 90e6 }),
    alt: fc.constantFrom([], [0], [1234.5]),
    comma: fc.constantFrom(",", ", ", " , "),
    gap: fc.constantFrom(" ", "\n", "\r\n\t", "   "),
  });
  fc.assert(
    fc.property(fc.uniqueArray(corner, { minLength: 2, selector: ({ lon }) => lon }), (corners) => {
      const text = corners.map(
        ({ lon, lat, alt, comma, gap }) => [lon / 1e6, lat / 1e6, ...alt].join(comma) + gap,
      );
      const { features } = readOverlay(
        Buffer.from(kmlDocument(placemark("", lineString(text.join(""))))),
      );
      expect(features[0].shapes).toEqual([
        { kind: "line", path: corners.flatMap(({ lon, lat }) => [lon, lat]) },
      ]);
    }),
    RUNS,
  );
});

test("folders nested 20,000 deep do not overflow the stack", () => {
  const nested =
    "<Folder>".repeat(20_000) + placemark("Deep", point("8,47")) + "</Folder>".repeat(20_000);
  expect(readOverlay(Buffer.from(kmlDocument(nested))).counts.point).toBe(1);
});
