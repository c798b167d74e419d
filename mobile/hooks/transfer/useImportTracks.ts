import { useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { importTracks } from "../../services/transfer/importTracks";
import type { PickedFile } from "../../types/files";
import { useLongTask } from "./useLongTask";

export const useImportTracks = () => {
  const runtime = useRuntime();
  const cache = useQueryClient();
  return useLongTask((files: PickedFile[], progress) => importTracks(runtime, files, progress), {
    onSuccess: () => cache.invalidateQueries({ queryKey: ["flights"] }),
  });
};
