import type { Flight } from "@crownline/core/records/flight";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";
import { useRuntime } from "../../providers/RuntimeProvider";
import { updateFlight } from "../../services/storage/flights";
import { showProblem } from "../../utils/toasts";

/** Stores Review's fields as they are typed. A mutation would redraw the screen twice for each key. */
export const useKeepDraft = (flightId: string) => {
  const { database } = useRuntime();
  const cache = useQueryClient();
  const [hasFailed, setFailed] = useState(false);
  const keep = useCallback(
    (change: Partial<Flight>) =>
      void updateFlight(database, flightId, change).catch(() => {
        setFailed(true);
        showProblem("Your changes are not stored yet. Check the phone's free space, then save.");
      }),
    [database, flightId],
  );
  useEffect(
    () => () => {
      for (const list of ["latest", "unreviewed"])
        void cache.invalidateQueries({ queryKey: ["flights", list] });
    },
    [cache],
  );
  return { keep, hasFailed };
};
