import type { LoadFigures } from "@crownline/core/records/load";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { saveLoad } from "../../services/storage/loads";

/** Takes a flight's id, or null for the next flight. */
export const useSaveLoad = (figures: LoadFigures) => {
  const { database, clock, newId } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (flightId: string | null) =>
      saveLoad(database, { ...figures, id: newId(), flightId, savedAt: clock.now() }),
    onSuccess: () => cache.invalidateQueries({ queryKey: ["loads"] }),
  });
};
