import type { FlightStatus } from "@crownline/core/protocol/fields";
import { SEND_INTERVAL_MS } from "@crownline/core/protocol/limits";
import { MINUTE_MS } from "@crownline/core/time";
import type { Room, RoomPoint } from "./room";
import type { Watch } from "./watchRoom";

/** Aloft, a phone often needs half a minute to find the next mast. */
const LOST_AFTER_MS = MINUTE_MS;

/** "lost" is the balloon's signal, and "offline" the viewer's. */
export type Standing = FlightStatus | "lost" | "offline";

/** Only the pilot's phone can say that it has landed, and only the server that it has gone quiet. */
export const standingOf = ({ room, link }: Watch, latest: RoomPoint): Standing => {
  if (room.status === "landed" || room.status === "ended") return room.status;
  if (link === "offline") return "offline";
  // Positions that come late, but keep coming, are no lost signal. Their age says how late.
  if (room.heardAt - Math.max(latest.t, room.movedAt) > LOST_AFTER_MS) return "lost";
  return room.status === "flying" ? "flying" : "waiting";
};

/** A landing and its position are sent apart, so the first can arrive without the second. */
export const lacksLandingPlace = ({ status, statusAt }: Room, latest: RoomPoint): boolean =>
  status === "landed" && (statusAt ?? latest.t) - latest.t > 3 * SEND_INTERVAL_MS;
