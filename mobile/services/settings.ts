import { type Settings, settingsSchema } from "@crownline/core/records/settings";
import { createStore } from "zustand/vanilla";
import type { KeyValues, Watchable } from "../types/system";
import { createQueue } from "./queue";

export type SettingsStore = Watchable<Settings> & {
  /** The change shows only once it is stored. */
  update(change: Partial<Settings>): Promise<void>;
};

export const SETTINGS_KEY = "crownline.settings";

export const openSettings = async (keyValues: KeyValues): Promise<SettingsStore> => {
  const stored: unknown = JSON.parse((await keyValues.getItem(SETTINGS_KEY)) ?? "{}");
  const { setState, ...watchable } = createStore(() => settingsSchema.parse(stored));
  const enqueue = createQueue();
  return {
    ...watchable,
    update: (change) =>
      enqueue(async () => {
        const next = { ...watchable.getState(), ...change };
        await keyValues.setItem(SETTINGS_KEY, JSON.stringify(next));
        setState(next);
      }),
  };
};
