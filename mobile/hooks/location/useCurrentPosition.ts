import { MINUTE_MS } from "@crownline/core/time";
import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { useLocationAccess } from "./useLocationAccess";

/** Its data is null without permission or a fix. It never asks for permission. */
export const useCurrentPosition = () => {
  const { location } = useRuntime();
  const access = useLocationAccess();
  return useQuery({
    queryKey: ["location", "position", access],
    queryFn: () => location.currentPosition(),
    enabled: access !== undefined,
    staleTime: MINUTE_MS,
  });
};
