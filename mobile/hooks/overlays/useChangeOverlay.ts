import type { OverlaySummary } from "@crownline/core/records/overlay";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { changeOverlay, type OverlayChange } from "../../services/storage/overlays";

export const useChangeOverlay = (id: string) => {
  const { database } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (change: OverlayChange) => changeOverlay(database, id, change),
    // The row can hold megabytes, so the switch moves first. A failed save moves it back.
    onMutate: (change) =>
      cache.setQueryData<OverlaySummary[]>(["overlays"], (overlays) =>
        overlays?.map((overlay) => (overlay.id === id ? { ...overlay, ...change } : overlay)),
      ),
    onSettled: () => cache.invalidateQueries({ queryKey: ["overlays"], exact: true }),
  });
};
