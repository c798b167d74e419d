import { zipSync } from "fflate";
import { kmlDocument, linearRing, lineString, placemark, point, polygon } from "../../../test/kml";
import { Refusal } from "../refusal";
import { readOverlay } from "./readOverlay";

const SQUARE = "8,47 9,47 9,48 8,48";
const TARGET = kmlDocument(placemark("Château", point("8.1,47.1,0")));

const read = (content, name) => readOverlay(Buffer.from(content), name);
const readOne = (content) => read(kmlDocument(`<Placemark>${content}</Placemark>`)).features[0];
const kmz = (files) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(files).map(([name, text]) => [name, new Uint8Array(Buffer.from(text))]),
      ),
    ),
  );

describe("shapes", () => {
  test("are found in nested folders and multi-geometries", () => {
    const nested = `<MultiGeometry>${point("7,46")}<MultiGeometry>${lineString("8,47 10,49")}${polygon(SQUARE)}</MultiGeometry></MultiGeometry>`;
    expect(
      read(kmlDocument(`<Folder><Folder>${placemark("All", nested)}</Folder></Folder>`)),
    ).toMatchObject({
      counts: { point: 1, line: 1, polygon: 1 },
      bounds: [7, 46, 10, 49],
    });
  });

  test("a ring is the same zone whether closed, unclosed or bare", () => {
    const closed = readOne(polygon(`${SQUARE} 8,47`)).shapes;
    expect(closed).toEqual([
      { kind: "polygon", path: [8e6, 47e6, 9e6, 47e6, 9e6, 48e6, 8e6, 48e6] },
    ]);
    expect(readOne(polygon(SQUARE)).shapes).toEqual(closed);
    expect(readOne(linearRing(SQUARE)).shapes).toEqual(closed);
  });

  test("holes may share one inner boundary", () => {
    const twoHoles = polygon(SQUARE, "8.1,47.1 8.2,47.1 8.2,47.2", "8.5,47.5 8.6,47.5 8.6,47.6");
    expect(readOne(twoHoles).shapes[0].holes).toHaveLength(2);
    expect(readOne(twoHoles.replace("</innerBoundaryIs><innerBoundaryIs>", ""))).toEqual(
      readOne(twoHoles),
    );
  });

  test("a hole follows its zone across the date line", () => {
    const { shapes } = readOne(
      polygon("179,0 -179,0 -179,2 179,2", "-179.8,1 -179.5,1 -179.5,1.5"),
    );
    expect(shapes[0].holes[0][0]).toBe(180.2e6);
  });

  test("each gx:Track is a line", () => {
    const track =
      "<gx:Track><when/><gx:coord>8.1 47.1 500</gx:coord><gx:coord/><gx:coord>8.2 47.2 600</gx:coord></gx:Track>";
    const line = { kind: "line", path: [8.1e6, 47.1e6, 8.2e6, 47.2e6] };
    expect(readOne(`<gx:MultiTrack>${track}${track}</gx:MultiTrack>`).shapes).toEqual([line, line]);
  });

  test("the walls of an airspace go, and a wall that stands alone is a line", () => {
    const wall = (a, b) => polygon(`${a},0 ${b},0 ${b},600 ${a},600 ${a},0`);
    const { features } = read(
      kmlDocument(
        placemark("Side", wall("8,47", "9,47")),
        placemark("Top", polygon(SQUARE)),
        placemark("Cable", wall("8,47", "7,46")),
      ),
    );
    expect(features.map(({ name, shapes }) => `${name} ${shapes[0].kind}`)).toEqual([
      "Top polygon",
      "Cable line",
    ]);
  });

  test("what cannot be drawn is counted", () => {
    const extras = `<NetworkLink/><GroundOverlay/><PhotoOverlay>${point("1,1")}</PhotoOverlay>${placemark("", "<Model/>")}${placemark("", point("x"))}${placemark("", "<address>Mill Lane</address>")}`;
    expect(read(TARGET.replace("<Placemark>", `${extras}<Placemark>`))).toMatchObject({
      counts: { point: 1 },
      leftOut: { links: 1, images: 2, models: 1, broken: 2 },
    });
  });
});

describe("descriptions become plain text", () => {
  test.each([
    [
      "<![CDATA[<p>Caf&eacute; &#38; bar</p><script>alert(1)</script><img src=x>Low]]>",
      "Café & bar\nLow",
    ],
    ["&lt;b&gt;Wires&lt;/b&gt;&lt;br&gt;40 m", "Wires\n40 m"],
    ["<b>Wires</b><br/>40 m", "Wires\n40 m"],
    [
      "<![CDATA[<table><tr><th>Floor</th>\n <td>GND</td></tr><tr><td>Top:</td><td>FL65</td></tr></table>]]>",
      "Floor: GND\nTop: FL65",
    ],
    ["Stay &lt;FL65 at all times. Horses.", "Stay <FL65 at all times. Horses."],
    ["Sector &lt;B&gt;", "Sector <B>"],
    ["<![CDATA[Stay <FL 65 and >500 ft<br>Horses]]>", "Stay <FL 65 and >500 ft\nHorses"],
    ["<![CDATA[<table border><tr><td nowrap>\n Floor\n </td><td>\n GND\n</td>]]>", "Floor: GND"],
    ["<!-- to do -->", ""],
    ["Not &lt; 500 ft, or &gt; 3000 ft", "Not < 500 ft, or > 3000 ft"],
  ])("%s", (markup, text) => {
    expect(readOne(`<description>${markup}</description>${point("8,47")}`).description).toBe(text);
  });

  test("a GIS export's fields stand in for name and description", () => {
    const data = `<ExtendedData><SchemaData><SimpleData name="NAME">SA 12</SimpleData></SchemaData><Data name="Height"><value>1500 ft</value></Data></ExtendedData>`;
    expect(readOne(data + point("8,47"))).toMatchObject({
      name: "SA 12",
      description: "Height: 1500 ft",
    });
  });

  test.each([
    ["QGIS", "Stud farm"],
    ["My Maps", "<![CDATA[Stud farm<br>Height: 1500 ft]]>"],
  ])("fields follow a description from %s once, without the tool's own", (_, description) => {
    const data = Object.entries({ Height: "1500 ft", tessellate: -1, gx_media_links: "https://a" })
      .map(([name, value]) => `<Data name="${name}"><value>${value}</value></Data>`)
      .join("");
    const content = `<description>${description}</description><ExtendedData>${data}</ExtendedData>`;
    expect(readOne(content + point("8,47")).description).toBe("Stud farm\nHeight: 1500 ft");
  });

  test("a long name is cut between letters", () => {
    const { name } = readOne(`<name>${"🎈".repeat(150)}</name>${point("8,47")}`);
    expect(name).toBe(`${"🎈".repeat(99)}…`);
  });
});

test.each([
  ["a byte order mark and a blank line", `\uFEFF\r\n${TARGET}`],
  ["Latin-1", Buffer.from(TARGET.replace("UTF-8", "ISO-8859-1"), "latin1")],
  ["UTF-16", Buffer.from(`\uFEFF${TARGET.replace("UTF-8", "UTF-16")}`, "utf16le")],
  ["UTF-8 that calls itself UTF-16", TARGET.replace("UTF-8", "utf-16")],
  ["no namespace", TARGET.replace(/ xmlns="[^"]+"/, "")],
  ["an undeclared prefix on every element", TARGET.replace(/<(\/?)(?=\w)/g, "<$1kml:")],
  [
    "a placemark named after its schema",
    TARGET.replaceAll("Placemark", "S_zones").replace(
      "<S_",
      '<Schema name="S_zones" parent="Placemark"/><S_',
    ),
  ],
  [
    "a tour that moves a placemark",
    TARGET.replace(
      "</Document>",
      `<gx:Tour><Change>${placemark("", point("1,1"))}</Change></gx:Tour></Document>`,
    ),
  ],
  ["a placemark for a root", placemark("Château", point("8.1,47.1,0"))],
  [
    "a KMZ with pictures",
    kmz({ "files/a.png": "picture", "Map.KML": TARGET, "__MACOSX/._Map.kml": "\0" }),
  ],
  [
    "a KMZ that links to its own files",
    kmz({
      "doc.kml": kmlDocument(
        "<NetworkLink><Link><href>./files/a%20%C3%A9.kml</href></Link></NetworkLink>",
      ),
      "files/a é.kml": TARGET,
    }),
  ],
])("%s gives the same overlay as a clean file", (_, content) => {
  expect(read(content)).toEqual(read(TARGET));
});

test("a bare ampersand is kept", () => {
  expect(readOne(`<name>B&B & stables</name>${point("8,47")}`).name).toBe("B&B & stables");
});

describe("refusals name the cause", () => {
  const oversize = TARGET + " ".repeat(5 * 1024 * 1024);
  const understated = kmz({ "doc.kml": oversize });
  understated.writeUInt32LE(100, understated.lastIndexOf("PK\x01\x02") + 24);
  // Its content is destroyed, so only the listing can give away its size.
  const unopened = kmz({ "doc.kml": oversize }).fill(0xff, 40, 400);

  test.each([
    ["is empty", " \n"],
    ["not a KML file", "Avoid the stud farm"],
    ["not a KML file", "<gpx><trk/></gpx>"],
    ["web page", "<!-- login --><!DOCTYPE html><html><body><br></body></html>"],
    ["cut off", TARGET.slice(0, -30)],
    ["damaged", TARGET.replace("</Point>", "")],
    ["no points, lines or zones", kmlDocument("<Folder/>")],
    [
      "only 1 network link, 2 image overlays",
      kmlDocument("<NetworkLink/><GroundOverlay/><ScreenOverlay/>"),
    ],
    ["Save it as UTF-8", TARGET.replace("UTF-8", "Shift_JIS")],
    ["Save it as UTF-8", Buffer.from(TARGET, "latin1")],
    ["cut off", Buffer.from(TARGET).subarray(0, TARGET.indexOf("â") + 1)],
    ["more than 5 MB", oversize],
    ["more than 5 MB", unopened],
    ["more than 5 MB", understated],
    ["holds no KML", kmz({ "notes.txt": "hello" })],
    ["KMZ file is cut off", kmz({ "doc.kml": TARGET }).subarray(0, 120)],
  ])("%#: %s", (words, content) => {
    expect(() => read(content)).toThrow(Refusal);
    expect(() => read(content)).toThrow(words);
  });

  test("a .txt is refused, unless a browser added that to .kml", () => {
    expect(() => read(TARGET, "zones.TXT")).toThrow("text file");
    expect(read(TARGET, "zones.kml.txt").counts.point).toBe(1);
  });
});
