import { memo } from "react";
import { PixelRatio, Platform } from "react-native";
import { Polygon, Polyline } from "react-native-maps";
import { type LineBatch, MAP_LEVELS, type MapLine, type MapPolygon } from "../../../types/map";
import { toLatLng } from "./regions";

/** Apple counts in points, Google on Android in pixels, and Google on iOS in metres. */
const dashLength = (apple: boolean) => {
  if (Platform.OS === "android") return PixelRatio.getPixelSizeForLayoutSize(6);
  return apple ? 6 : 50;
};

const Line = memo(function Line({ line, apple }: { line: MapLine; apple: boolean }) {
  return (
    <Polyline
      coordinates={line.points.map(toLatLng)}
      strokeColor={line.colour}
      strokeWidth={line.width}
      zIndex={1 + MAP_LEVELS.indexOf(line.level)}
      // On Apple's map a round end of a newer outline would cover the colour before it.
      lineCap={line.dashed || (apple && line.level.endsWith("Outline")) ? "butt" : "round"}
      {...(line.dashed && { lineDashPattern: [dashLength(apple), dashLength(apple)] })}
    />
  );
});

export const Lines = memo(function Lines({ batch, apple }: { batch: LineBatch; apple: boolean }) {
  return MAP_LEVELS.flatMap((level) => batch.lines.filter((line) => line.level === level)).map(
    (line) => <Line key={line.id} line={line} apple={apple} />,
  );
});

export const Area = memo(function Area({ polygon }: { polygon: MapPolygon }) {
  return (
    <Polygon
      coordinates={polygon.outer.map(toLatLng)}
      holes={polygon.holes.map((hole) => hole.map(toLatLng))}
      strokeColor={polygon.colour}
      strokeWidth={polygon.width}
      fillColor={polygon.fill}
    />
  );
});
