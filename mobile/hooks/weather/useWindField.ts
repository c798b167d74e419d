import type { Position } from "@crownline/core/flight/track";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { findForecasts } from "../../services/storage/forecastCache";
import { useFreshForecasts } from "./useFreshForecasts";

/** The forecasts behind the arrows: the cached ones at once, and the server's once `mayFetch`. */
export const useWindField = (cells: readonly Position[], mayFetch: boolean) => {
  const { database, clock } = useRuntime();
  const cached = useQuery({
    queryKey: ["forecastCache", "field", cells],
    queryFn: () => findForecasts(database, cells, clock.now()),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  const fresh = useFreshForecasts(cells, mayFetch);
  return { field: fresh.data ?? cached.data, fieldFailed: fresh.isEnabled && fresh.isError };
};
