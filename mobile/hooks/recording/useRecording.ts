import { useRuntime } from "../../providers/RuntimeProvider";
import type { Recording } from "../../services/recorder/types";
import { useWatched } from "../useWatched";

/** The recording changes with every fix, so select only what the component shows. */
export const useRecording = <Part>(select: (recording: Recording | null) => Part): Part =>
  useWatched(useRuntime().recorder.recording, select);
