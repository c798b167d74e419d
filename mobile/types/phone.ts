import type { ForecastSource } from "../services/forecast/forecastSource";
import type { TilePorts } from "../services/tiles/ports";
import type { FilePicker, ShareSheet } from "./files";
import type { Barometer, LocationSource } from "./sensors";
import type { OpenSocket } from "./socket";
import type {
  Clock,
  CrashReports,
  KeyValues,
  PilotAlerts,
  SqlConnection,
  Watchable,
} from "./system";

export type ServerChoice = { name: string; url: string };

/** Everything that needs a phone or an outside service. The entry point hands it in. */
export type Phone = {
  appVersion: string;
  /** The servers that Settings offers. The first is the default. */
  servers: readonly [ServerChoice, ...ServerChoice[]];
  clock: Clock;
  /** Fit for keys. */
  randomBytes(count: number): Uint8Array;
  inFront: Watchable<boolean>;
  online: Watchable<boolean>;
  openSql(): Promise<SqlConnection>;
  keyValues: KeyValues;
  location: LocationSource;
  barometer: Barometer;
  alerts: PilotAlerts;
  crashReports: CrashReports;
  openSocket: OpenSocket;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  tilePorts: TilePorts;
  forecastSource: ForecastSource;
};
