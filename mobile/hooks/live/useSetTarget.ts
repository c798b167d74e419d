import type { Target } from "@crownline/core/records/target";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { saveTarget } from "../../services/storage/target";

/** Null clears the target. */
export const useSetTarget = () => {
  const { keyValues, clock } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (place: Omit<Target, "setAt"> | null) =>
      saveTarget(keyValues, place && { ...place, setAt: clock.now() }),
    onSuccess: () => cache.invalidateQueries({ queryKey: ["target"] }),
  });
};
