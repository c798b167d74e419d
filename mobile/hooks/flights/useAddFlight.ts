import type { Flight } from "@crownline/core/records/flight";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { addFlight } from "../../services/storage/flights";

export const useAddFlight = () => {
  const { database } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (flight: Flight) => addFlight(database, flight),
    // Not awaited: the new flight opens while a long logbook is read again.
    onSuccess: () => void cache.invalidateQueries({ queryKey: ["flights"] }),
  });
};
