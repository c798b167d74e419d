import { Fragment } from "react";
import type { LineBatch, MapViewProps } from "../../../types/map";
import { Area, Lines } from "./Shapes";
import { Tiles } from "./Tiles";

const serials = new WeakMap<object, number>();
let lastSerial = 0;

/** Higher for an object first seen later. */
const serialOf = (item: object): number => {
  const serial = serials.get(item) ?? ++lastSerial;
  serials.set(item, serial);
  return serial;
};

const isOverlay = ({ lines }: LineBatch) => lines[0]?.level === "overlay";

type Props = Pick<MapViewProps, "tileLayers" | "polygons" | "lineBatches"> & { apple: boolean };

/**
 * Tiles, overlays and tracks, bottom first. Apple's map ignores `zIndex` and puts whatever was
 * added or changed last on top, so there the keys mount again all that must lie above a change.
 */
export const Layers = ({ tileLayers, polygons = [], lineBatches = [], apple }: Props) => {
  const overlayLines = lineBatches.filter(isOverlay);
  const draw = (batch: LineBatch) => (
    <Lines key={apple ? serialOf(batch) : batch.id} batch={batch} apple={apple} />
  );
  return (
    <Fragment key={JSON.stringify(tileLayers)}>
      <Tiles layers={tileLayers} />
      {polygons.map((polygon) => (
        <Area key={polygon.id} polygon={polygon} />
      ))}
      {overlayLines.map(draw)}
      <Fragment key={apple ? Math.max(0, ...[...polygons, ...overlayLines].map(serialOf)) : 0}>
        {lineBatches.filter((batch) => !isOverlay(batch)).map(draw)}
      </Fragment>
    </Fragment>
  );
};
