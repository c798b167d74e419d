import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { loadOutline } from "../../services/storage/flights";

export const useOutline = (flightId: string) => {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ["flights", "outline", flightId],
    queryFn: ({ signal }) => loadOutline(database, flightId, signal),
    staleTime: Infinity,
  });
};
