import type { Position } from "@crownline/core/flight/track";
import { useMemo } from "react";
import { useCurrentPosition } from "../location/useCurrentPosition";
import { useLatestFlight } from "../flights/useLatestFlight";

/** Where the pilot is, or else where they last took off. */
export const useFlyingArea = (): Position | null => {
  const here = useCurrentPosition().data;
  const launch = useLatestFlight("saved").data?.outline[0];
  return useMemo(
    () => here ?? (launch ? { lat: launch[0], lon: launch[1] } : null),
    [here, launch],
  );
};
