import { useEffect } from "react";
import { useRuntime } from "../../providers/RuntimeProvider";
import { settleRestore } from "../../services/transfer/restore";
import { showProblem } from "../../utils/toasts";

const CUT_SHORT =
  "The app was closed during a restore, so nothing was changed. Start it again from the logbook.";

/** As the app opens, finishes or tells of a restore that its closing interrupted. */
export const useSettleRestore = (): void => {
  const runtime = useRuntime();
  useEffect(() => {
    settleRestore(runtime).then(
      (wasCutShort) => wasCutShort && showProblem(CUT_SHORT),
      (error) => runtime.crashReports.report(error, "storage"),
    );
  }, [runtime]);
};
