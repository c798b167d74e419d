import type { ServerMessage } from "@crownline/core/protocol/messages";
import { toIso } from "@crownline/core/time";
import { toLivePoint } from "../rooms/livePoint";
import type { RoomWrite } from "../rooms/store";

/** What a room's crew hears of a committed write, if anything. */
export const crewMessage = (
  write: RoomWrite,
  pilotId: string,
  now: number,
): ServerMessage | null => {
  if (write.kind === "join") {
    return write.bandHeightM === null ? null : { type: "bands", bandHeightM: write.bandHeightM };
  }
  if (!write.forCrew) return null;
  const serverTime = toIso(now);
  if (write.kind === "status") {
    const { t, status, statusAt } = write;
    return { type: "status", t: toIso(t), status, statusAt: toIso(statusAt), serverTime };
  }
  const { roomId, name } = write;
  return { type: "pos", roomId, pilotId, name, ...toLivePoint(write), serverTime };
};
