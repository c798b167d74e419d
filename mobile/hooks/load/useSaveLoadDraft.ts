import type { LoadDraft } from "@crownline/core/records/load";
import { useMutation } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { saveLoadDraft } from "../../services/storage/loads";

export const useSaveLoadDraft = () => {
  const { database } = useRuntime();
  return useMutation({
    mutationFn: (draft: LoadDraft) => saveLoadDraft(database, draft),
    meta: {
      failure: "These figures will not be kept when you leave. Check the phone's free space.",
    },
  });
};
