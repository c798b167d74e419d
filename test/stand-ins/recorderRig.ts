import { type Reading, toFix } from "@crownline/dev/simulator/flight";
import { openRecorder } from "@crownline/mobile/services/recorder/recorder";
import type { RecorderEvent } from "@crownline/mobile/services/recorder/types";
import { openSettings } from "@crownline/mobile/services/settings";
import { openDatabase } from "@crownline/mobile/services/storage/database";
import { findFlight } from "@crownline/mobile/services/storage/flights";
import { loadPoints } from "@crownline/mobile/services/storage/trackPoints";
import type { Barometer, LocationSource } from "@crownline/mobile/types/sensors";
import type {
  CrashArea,
  KeyValues,
  PilotAlerts,
  SqlConnection,
} from "@crownline/mobile/types/system";
import { randomBytes } from "node:crypto";
import { createStore } from "zustand/vanilla";
import { createManualClock, type ManualClock } from "./manualClock";
import { createMemoryKeyValues } from "./memoryKeyValues";
import { openNodeSqlite } from "./sqlite";

/** What outlives the app. Hand one rig to the next to restart it. */
type Lasting = { clock: ManualClock; connection: SqlConnection; keyValues: KeyValues };

/** The real recorder on real SQLite, with a manual clock, stand-in sensors and no timers. */
export const openRecorderRig = async ({
  clock = createManualClock(),
  connection = openNodeSqlite(),
  keyValues = createMemoryKeyValues(),
}: Partial<Lasting> = {}) => {
  const seen = {
    tracking: false,
    trackingStarts: 0,
    barometerStarts: 0,
    alert: null as Parameters<PilotAlerts["raise"]>[0] | null,
    crashes: [] as { error: unknown; area: CrashArea }[],
    events: [] as RecorderEvent[],
  };
  let onPressure: Parameters<Barometer["listen"]>[0] | null = null;

  const location: LocationSource = {
    access: async () => "always",
    requestAccess: async () => "always",
    openSystemSettings: async () => undefined,
    currentPosition: async () => null,
    startTracking: async () => {
      seen.tracking = true;
      seen.trackingStarts++;
    },
    stopTracking: async () => void (seen.tracking = false),
  };
  const barometer: Barometer = {
    listen: (onReading) => {
      onPressure = onReading;
      seen.barometerStarts++;
    },
    stop: () => void (onPressure = null),
  };
  const alerts: PilotAlerts = {
    requestPermission: async () => undefined,
    raise: async (alert) => void (seen.alert = alert),
    clear: async () => void (seen.alert = null),
  };
  const needs = {
    clock,
    database: await openDatabase(connection),
    settings: await openSettings(keyValues),
    newId: () => randomBytes(8).toString("hex"),
    inFront: createStore<boolean>(() => true),
    location,
    barometer,
    alerts,
    crashReports: {
      report: (error: unknown, area: CrashArea) => void seen.crashes.push({ error, area }),
    },
  };
  const recorder = await openRecorder(needs);
  recorder.subscribe((event) => seen.events.push(event));

  /** Moves the clock to a reading and reports its pressure, but holds its fix back. */
  const sense = ({ t, pressureHpa }: Reading) => {
    clock.set(Math.max(t, clock.now()));
    if (pressureHpa !== null) onPressure?.({ t: clock.now(), pressureHpa });
  };

  return {
    ...needs,
    connection,
    keyValues,
    recorder,
    seen,
    sense,
    /** Delivers each reading at its own time. */
    feed: async (readings: readonly Reading[], afterEach?: (reading: Reading) => unknown) => {
      for (const reading of readings) {
        sense(reading);
        await recorder.deliver([toFix(reading)]);
        await afterEach?.(reading);
      }
    },
  };
};

/** A rig with a flight under way, and what SQLite holds of that flight. */
export const startRecorderRig = async (lasting: Partial<Lasting> = {}) => {
  const rig = await openRecorderRig(lasting);
  const flightId = await rig.recorder.start({ balloon: null, passengers: 0 });
  return {
    ...rig,
    flightId,
    state: rig.recorder.recording.getState,
    flight: () => findFlight(rig.database, flightId),
    points: () => loadPoints(rig.database, flightId),
  };
};
