import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { deleteBalloon } from "../../services/storage/balloons";

export const useDeleteBalloon = () => {
  const { database } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => deleteBalloon(database, id),
    // Flights and loads name their balloon too. Not awaited, so the form closes before it empties.
    onSuccess: () => void cache.invalidateQueries({ predicate: ({ meta }) => !meta?.overNetwork }),
    meta: { failure: "The balloon could not be deleted. Try again." },
  });
};
