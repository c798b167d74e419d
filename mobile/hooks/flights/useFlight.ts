import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { findFlight } from "../../services/storage/flights";

/** Null once deleted. Not kept after use, since a form must never start from an older copy. */
export const useFlight = (id: string) => {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ["flights", "one", id],
    queryFn: () => findFlight(database, id),
    gcTime: 0,
  });
};
