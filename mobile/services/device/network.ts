import NetInfo from "@react-native-community/netinfo";
import { createStore } from "zustand/vanilla";
import type { Watchable } from "../../types/system";

export const watchOnline = (): Watchable<boolean> => {
  // Left alone, the library polls a Google address to learn whether the internet answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const online = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  return online;
};
