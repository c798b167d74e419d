import { describeCounts, describeLeftOut } from "@crownline/core/formats/overlay/wording";
import { Refusal } from "@crownline/core/formats/refusal";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { importOverlay } from "../../services/overlays/importOverlay";
import type { PickedFile } from "../../types/files";
import { showDone, showProblem } from "../../utils/toasts";

const nextFrame = () => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));

export const useImportOverlay = () => {
  const runtime = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    // A large file holds the thread for some seconds, so the screen first shows that it is busy.
    mutationFn: (file: PickedFile) => nextFrame().then(() => importOverlay(runtime, file)),
    onSuccess: async ({ counts, leftOut }) => {
      await cache.invalidateQueries({ queryKey: ["overlays"], exact: true });
      const missed = describeLeftOut(leftOut);
      showDone(`Imported ${describeCounts(counts)}.${missed && ` Left out ${missed}.`}`);
    },
    onError: (error) => {
      if (error instanceof Refusal) return showProblem(error.message);
      runtime.crashReports.report(error, "import");
      showProblem("This file could not be imported. Check the phone's free space and try again.");
    },
  });
};
