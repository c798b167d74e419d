import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useRuntime } from "../../providers/RuntimeProvider";

/** Asked again when the pilot comes back from freeing space. */
export const useSpareBytes = (): number | undefined => {
  const { tiles, inFront } = useRuntime();
  return useQuery({
    queryKey: ["offlineAreas", "spareBytes", useStore(inFront)],
    queryFn: () => tiles.areas.spareBytes(),
  }).data;
};
