import { AppState, type AppStateStatus } from "react-native";
import { createStore } from "zustand/vanilla";
import type { Watchable } from "../../types/system";

// iOS is "inactive" under a system dialog, while the screen can still be seen.
const isInFront = (state: AppStateStatus) => state === "active" || state === "inactive";

export const watchInFront = (): Watchable<boolean> => {
  const inFront = createStore(() => isInFront(AppState.currentState));
  AppState.addEventListener("change", (state) => inFront.setState(isInFront(state)));
  return inFront;
};
