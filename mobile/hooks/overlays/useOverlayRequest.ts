import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import type { MapCamera } from "../../types/map";
import { useOverlayBounds } from "./useOverlayBounds";

const PADDING = 48;

/** Frames the overlay that `/map?overlay=<id>` names, once. */
export const useOverlayRequest = (lookAt: (camera: MapCamera) => void): void => {
  const bounds = useOverlayBounds(useLocalSearchParams<{ overlay?: string }>().overlay);
  useEffect(() => {
    if (!bounds) return;
    lookAt({ bounds, padding: PADDING });
    router.setParams({ overlay: undefined });
  }, [bounds, lookAt]);
};
