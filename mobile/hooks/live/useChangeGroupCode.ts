import { normaliseGroupCode } from "@crownline/core/protocol/groupCode";
import { useMutation } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";

/** Reaches a flight in progress too: a pilot who clears the code expects to have left the group. */
export const useChangeGroupCode = () => {
  const { settings, recorder, live } = useRuntime();
  return useMutation({
    mutationFn: async (typed: string) => {
      const groupCode = normaliseGroupCode(typed);
      if (recorder.recording.getState())
        await live.share({ withCrew: live.state.getState().withCrew, groupCode });
      await settings.update({ groupCode });
    },
  });
};
