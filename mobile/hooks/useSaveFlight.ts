import type { Flight } from "@crownline/core/records/flight";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../providers/RuntimeProvider";
import { saveToLogbook } from "../services/logbook/settleFlight";

export const useSaveFlight = (id: string) => {
  const runtime = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (change: Partial<Flight>) => saveToLogbook(runtime, id, change),
    // Saving changes no points.
    onSuccess: () =>
      cache.invalidateQueries({
        queryKey: ["flights"],
        predicate: ({ queryKey }) => queryKey[1] !== "points",
      }),
  });
};
