import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import type { OfflineAreas } from "../../services/tiles/areas";

export const useAreaCommand = () => {
  const { areas } = useRuntime().tiles;
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (command: (areas: OfflineAreas) => Promise<void>) => command(areas),
    onSuccess: () => void cache.invalidateQueries({ queryKey: ["offlineAreas"] }),
  });
};
