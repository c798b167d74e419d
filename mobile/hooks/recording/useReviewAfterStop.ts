import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useRef } from "react";

/** Leads to Review once the flight on screen has stopped, by hand or by itself. */
export const useReviewAfterStop = (flightId: string | undefined): void => {
  const cache = useQueryClient();
  const shownId = useRef(flightId);
  useEffect(() => {
    const stoppedId = flightId ? undefined : shownId.current;
    shownId.current = flightId;
    if (!stoppedId) return;
    void cache.invalidateQueries({ queryKey: ["flights"] });
    router.replace(`/flights/${stoppedId}/review`);
  }, [cache, flightId]);
};
