import type { Fix, TrackPoint } from "@crownline/core/flight/track";
import type { Balloon } from "@crownline/core/records/balloon";
import type { Watchable } from "../../types/system";

export type Recording = {
  flightId: string;
  /**
   * "landed" is the countdown, or after "Keep recording". "watching" is after an automatic stop:
   * the flight is in Review, and goes back to "flying" if the balloon takes off again.
   */
  phase: "waiting" | "flying" | "landed" | "watching";
  startedAt: number;
  takeoffAt: number | null;
  /** The latest landing. Null while flying. */
  landingAt: number | null;
  /** What has come to rest is only a drive, perhaps to the launch field. */
  isDrive: boolean;
  /** When the countdown ends, while one runs. */
  stopsAt: number | null;
  latest: TrackPoint | null;
  /** With "wrongDate" the flight is still recorded, dated by the phone's clock. */
  gps: "good" | "searching" | "noFirstFix" | "weak" | "wrongDate";
  storageFailing: boolean;
};

/**
 * Each event follows the write that it tells of. While `storageFailing`, points are told of from
 * memory, so that a full disk blinds neither pilot nor crew. They always come in order of time.
 */
export type RecorderEvent =
  | { type: "points"; flightId: string; points: readonly TrackPoint[] }
  /** `landingAt` is null unless a touchdown was seen. */
  | { type: "stopped"; flightId: string; t: number; landingAt: number | null; automatic: boolean };

export type Recorder = {
  /** Null when nothing is being recorded or watched. */
  recording: Watchable<Recording | null>;
  subscribe(listener: (event: RecorderEvent) => void): () => void;
  /** Resolves to the new flight's id, or to that of the flight that is recording already. */
  start(plan: { balloon: Balloon | null; passengers: number }): Promise<string>;
  deliver(fixes: readonly Fix[]): Promise<void>;
  /** Acts on deadlines that have passed without a fix. Never rejects. */
  tick(): Promise<void>;
  keepRecording(): Promise<void>;
  /** Final. Sends a recording flight to Review, or ends the watch after an automatic stop. */
  stop(): Promise<void>;
};
