import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../providers/RuntimeProvider";
import { listFlightsForLoad } from "../services/storage/loads";

export const useFlightsForLoad = () => {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ["flights", "forLoad"],
    queryFn: () => listFlightsForLoad(database),
    gcTime: 0,
  });
};
