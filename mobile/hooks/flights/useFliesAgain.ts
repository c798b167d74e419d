import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useRuntime } from "../../providers/RuntimeProvider";
import type { Recording } from "../../services/recorder/types";
import { useRecording } from "../recording/useRecording";

const isUnderWay = (recording: Recording | null, id: string) =>
  recording?.flightId === id && recording.phase !== "watching";

/**
 * Whether the recorder has taken the flight back. A whole further hop can pass with the screen off,
 * so once it ends the flight is read afresh: saving the older copy would trim that hop away.
 */
export const useFliesAgain = (id: string): boolean => {
  const { recorder } = useRuntime();
  const cache = useQueryClient();
  useEffect(
    () =>
      recorder.recording.subscribe((now, before) => {
        if (isUnderWay(now, id) || !isUnderWay(before, id)) return;
        void cache.resetQueries({
          queryKey: ["flights"],
          predicate: ({ queryKey }) => queryKey.includes(id),
        });
      }),
    [recorder, cache, id],
  );
  return useRecording((now) => isUnderWay(now, id));
};
