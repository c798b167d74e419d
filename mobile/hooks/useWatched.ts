import { useCallback, useSyncExternalStore } from "react";
import { useRuntime } from "../providers/RuntimeProvider";
import type { Watchable } from "../types/system";

/** Like `useStore`, but draws nothing while the app is in the background, to save the battery. */
export const useWatched = <Value, Part>(
  watchable: Watchable<Value>,
  select: (value: Value) => Part,
): Part => {
  const { inFront } = useRuntime();
  const subscribe = useCallback(
    (redraw: () => void) => {
      const redrawInFront = () => inFront.getState() && redraw();
      const stops = [watchable.subscribe(redrawInFront), inFront.subscribe(redrawInFront)];
      return () => stops.forEach((stop) => stop());
    },
    [watchable, inFront],
  );
  return useSyncExternalStore(subscribe, () => select(watchable.getState()));
};
