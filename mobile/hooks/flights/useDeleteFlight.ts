import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { removeFlight } from "../../services/logbook/settleFlight";

export const useDeleteFlight = (id: string) => {
  const runtime = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: () => removeFlight(runtime, id),
    meta: { failure: "The flight could not be deleted. Try again." },
    // The flight's own screen keeps its content while it slides away.
    onSuccess: () =>
      cache.invalidateQueries({
        queryKey: ["flights"],
        predicate: ({ queryKey }) => !queryKey.includes(id),
      }),
  });
};
