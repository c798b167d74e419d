import type { CrashReports, PilotAlerts } from "@crownline/mobile/types/system";
import { createStore } from "zustand/vanilla";

/** What a phone would have done outside the app. The controls show the latest. */
export const phoneEvents = createStore<readonly string[]>(() => []);

export const notePhoneEvent = (text: string): void =>
  phoneEvents.setState((events) => [...events, text], true);

export const alerts: PilotAlerts = {
  requestPermission: async () => undefined,
  raise: async ({ title, body }) => notePhoneEvent(`Vibrated and notified: ${title}. ${body}`),
  clear: async () => undefined,
};

export const crashReports: CrashReports = {
  report: (error, area) => {
    notePhoneEvent(`Crash report from ${area}`);
    console.warn(error);
  },
};
