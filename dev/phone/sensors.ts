import type { Fix } from "@crownline/core/flight/track";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@crownline/core/time";
import type { Barometer, LocationSource } from "@crownline/mobile/types/sensors";
import { persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import { MORNING_FLIGHT } from "../demo/morningFlight";
import { type Reading, simulateFlight, toFix } from "../simulator/flight";
import { clock } from "./clock";
import { conditions } from "./conditions";
import { notePhoneEvent } from "./events";

type Journey = {
  /** Null is the simulated morning flight. */
  chosen: { name: string; readings: Reading[] } | null;
  /** When the first reading falls on the shared clock. Null while nothing is tracked. */
  startedAt: number | null;
};

/** Kept over a reload, so that the flight goes on as it would after the app was killed. */
export const journey = createStore<Journey>()(
  persist((): Journey => ({ chosen: null, startedAt: null }), { name: "crownline.dev.journey" }),
);

const morningReadings = simulateFlight(MORNING_FLIGHT);
const readings = () => journey.getState().chosen?.readings ?? morningReadings;

export const launchPlace = () => {
  const { lat, lon, altM } = readings()[0] ?? MORNING_FLIGHT.launch;
  return { lat, lon, altM };
};

const WEEK_ROLLOVER_MS = 1024 * 7 * DAY_MS;
// Long enough for the landing, the countdown and the automatic stop.
const FAST_AFTER_LAST_READING_MS = 4 * MINUTE_MS;
const PULSE_MS = 200;

/** After the last reading, the phone lies where it is. */
const readingsBetween = (startedAt: number, after: number, until: number) => {
  const all = readings();
  const [first, last] = [all[0], all.at(-1)];
  if (!first || !last) return { due: [], endsAt: startedAt };
  const shift = startedAt - first.t;
  const due = all
    .filter(({ t }) => t + shift > after && t + shift <= until)
    .map((reading) => ({ ...reading, t: reading.t + shift }));
  const endsAt = last.t + shift;
  const restedSeconds = Math.max(0, Math.floor((after - endsAt) / SECOND_MS));
  for (let t = endsAt + (restedSeconds + 1) * SECOND_MS; t <= until; t += SECOND_MS)
    due.push({ ...last, t });
  return { due, endsAt };
};

const receive = (fix: Fix): Fix[] =>
  ({
    good: [fix],
    weak: [{ ...fix, accuracyM: 120 }],
    none: [],
    wrongDate: [{ ...fix, t: fix.t - WEEK_ROLLOVER_MS }],
  })[conditions.getState().gps];

let onPressure: Parameters<Barometer["listen"]>[0] | null = null;

/** Delivers whatever the clock has made due, so a throttled tab catches up. */
export const runSensors = (deliver: (fixes: Fix[]) => Promise<void>): void => {
  let deliveredUntil = clock.now();
  setInterval(() => {
    const { startedAt } = journey.getState();
    const after = deliveredUntil;
    deliveredUntil = clock.now();
    if (startedAt === null) return clock.wishSpeed(1);

    const { speed, barometer: hasBarometer } = conditions.getState();
    const { due, endsAt } = readingsBetween(startedAt, after, deliveredUntil);
    clock.wishSpeed(deliveredUntil < endsAt + FAST_AFTER_LAST_READING_MS ? speed : 1);
    for (const { t, pressureHpa } of due) {
      if (hasBarometer && pressureHpa !== null) onPressure?.({ t, pressureHpa });
    }
    const fixes = due.map(toFix).flatMap(receive);
    if (fixes.length > 0) void deliver(fixes);
  }, PULSE_MS);
};

export const barometer: Barometer = {
  listen: (listener) => void (onPressure = listener),
  stop: () => void (onPressure = null),
};

const access = async () => {
  const { permission, permissionAsked } = conditions.getState();
  return permissionAsked ? permission : "notAsked";
};

export const locationSource: LocationSource = {
  access,
  requestAccess: () => {
    conditions.setState({ permissionAsked: true });
    return access();
  },
  openSystemSettings: async () =>
    notePhoneEvent("Opened the phone's settings. Change Location above."),
  startTracking: async () => {
    if (journey.getState().startedAt === null)
      journey.setState({ startedAt: clock.now() + SECOND_MS });
  },
  stopTracking: async () => void journey.setState({ startedAt: null }),
  currentPosition: async () => {
    const allowed = ["approximate", "foreground", "always"].includes(await access());
    const { lat, lon } = launchPlace();
    return allowed && conditions.getState().gps !== "none" ? { lat, lon } : null;
  },
};
