import type { FlightStatus } from "@crownline/core/protocol/fields";

/** Who may see a write. `groupId` is a hash of the group code. */
export type Audience = { roomId: string; forCrew: boolean; groupId: string | null };

export type StoredPoint = {
  t: number;
  lat: number;
  lon: number;
  altM: number;
  vSpeedMs: number | null;
};

export type JoinWrite = { kind: "join"; roomId: string; bandHeightM: number | null };
export type PointWrite = Audience & StoredPoint & { kind: "pos"; name: string };
export type StatusWrite = Audience & {
  kind: "status";
  t: number;
  status: FlightStatus;
  statusAt: number;
};
export type RoomWrite = JoinWrite | PointWrite | StatusWrite;

/** A repeated point counts as stored. A status is outdated when the room has a later one. */
export type WriteOutcome = "stored" | "outdated" | "room_full" | "room_removed";

export type WatcherNews =
  { kind: "watchers"; instance: string; roomId: string; count: number } | { kind: "recount" };

/** What one instance tells the others. */
export type News = RoomWrite | WatcherNews | { kind: "removed"; roomId: string };

export type NewsListener = {
  onNews(news: News): void;
  /** The connection is back after a break, in which news may have been missed. */
  onGap(): void;
};

/** What a crew link shows. */
export type CrewView = {
  name: string;
  status: FlightStatus | null;
  statusAt: number | null;
  bandHeightM: number | null;
  points: StoredPoint[];
};

export type RoomStore = {
  /** Commits a batch and tells the other instances what was stored. Outcomes are in its order. */
  write(batch: RoomWrite[], now: number): Promise<WriteOutcome[]>;
  /** Empties a room and refuses writes to it until it expires. */
  remove(roomId: string, now: number): Promise<void>;
  /** Points later than `after`, oldest first. */
  readRoom(roomId: string, after?: number): Promise<CrewView | "not_found" | "room_removed">;
  /** The group's statuses, and its points from `since` on. Trails may be thinned. */
  readGroup(groupId: string, since: number): Promise<(PointWrite | StatusWrite)[]>;
  /** Forgets rooms last written before `rooms`, and group-only points from before `groupPoints`. */
  expire(before: { rooms: number; groupPoints: number }): Promise<void>;
  announce(news: WatcherNews[]): Promise<void>;
  /** Hears the other instances, never this one. Resolves to a function that stops listening. */
  listen(listener: NewsListener): Promise<() => Promise<void>>;
  /** Rejects unless the store answers. */
  ping(): Promise<void>;
};
