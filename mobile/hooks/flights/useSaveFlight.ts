import type { Flight } from "@crownline/core/records/flight";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { saveToLogbook } from "../../services/logbook/settleFlight";

const FORM_QUERIES = new Set<unknown>(["one", "points", "places"]);

export const useSaveFlight = (id: string) => {
  const runtime = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (change: Partial<Flight>) => saveToLogbook(runtime, id, change),
    // Only the flight itself is waited for. The lists catch up behind it.
    onSuccess: async () => {
      await cache.invalidateQueries({ queryKey: ["flights", "one", id] });
      void cache.invalidateQueries({
        queryKey: ["flights"],
        predicate: ({ queryKey }) => !FORM_QUERIES.has(queryKey[1]),
      });
    },
  });
};
