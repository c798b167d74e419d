import type { LocationAccess } from "@crownline/mobile/types/sensors";
import { persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

/** What the simulated phone is going through. The controls beside the app change it. */
export type Conditions = {
  speed: number;
  barometer: boolean;
  signal: boolean;
  gps: "good" | "weak" | "none" | "wrongDate";
  /** How the pilot answers when asked for location. */
  permission: Exclude<LocationAccess, "notAsked">;
  permissionAsked: boolean;
  storageFull: boolean;
  inFront: boolean;
  otherBalloons: boolean;
};

export const conditions = createStore<Conditions>()(
  persist(
    (): Conditions => ({
      speed: 10,
      barometer: true,
      signal: true,
      gps: "good",
      permission: "always",
      permissionAsked: true,
      storageFull: false,
      inFront: true,
      otherBalloons: true,
    }),
    { name: "crownline.dev.conditions" },
  ),
);

const follow = (read: (current: Conditions) => boolean, events: string[] = []) => {
  const store = createStore(() => read(conditions.getState()));
  const refresh = () => store.setState(read(conditions.getState()));
  conditions.subscribe(refresh);
  for (const event of events) addEventListener(event, refresh);
  return store;
};

export const online = follow(({ signal }) => signal && navigator.onLine, ["online", "offline"]);
export const inFront = follow((current) => current.inFront);

// On a phone, a permission changes during a visit to the system's settings.
conditions.subscribe((current, earlier) => {
  if (current.permission === earlier.permission) return;
  inFront.setState(false);
  inFront.setState(current.inFront);
});
