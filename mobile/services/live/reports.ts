import type { FlightStatus } from "@crownline/core/protocol/fields";
import type { Farewell } from "../../types/share";
import type { Recording } from "../recorder/types";
import type { Sharing } from "./types";

/** What the server should know of a flight, and who may see it. */
export type Report = Omit<Farewell, "status"> & { status: FlightStatus; isLast: boolean };

/** Leaves out what a logged point holds besides. */
export const toSharedPoint = (point: Farewell["point"]): Farewell["point"] => {
  if (!point) return null;
  const { t, lat, lon, altM, vSpeedMs } = point;
  return { t, lat, lon, altM, vSpeedMs };
};

export const reportOfRecording = (
  { phase, startedAt, takeoffAt, landingAt, isDrive, latest }: Recording,
  { withCrew, groupCode }: Sharing,
): Report => ({
  withCrew,
  groupCode,
  point: toSharedPoint(latest),
  // Arriving at the launch field is no landing.
  status: isDrive ? "waiting" : phase === "watching" ? "landed" : phase,
  statusAt: landingAt ?? takeoffAt ?? startedAt,
  isLast: false,
});
