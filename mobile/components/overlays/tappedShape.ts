import type { Position } from "@crownline/core/flight/track";
import { positionsOf } from "@crownline/core/map/paths";
import type { Piece } from "@crownline/core/map/shapeIndex";
import type { OverlaySummary, Shape } from "@crownline/core/records/overlay";

type ShapeFacts = {
  kind: Shape["kind"];
  name: string;
  description: string;
  overlayName: string;
  colour: string;
};

/** `position` is the point itself, or where a line or zone was touched. */
export type TappedShape = ShapeFacts & { position: Position; alsoHere: ShapeFacts[] };

const UNNAMED = { point: "Unnamed point", line: "Unnamed line", polygon: "Unnamed zone" };
const MAX_LISTED = 20;

export const nameOf = ({ feature, kind }: Piece): string => feature.name || UNNAMED[kind];

export const describeTap = (
  tap: Position,
  touched: readonly Piece[],
  overlays: readonly OverlaySummary[],
): TappedShape | null => {
  // A power line often comes as many spans that all read the same.
  const distinct = new Map<string, Piece>();
  for (const piece of touched) {
    const words = [piece.overlayId, nameOf(piece), piece.feature.description].join("\n");
    if (!distinct.has(words)) distinct.set(words, piece);
    if (distinct.size === MAX_LISTED) break;
  }
  const [first, ...alsoHere] = [...distinct.values()].flatMap((piece) =>
    overlays
      .filter(({ id }) => id === piece.overlayId)
      .map(({ name, colour }) => ({
        kind: piece.kind,
        name: nameOf(piece),
        description: piece.feature.description,
        overlayName: name,
        colour,
      })),
  );
  const [point] = touched[0]?.kind === "point" ? positionsOf(touched[0].path) : [];
  return first ? { ...first, position: point ?? tap, alsoHere } : null;
};
