import { createSearch, type LogbookQuery } from "@crownline/core/logbook/search";
import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useRuntime } from "../../providers/RuntimeProvider";
import { listSavedFlights } from "../../services/storage/flights";

type Logbook = { size: number; search: ReturnType<typeof createSearch> };

/** The saved flights that match. The logbook is read once, and every search runs in memory. */
export const useLogbook = ({ text, from, to }: LogbookQuery) => {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ["flights", "logbook"],
    queryFn: async (): Promise<Logbook> => {
      const flights = await listSavedFlights(database);
      return { size: flights.length, search: createSearch(flights) };
    },
    select: useCallback(
      ({ size, search }: Logbook) => ({ ...search({ text, from, to }), logbookSize: size }),
      [text, from, to],
    ),
    staleTime: Infinity,
    structuralSharing: false,
  });
};
