import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";

/** Turns the crew link on or off in flight. The next Pre-flight sheet remembers it. */
export const useShareWithCrew = () => {
  const { live, settings } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: async (withCrew: boolean) => {
      await live.share({ withCrew, groupCode: live.state.getState().groupCode });
      await settings.update({ shareWithCrew: withCrew });
    },
    onSuccess: () => cache.invalidateQueries({ queryKey: ["flights", "onServer"] }),
  });
};
