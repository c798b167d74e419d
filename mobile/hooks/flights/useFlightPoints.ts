import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { loadPoints } from "../../services/storage/trackPoints";

/** The whole recording, untrimmed. It is large, so it is read once and not kept after use. */
export const useFlightPoints = (id: string) => {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ["flights", "points", id],
    queryFn: () => loadPoints(database, id),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
};
