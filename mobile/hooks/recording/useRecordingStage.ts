import { useRecording } from "./useRecording";

/** Changes whenever the recorder changes a flight's status. In a query key, it keeps the query current. */
export const useRecordingStage = () =>
  useRecording(
    (recording) => recording && (recording.phase === "watching" ? "watching" : "recording"),
  );
