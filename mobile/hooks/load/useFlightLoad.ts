import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { findLoad } from "../../services/storage/loads";

export const useFlightLoad = (flightId: string) => {
  const { database } = useRuntime();
  return useQuery({ queryKey: ["loads", flightId], queryFn: () => findLoad(database, flightId) });
};
