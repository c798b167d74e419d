import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { deleteOverlay } from "../../services/storage/overlays";

export const useDeleteOverlay = () => {
  const { database } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => deleteOverlay(database, id),
    onSuccess: () => cache.invalidateQueries({ queryKey: ["overlays"], exact: true }),
    meta: { failure: "The overlay could not be deleted. Try again." },
  });
};
