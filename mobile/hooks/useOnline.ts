import { useStore } from "zustand";
import { useRuntime } from "../providers/RuntimeProvider";

export const useOnline = (): boolean => useStore(useRuntime().online);
