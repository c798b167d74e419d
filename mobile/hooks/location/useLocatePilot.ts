import type { Position } from "@crownline/core/flight/track";
import { useRuntime } from "../../providers/RuntimeProvider";
import { useRequestLocation } from "./useRequestLocation";

/** For a button that needs the position: asks for permission if that has never been done. */
export const useLocatePilot = (): (() => Promise<Position | null>) => {
  const { location } = useRuntime();
  const asking = useRequestLocation();
  const locate = async () => {
    if ((await location.access()) === "notAsked") await asking.mutateAsync("foreground");
    return location.currentPosition();
  };
  return () => locate().catch(() => null);
};
