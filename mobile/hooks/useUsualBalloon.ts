import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../providers/RuntimeProvider";
import { findLatestFlight } from "../services/storage/flights";

/** The id of the balloon that was flown last, or null. */
export const useUsualBalloon = () => {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ["flights", "usualBalloon"],
    queryFn: async () => (await findLatestFlight(database, "saved"))?.balloonId ?? null,
  });
};
