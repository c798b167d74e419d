import type { TrackSample } from "@crownline/core/flight/track";
import type { Watchable } from "../../types/system";

/** With neither, no position leaves the phone. An empty code is no group. */
export type Sharing = { withCrew: boolean; groupCode: string };

/** The sharing of the flight that is being recorded. */
export type LiveState = Sharing & {
  connection: "off" | "connecting" | "online" | "offline";
  /** Known even without signal. Null unless shared with the crew. */
  crewUrl: string | null;
  watchers: number;
  /** A flight has stopped, and its crew has yet to be sent where. It goes once there is signal. */
  owesLastPosition: boolean;
};

export type GroupPilot = {
  pilotId: string;
  name: string;
  status: "waiting" | "flying" | "landed" | "ended";
  /** Oldest first, never empty, with times on this phone's clock. */
  trail: readonly TrackSample[];
  /** Not heard from for two minutes. */
  stale: boolean;
};

export type LiveLink = {
  state: Watchable<LiveState>;
  /** A pilot with no news stays the same object. */
  group: Watchable<readonly GroupPilot[]>;
  /** Starts, changes or ends the sharing of the flight that is being recorded. */
  share(sharing: Sharing): Promise<void>;
  isOnServer(flightId: string): Promise<boolean>;
  /** Ends the flight's sharing. Resolves once the removal is stored; it is sent when there is signal. */
  removeFromServer(flightId: string): Promise<void>;
  /** Sends, retries and reconnects whatever is due. Never waits for the network. */
  tick(): void;
};
