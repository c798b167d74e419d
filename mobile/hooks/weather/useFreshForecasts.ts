import type { Position } from "@crownline/core/flight/track";
import { MINUTE_MS } from "@crownline/core/time";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useRuntime } from "../../providers/RuntimeProvider";
import { refreshForecasts } from "../../services/forecast/refreshForecasts";
import { useOnline } from "../useOnline";

/** Keeps the cells' forecasts under an hour old while there is signal and someone is looking. */
export const useFreshForecasts = (cells: readonly Position[], wanted = true) => {
  const runtime = useRuntime();
  const online = useOnline();
  const inFront = useStore(runtime.inFront);
  return useQuery({
    queryKey: ["forecastCache", "fresh", cells],
    queryFn: () => refreshForecasts(runtime, cells),
    enabled: wanted && online && inFront && cells.length > 0,
    refetchInterval: 2 * MINUTE_MS,
    gcTime: 0,
    meta: { overNetwork: true },
  });
};
