import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { listFlightsForLoad } from "../../services/storage/loads";

export const useFlightsForLoad = (balloonId: string) => {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ["flights", "forLoad", balloonId],
    queryFn: () => listFlightsForLoad(database, balloonId),
    gcTime: 0,
  });
};
