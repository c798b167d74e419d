import type { Bounds } from "@crownline/core/flight/geo";
import { useOverlays } from "./useOverlays";

export const useOverlayBounds = (id: string | undefined): Bounds | null =>
  useOverlays().data?.find((overlay) => overlay.id === id)?.bounds ?? null;
