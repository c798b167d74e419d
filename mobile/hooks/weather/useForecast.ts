import type { Position } from "@crownline/core/flight/track";
import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { findForecastNear } from "../../services/storage/forecastCache";
import { useFreshForecasts } from "./useFreshForecasts";

/** A cell's forecast: the cached one at once, or one from close by, and then the server's. */
export const useForecast = (cell: Position | null) => {
  const { database, clock } = useRuntime();
  const cached = useQuery({
    queryKey: ["forecastCache", "near", cell],
    queryFn: () => cell && findForecastNear(database, cell, clock.now()),
    gcTime: 0,
  });
  const fresh = useFreshForecasts(cell ? [cell] : []);
  return {
    forecast: fresh.data?.[0] ?? cached.data ?? null,
    busy: cached.isPending || fresh.isFetching,
    error: fresh.error,
    retry: fresh.refetch,
  };
};

export type ForecastState = ReturnType<typeof useForecast>;
