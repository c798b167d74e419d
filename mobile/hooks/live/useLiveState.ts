import { useRuntime } from "../../providers/RuntimeProvider";
import type { LiveState } from "../../services/live/types";
import { useWatched } from "../useWatched";

export const useLiveState = (): LiveState => useWatched(useRuntime().live.state, (state) => state);
