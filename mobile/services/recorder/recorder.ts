import { createStore } from "zustand/vanilla";
import type { Foundation } from "../foundation";
import type { Recorder } from "./types";

export const openRecorder = async (_needs: Pick<Foundation, "database">): Promise<Recorder> => ({
  recording: createStore(() => null),
  subscribe: () => () => undefined,
  start: () => Promise.reject(new Error("Recording is not built yet.")),
  deliver: async () => undefined,
  tick: async () => undefined,
  keepRecording: async () => undefined,
  stop: async () => undefined,
});
