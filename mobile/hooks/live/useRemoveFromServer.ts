import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";

export const useRemoveFromServer = (flightId: string) => {
  const { live } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: () => live.removeFromServer(flightId),
    onSuccess: () => cache.invalidateQueries({ queryKey: ["flights", "onServer", flightId] }),
  });
};
