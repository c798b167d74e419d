import type { ServerMessage } from "@crownline/core/protocol/messages";
import { pilotIdOf } from "@crownline/core/protocol/keys";
import { encode, type Peer } from "./peer";

export type RoomPeers = ReturnType<typeof createRoomPeers>;

/** This instance's sockets, by room. */
export const createRoomPeers = () => {
  const rooms = new Map<string, { pilotId: string; peers: Set<Peer> }>();
  return {
    add(roomId: string, peer: Peer): void {
      const room = rooms.get(roomId) ?? { pilotId: pilotIdOf(roomId), peers: new Set() };
      rooms.set(roomId, room);
      room.peers.add(peer);
    },
    remove(roomId: string, peer: Peer): void {
      const peers = rooms.get(roomId)?.peers;
      if (peers?.delete(peer) && peers.size === 0) rooms.delete(roomId);
    },
    /** `write` runs only if someone is there to read it. */
    tell(roomId: string, write: (pilotId: string) => ServerMessage | null): void {
      const room = rooms.get(roomId);
      const message = room && write(room.pilotId);
      if (!message) return;
      const text = encode(message);
      for (const peer of room.peers) peer.send(text);
    },
    count: (roomId: string): number => rooms.get(roomId)?.peers.size ?? 0,
    roomIds: (): string[] => [...rooms.keys()],
  };
};
