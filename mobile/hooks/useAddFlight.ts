import type { Flight } from "@crownline/core/records/flight";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../providers/RuntimeProvider";
import { addFlight } from "../services/storage/flights";

export const useAddFlight = () => {
  const { database } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (flight: Flight) => addFlight(database, flight),
    onSuccess: () => cache.invalidateQueries({ queryKey: ["flights"] }),
  });
};
