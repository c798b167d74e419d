import type { FlightFigures } from "../records/flight";
import { distanceM } from "./geo";
import { climbMs, indexAt } from "./series";
import type { TrackPoint } from "./track";

const OUTLINE_POINTS = 48;

/** The points from take-off to landing, both included. A null marker is that end of the recording. */
export const trimPoints = <Point extends { t: number }>(
  points: readonly Point[],
  takeoffAt: number | null,
  landingAt: number | null,
): Point[] =>
  points.slice(
    indexAt(points, takeoffAt ?? -Infinity),
    indexAt(points, Math.floor(landingAt ?? Infinity) + 1),
  );

export const flightFigures = (
  points: readonly TrackPoint[],
  takeoffAt: number | null,
  landingAt: number | null,
): FlightFigures => {
  const flown = trimPoints(points, takeoffAt, landingAt);
  const figures: FlightFigures = {
    distanceM: 0,
    maxAltM: null,
    maxClimbMs: null,
    maxSinkMs: null,
    outline: [],
  };
  const stride = Math.ceil(flown.length / OUTLINE_POINTS);
  let from = flown[0];
  flown.forEach((point, index) => {
    const isLast = index === flown.length - 1;
    const stepM = distanceM(from ?? point, point);
    if (stepM > 20 || isLast) {
      figures.distanceM += stepM;
      from = point;
    }
    const climb =
      point.vSpeedMs ?? climbMs(flown.slice(indexAt(flown, point.t - 20_000), index + 1));
    figures.maxAltM = Math.max(figures.maxAltM ?? -Infinity, point.altM);
    figures.maxClimbMs = Math.max(figures.maxClimbMs ?? 0, climb);
    figures.maxSinkMs = Math.max(figures.maxSinkMs ?? 0, -climb);
    if (index % stride === 0 || isLast) figures.outline.push([point.lat, point.lon, point.altM]);
  });
  return figures;
};
