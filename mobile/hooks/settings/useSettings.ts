import type { Settings } from "@crownline/core/records/settings";
import { useStore } from "zustand";
import { useRuntime } from "../../providers/RuntimeProvider";

export const useSettings = (): Settings => useStore(useRuntime().settings);
