import type { Position } from "@crownline/core/flight/track";
import { SECOND_MS } from "@crownline/core/time";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useRuntime } from "../../providers/RuntimeProvider";
import type { Recording } from "../../services/recorder/types";
import { useCurrentPosition } from "../location/useCurrentPosition";

const ASK_EVERY_MS = 10 * SECOND_MS;

/** The latest recorded point. Without a recording, the phone is asked now and then. */
export const useOwnPosition = (recording: Recording | null): Position | null => {
  const { inFront } = useRuntime();
  const { data, refetch } = useCurrentPosition();
  const isRecording = recording !== null;
  useFocusEffect(
    useCallback(() => {
      if (isRecording) return;
      const ask = () => inFront.getState() && void refetch({ cancelRefetch: false });
      const timer = setInterval(ask, ASK_EVERY_MS);
      return () => clearInterval(timer);
    }, [isRecording, inFront, refetch]),
  );
  return recording?.latest ?? data ?? null;
};
