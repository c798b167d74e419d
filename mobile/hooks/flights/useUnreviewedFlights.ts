import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { listUnreviewedFlights } from "../../services/storage/flights";
import { useRecordingStage } from "../recording/useRecordingStage";

export const useUnreviewedFlights = () => {
  const { database } = useRuntime();
  const stage = useRecordingStage();
  return useQuery({
    queryKey: ["flights", "unreviewed", stage],
    queryFn: () => listUnreviewedFlights(database),
    gcTime: 0,
  });
};
