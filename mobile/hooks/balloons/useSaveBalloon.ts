import type { Balloon } from "@crownline/core/records/balloon";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { saveBalloon } from "../../services/storage/balloons";

export const useSaveBalloon = (existing: Balloon | undefined) => {
  const { database, newId, clock } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (fields: Omit<Balloon, "id" | "createdAt">) =>
      saveBalloon(database, { id: newId(), createdAt: clock.now(), ...existing, ...fields }),
    onSuccess: () =>
      Promise.all(
        ["balloons", "flights"].map((table) => cache.invalidateQueries({ queryKey: [table] })),
      ),
  });
};
