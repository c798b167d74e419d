import { Refusal } from "@crownline/core/formats/refusal";
import { useRuntime } from "../../providers/RuntimeProvider";
import { checkBackup } from "../../services/transfer/restore";
import type { PickedFile } from "../../types/files";
import { useLongTask } from "./useLongTask";

/** The caller shows the error. */
export const useCheckBackup = () => {
  const runtime = useRuntime();
  return useLongTask((file: PickedFile, progress) => checkBackup(runtime, file, progress), {
    onError: (error) => {
      if (!(error instanceof Refusal)) runtime.crashReports.report(error, "import");
    },
  });
};
