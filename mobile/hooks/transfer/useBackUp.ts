import { useRuntime } from "../../providers/RuntimeProvider";
import { backupFile } from "../../services/transfer/backup";
import { useLongTask } from "./useLongTask";

export const useBackUp = () => {
  const runtime = useRuntime();
  return useLongTask<void, void>(
    (_input, progress) => runtime.shareSheet.shareFile(backupFile(runtime, progress)),
    { meta: { failure: "No backup was made. Check the phone's free space and try again." } },
  );
};
