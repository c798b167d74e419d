import { useMutation } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";

export const useKeepRecording = () => {
  const { recorder } = useRuntime();
  return useMutation({ mutationFn: () => recorder.keepRecording() });
};
