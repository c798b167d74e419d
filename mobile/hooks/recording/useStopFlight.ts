import { useMutation } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";

export const useStopFlight = () => {
  const { recorder } = useRuntime();
  return useMutation({
    mutationFn: () => recorder.stop(),
    meta: { failure: "Could not stop. Free some space on the phone, then try again." },
  });
};
