import { formatQuantity } from "./figures";
import type { Units } from "./units";

const NEAR_M = 1000;

/** A distance across the ground: "2.4 km", or "120 m" when it is near. */
export const formatRange = (metres: number, { altitude, distance }: Units): string => {
  if (metres >= NEAR_M) return formatQuantity(metres, distance);
  return formatQuantity(
    altitude.toStored(Math.round(altitude.fromStored(metres) / 10) * 10),
    altitude,
  );
};
