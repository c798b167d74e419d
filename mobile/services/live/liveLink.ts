import { createStore } from "zustand/vanilla";
import type { Recorder } from "../recorder/types";
import type { LiveLink, LiveState } from "./types";

export const openLiveLink = async (_needs: { recorder: Recorder }): Promise<LiveLink> => ({
  state: createStore<LiveState>(() => ({
    withCrew: false,
    groupCode: "",
    connection: "off",
    crewUrl: null,
    watchers: 0,
  })),
  group: createStore(() => []),
  share: async () => undefined,
  isOnServer: async () => false,
  removeFromServer: async () => undefined,
  tick: () => undefined,
});
