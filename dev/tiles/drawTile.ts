import { type Pixel, TILE_PIXELS } from "@crownline/core/map/mercator";
import { createCanvas, GlobalFonts, type SKRSContext2D } from "@napi-rs/canvas";
import {
  type Area,
  lattice,
  type Node,
  patch,
  riversAround,
  villageName,
  windingRoad,
} from "./landscape";

GlobalFonts.registerFromPath(
  require.resolve("@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf"),
  "Barlow",
);

const LAND = "#EEF0DC";
const CROPS = [LAND, LAND, "#E9EED3", "#F2F0DA", "#E3ECCF", "#EFEDD6"];
const WATER = "#AAD3DF";

const FIELDS = lattice(1, 64, 0.6);
const COPSES = lattice(2, 170);
const FORESTS = lattice(3, 640);
const LAKES = lattice(4, 780);
const CROSSROADS = lattice(5, 430);

/** Draws landscape coordinates on one tile. */
const createPen = (context: SKRSContext2D, area: Area) => {
  const scale = TILE_PIXELS / area.size;
  const place = ({ x, y }: Pixel) => [(x - area.left) * scale, (y - area.top) * scale] as const;
  const trace = (points: Pixel[]) => {
    context.beginPath();
    for (const point of points) context.lineTo(...place(point));
  };
  Object.assign(context, {
    lineCap: "round",
    lineJoin: "round",
    textAlign: "center",
    font: "12px Barlow",
  });
  return {
    area,
    scale,
    fill(points: Pixel[], fillStyle: string) {
      trace(points);
      Object.assign(context, { fillStyle }).fill();
    },
    stroke(points: Pixel[], strokeStyle: string, width: number) {
      trace(points);
      Object.assign(context, { strokeStyle, lineWidth: width * scale ** 0.45 }).stroke();
    },
    write(text: string, at: Pixel) {
      Object.assign(context, { strokeStyle: "#FFFFFFCC", lineWidth: 3, fillStyle: "#6B7278" });
      context.strokeText(text, ...place(at));
      context.fillText(text, ...place(at));
    },
  };
};

type Pen = ReturnType<typeof createPen>;

const drawFields = (pen: Pen) => {
  for (const corner of FIELDS.around(pen.area)) {
    const { column, row, roll } = corner;
    const field = [
      corner,
      FIELDS.at(column + 1, row),
      FIELDS.at(column + 1, row + 1),
      FIELDS.at(column, row + 1),
    ];
    pen.fill(field, CROPS[Math.floor(roll(0) * CROPS.length)] ?? LAND);
    if (pen.scale >= 0.5) pen.stroke([...field, corner], "#DCE3C6", 0.8);
  }
};

const drawWoodsAndWater = (pen: Pen) => {
  const kinds = [
    { nodes: COPSES, share: 0.3, radius: 34, roughness: 0.3, colour: "#C3DDB0" },
    { nodes: FORESTS, share: 0.6, radius: 120, roughness: 0.22, colour: "#B7D7A8" },
    { nodes: LAKES, share: 0.45, radius: 75, roughness: 0.06, colour: WATER },
  ];
  for (const { nodes, share, radius, roughness, colour } of kinds) {
    for (const node of nodes.around(pen.area)) {
      if (node.roll(0) < share)
        pen.fill(patch(node, radius * (0.4 + node.roll(1)), roughness), colour);
    }
  }
  for (const river of riversAround(pen.area)) pen.stroke(river, WATER, 7);
};

const villageRadius = ({ roll }: Node) => 28 + 90 * roll(1) ** 4;

const drawVillage = (pen: Pen, village: Node) => {
  const outline = patch(village, villageRadius(village), 0.3);
  pen.fill(outline, "#E0DDDA");
  if (pen.scale < 0.25) return;
  for (const edge of outline.filter((_, corner) => corner % 5 === 0)) {
    const street = windingRoad(village, edge);
    const houses = pen.scale < 1 ? [] : street.filter((_, step) => step > 6 && step % 4 === 0);
    for (const { x, y } of houses) {
      pen.fill(
        [
          { x: x + 1, y: y + 1 },
          { x: x + 5, y: y + 2 },
          { x: x + 4.3, y: y + 5 },
          { x: x + 0.3, y: y + 4 },
        ],
        "#CBC2BA",
      );
    }
    pen.stroke(street, "#FFFFFF", 1.8);
  }
};

const ROADS = [
  { colour: "#FFFFFF", width: 2.8 },
  { colour: "#F9F6BE", width: 4 },
  { colour: "#F6B9A0", width: 5.5 },
];

const drawRoads = (pen: Pen, crossroads: Node[]) => {
  const rankOf = (line: number, luck: number) =>
    line % 6 === 0 ? 2 : line % 3 === 0 ? 1 : luck < 0.8 ? 0 : -1;
  const roads = crossroads.flatMap((from) => [
    {
      rank: rankOf(from.row, from.roll(2)),
      points: windingRoad(from, CROSSROADS.at(from.column + 1, from.row)),
    },
    {
      rank: rankOf(from.column, from.roll(3)),
      points: windingRoad(from, CROSSROADS.at(from.column, from.row + 1)),
    },
    {
      rank: from.roll(4) < 0.3 ? 0 : -1,
      points: windingRoad(from, CROSSROADS.at(from.column + 1, from.row + 1)),
    },
  ]);
  ROADS.forEach(({ colour, width }, rank) => {
    const ofRank = roads.filter((road) => road.rank === rank);
    for (const { points } of ofRank) pen.stroke(points, "#D5D2C0", width + 1.3);
    for (const { points } of ofRank) pen.stroke(points, colour, width);
  });
};

// Further out the land would blur into one colour, so those zooms repeat this one's scale.
const WIDEST_ZOOM = 10;

export const drawTile = (zoom: number, x: number, y: number): Promise<Buffer> => {
  const size = TILE_PIXELS * 2 ** (14 - Math.max(zoom, WIDEST_ZOOM));
  const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
  const context = canvas.getContext("2d");
  context.fillStyle = LAND;
  context.fillRect(0, 0, TILE_PIXELS, TILE_PIXELS);

  const pen = createPen(context, { left: x * size, top: y * size, size });
  const crossroads = CROSSROADS.around(pen.area);
  const villages = crossroads.filter(({ roll }) => roll(0) < 0.6);
  if (pen.scale >= 0.25) drawFields(pen);
  drawWoodsAndWater(pen);
  for (const village of villages) drawVillage(pen, village);
  drawRoads(pen, crossroads);
  for (const village of villages) {
    if (villageRadius(village) * pen.scale > 6.5) pen.write(villageName(village), village);
  }
  return canvas.encode("png");
};
