// An endless made-up countryside. Lengths are pixels of zoom 14, about 6 m each in England.
import type { Pixel } from "@crownline/core/map/mercator";
import { hashToUnit } from "../simulator/random";

export type Area = { left: number; top: number; size: number };

/** A point of a shaken square grid, with its own dice. */
export type Node = Pixel & { column: number; row: number; roll(which: number): number };

export const lattice = (seed: number, spacing: number, shake = 0.7) => {
  const at = (column: number, row: number): Node => {
    const roll = (which: number) => hashToUnit(seed, column, row, which);
    return {
      column,
      row,
      roll,
      x: (column + (roll(-1) - 0.5) * shake) * spacing,
      y: (row + (roll(-2) - 0.5) * shake) * spacing,
    };
  };
  const around = ({ left, top, size }: Area): Node[] => {
    const nodes: Node[] = [];
    for (
      let column = Math.floor(left / spacing) - 1;
      column <= (left + size) / spacing + 2;
      column++
    ) {
      for (let row = Math.floor(top / spacing) - 1; row <= (top + size) / spacing + 2; row++) {
        nodes.push(at(column, row));
      }
    }
    return nodes;
  };
  return { at, around };
};

const TURN = 2 * Math.PI;

/** The outline of a wood, lake or village. */
export const patch = ({ x, y, roll }: Node, radius: number, roughness: number): Pixel[] =>
  Array.from({ length: 40 }, (_, corner) => {
    const angle = (corner / 40) * TURN;
    const lobes = [2, 3, 5].reduce(
      (sum, lobe) => sum + Math.sin(lobe * angle + roll(lobe + 10) * TURN) / (lobe * 1.9),
      1,
    );
    const reach = radius * (lobes + (roll(corner + 20) - 0.5) * roughness);
    return { x: x + Math.cos(angle) * reach, y: y + Math.sin(angle) * reach };
  });

export const windingRoad = (from: Node, to: Pixel): Pixel[] => {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const bends = [1, 2, 3, 6].map((waves) => ({
    waves,
    depth: ((from.roll(Math.round(across) + waves) - 0.5) * 0.25) / waves,
  }));
  return Array.from({ length: 25 }, (_, step) => {
    const along = step / 24;
    const aside = bends.reduce(
      (sum, { waves, depth }) => sum + Math.sin(along * waves * Math.PI) * depth,
      0,
    );
    return { x: from.x + across * along - down * aside, y: from.y + down * along + across * aside };
  });
};

const RIVER_SPACING = 2300;

export const riversAround = ({ left, top, size }: Area): Pixel[][] => {
  const rivers: Pixel[][] = [];
  for (
    let river = Math.floor(top / RIVER_SPACING);
    river <= (top + size) / RIVER_SPACING + 1;
    river++
  ) {
    rivers.push(
      Array.from({ length: 121 }, (_, step) => {
        const x = left + (size * (step - 10)) / 100;
        const meander =
          380 * Math.sin(x / 830 + river) + 70 * Math.sin(x / 140 + river) + 16 * Math.sin(x / 37);
        return { x, y: river * RIVER_SPACING + meander };
      }),
    );
  }
  return rivers;
};

const NAME_STARTS = [
  "Ash",
  "Brack",
  "Cold",
  "Elm",
  "Fern",
  "Hazel",
  "Lark",
  "Mill",
  "Oak",
  "Stan",
  "Thorn",
  "Wen",
];
const NAME_ENDS = ["by", "cote", "ford", "ham", "ley", "stead", "thorpe", "well", "wick"];

export const villageName = ({ roll }: Node): string =>
  [NAME_STARTS, NAME_ENDS]
    .map((parts, index) => parts[Math.floor(roll(index + 5) * parts.length)])
    .join("");
