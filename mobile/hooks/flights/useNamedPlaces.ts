import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { listNamedPlaces } from "../../services/storage/flights";

export const useNamedPlaces = () => {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ["flights", "places"],
    queryFn: () => listNamedPlaces(database),
    gcTime: 0,
  });
};
