import type { StoreApi } from "zustand/vanilla";

/** A value that changes. React reads one with zustand's `useStore`. */
export type Watchable<Value> = Pick<StoreApi<Value>, "getState" | "getInitialState" | "subscribe">;

export type Clock = { now(): number };

export type KeyValues = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

export type SqlValue = string | number | null | Uint8Array;

export type SqlConnection = {
  /** Runs statements that have no parameters or result. */
  exec(sql: string): Promise<void>;
  /** Runs one statement. Each row is its columns' values, in order. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
};

export type CrashArea = "recorder" | "storage" | "import" | "live" | "screen";

/** Reports carry no position, name, note, code or key. */
export type CrashReports = { report(error: unknown, area: CrashArea): void };

/** Reaches a pilot whose screen is off: vibrates and posts a notification. */
export type PilotAlerts = {
  requestPermission(): Promise<void>;
  raise(alert: { title: string; body: string }): Promise<void>;
  clear(): Promise<void>;
};
