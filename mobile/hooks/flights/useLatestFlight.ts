import type { Flight } from "@crownline/core/records/flight";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { findLatestFlight } from "../../services/storage/flights";
import { useRecordingStage } from "../recording/useRecordingStage";

export const useLatestFlight = (status: Flight["status"]) => {
  const { database } = useRuntime();
  const stage = useRecordingStage();
  return useQuery({
    queryKey: ["flights", "latest", status, stage],
    queryFn: () => findLatestFlight(database, status),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
};
