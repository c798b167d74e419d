import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../providers/RuntimeProvider";
import { changeOverlay, type OverlayChange } from "../services/storage/overlays";

export const useChangeOverlay = (id: string) => {
  const { database } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (change: OverlayChange) => changeOverlay(database, id, change),
    onSuccess: () => cache.invalidateQueries({ queryKey: ["overlays"], exact: true }),
  });
};
