import { useMutation } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";

export const useChangeSettings = () => useMutation({ mutationFn: useRuntime().settings.update });
