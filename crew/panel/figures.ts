import { formatDirection, formatValue } from "@crownline/core/display/figures";
import type { Unit } from "@crownline/core/display/units";
import { CALM_MS } from "@crownline/core/flight/projection";
import { part, show, write } from "../dom";
import type { Sight } from "../room/sight";

const LEVEL_MS = 0.05;

const writeFigure = (id: string, stored: number | undefined, unit: Unit) => {
  write(id, formatValue(stored, unit));
  write(`${id}-unit`, stored === undefined ? "" : unit.symbol);
};

export const showFigures = ({ latest: { altM, vSpeedMs }, drift, units }: Sight): void => {
  const climbMs = vSpeedMs !== undefined && Math.abs(vSpeedMs) < LEVEL_MS ? 0 : vSpeedMs;
  const isMoving = drift !== null && drift.speedMs >= CALM_MS;
  writeFigure("altitude", altM, units.altitude);
  writeFigure("climb", climbMs && Math.abs(climbMs), units.climb);
  writeFigure("speed", isMoving ? drift.speedMs : drift ? 0 : undefined, units.speed);
  write("direction", isMoving ? `To ${formatDirection(drift.towardsDeg)}` : "Speed");
  show("trend", Boolean(climbMs));
  part("trend").setAttribute("aria-label", (climbMs ?? 0) > 0 ? "Climbing" : "Sinking");
};
