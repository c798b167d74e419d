import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";

export const useIsOnServer = (flightId: string) => {
  const { live } = useRuntime();
  return useQuery({
    queryKey: ["flights", "onServer", flightId],
    queryFn: () => live.isOnServer(flightId),
  });
};
