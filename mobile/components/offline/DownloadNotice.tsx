import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useOnline } from "../../hooks/useOnline";
import { useRuntime } from "../../providers/RuntimeProvider";
import { downloadProblem } from "../../services/tiles/config";
import { ActionButton } from "../ui/ActionButton";
import { Notice } from "../ui/Notice";

/** Says why nothing can be downloaded just now. */
export const DownloadNotice = () => {
  const { config } = useRuntime().tiles;
  const online = useOnline();
  const problem = downloadProblem(useStore(config));
  const asking = useMutation({ mutationFn: () => config.refresh() });
  if (!online) {
    return (
      <Notice
        icon="cloud-off-outline"
        title="No signal"
        detail="Downloaded areas still work. New ones wait until you have signal."
      />
    );
  }
  return (
    problem && (
      <Notice kind="warning" title="Downloads are not available" detail={problem}>
        <ActionButton label="Check again" compact busy={asking.isPending} onPress={asking.mutate} />
      </Notice>
    )
  );
};
