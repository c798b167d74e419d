import { Refusal } from "@crownline/core/formats/refusal";
import { useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { type RestoreOrder, restoreBackup } from "../../services/transfer/restore";
import { showDone } from "../../utils/toasts";
import { useLongTask } from "./useLongTask";

/** The caller shows the error. */
export const useRestoreBackup = () => {
  const runtime = useRuntime();
  const cache = useQueryClient();
  return useLongTask((order: RestoreOrder, progress) => restoreBackup(runtime, order, progress), {
    onSuccess: (result) => {
      if (result === null) return showDone("Restore cancelled. Nothing has been changed.");
      void cache.resetQueries();
      showDone("Backup restored");
    },
    onError: (error) => {
      if (!(error instanceof Refusal)) runtime.crashReports.report(error, "storage");
    },
  });
};
