import { createShapeIndex, type ShapeIndex } from "@crownline/core/map/shapeIndex";
import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { loadFeatures } from "../../services/storage/overlays";

const loaded = (results: UseQueryResult<ShapeIndex>[]) => results.flatMap(({ data }) => data ?? []);

export const useShapeIndexes = (overlayIds: readonly string[]): ShapeIndex[] => {
  const { database } = useRuntime();
  return useQueries({
    queries: overlayIds.map((id) => ({
      queryKey: ["overlays", id, "index"],
      queryFn: async () => createShapeIndex(id, await loadFeatures(database, id)),
      // An overlay's shapes never change.
      staleTime: Infinity,
    })),
    combine: loaded,
  });
};
