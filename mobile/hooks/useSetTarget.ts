import type { Position } from "@crownline/core/flight/track";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../providers/RuntimeProvider";
import { saveTarget } from "../services/storage/target";

/** Null clears the target. */
export const useSetTarget = () => {
  const { keyValues, clock } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (place: (Position & { name?: string }) | null) =>
      saveTarget(
        keyValues,
        place && { ...place, name: place.name || "Target", setAt: clock.now() },
      ),
    onSuccess: () => cache.invalidateQueries({ queryKey: ["target"] }),
  });
};
