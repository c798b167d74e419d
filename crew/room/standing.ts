import { GAP_MS } from "@crownline/core/flight/colourRuns";
import type { FlightStatus } from "@crownline/core/protocol/fields";
import type { RoomPoint } from "./room";
import type { Watch } from "./watchRoom";

/** "lost" is the balloon's signal, and "offline" the viewer's. */
export type Standing = FlightStatus | "lost" | "offline";

/** Only the pilot's phone can say that it has landed, and only the server that it has gone quiet. */
export const standingOf = ({ room, link }: Watch, latest: RoomPoint): Standing => {
  if (room.status === "landed" || room.status === "ended") return room.status;
  if (link === "offline") return "offline";
  if (room.heardAt - latest.t > GAP_MS) return "lost";
  return room.status === "flying" ? "flying" : "waiting";
};
