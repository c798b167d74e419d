import type { Position } from "@crownline/core/flight/track";

export type LocationAccess =
  | "notAsked"
  | "denied"
  | "approximate"
  /** Location is switched off for the whole phone. */
  | "switchedOff"
  | "foreground"
  | "always";

/** While tracking, fixes arrive through `Runtime.deliver`, which the entry point connects. */
export type LocationSource = {
  access(): Promise<LocationAccess>;
  /** Asks for the foreground permission first. Only a recording has reason to go on to "always". */
  requestAccess(wanted: "foreground" | "always"): Promise<LocationAccess>;
  openSystemSettings(): Promise<void>;
  /** Safe to call again while tracking. */
  startTracking(): Promise<void>;
  stopTracking(): Promise<void>;
  /** For centring a map. Never asks for permission: null without it, or without a fix. */
  currentPosition(): Promise<Position | null>;
};

/** A phone has a barometer when readings arrive. */
export type Barometer = {
  /** Replaces any earlier listener and registers the sensor again. `t` is on the app's clock. */
  listen(onReading: (reading: { t: number; pressureHpa: number }) => void): void;
  stop(): void;
};
