import { useMutation } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { isCrownlineServer, readServerAddress } from "../../services/serverAddress";
import { askToConfirm } from "../../utils/confirm";

/** Tries the address first, so that a typo shows now and not in flight. Resolves to whether it was taken. */
export const useChooseOwnServer = () => {
  const { settings } = useRuntime();
  return useMutation({
    mutationFn: async (typed: string) => {
      const serverUrl = readServerAddress(typed);
      if (!serverUrl) return false;
      const taken =
        (await isCrownlineServer(serverUrl)) ||
        (await askToConfirm({
          title: "No Crownline server answered",
          message: `Check ${serverUrl} and your signal. Live sharing and weather need it to be right.`,
          confirmLabel: "Use anyway",
        }));
      if (taken) await settings.update({ serverUrl });
      return taken;
    },
  });
};
