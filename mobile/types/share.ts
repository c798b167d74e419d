import type { TrackPoint } from "@crownline/core/flight/track";

type Audience = { withCrew: boolean; groupCode: string };

/** The last word owed to those who were following, kept until the server has acknowledged it. */
export type Farewell = Audience & {
  status: "landed" | "ended";
  statusAt: number;
  point: Pick<TrackPoint, "t" | "lat" | "lon" | "altM" | "vSpeedMs"> | null;
};

/** A flight's room on one server. It holds the key that publishes, so it is never backed up. */
export type Share = Audience & {
  writeKey: string;
  flightId: string;
  serverUrl: string;
  balloonName: string;
  stage: "sending" | "resting" | "removing";
  /** Oldest first. */
  farewells: Farewell[];
};
