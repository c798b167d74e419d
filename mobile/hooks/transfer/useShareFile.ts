import { useMutation } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import type { OutgoingFile } from "../../types/files";

export const useShareFile = () => {
  const { shareSheet } = useRuntime();
  return useMutation({
    mutationFn: (file: OutgoingFile) => shareSheet.shareFile(file),
    meta: { failure: "The file could not be shared. Check the phone's free space and try again." },
  });
};
