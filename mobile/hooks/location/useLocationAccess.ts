import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useRuntime } from "../../providers/RuntimeProvider";
import type { LocationAccess } from "../../types/sensors";

/** Undefined until known. Checked again on returning from the phone's settings. */
export const useLocationAccess = (): LocationAccess | undefined => {
  const { location, inFront } = useRuntime();
  const { data, refetch } = useQuery({
    queryKey: ["location", "access"],
    queryFn: () => location.access(),
  });
  useEffect(() => inFront.subscribe((front) => front && void refetch()), [inFront, refetch]);
  return data;
};
