import type { Target } from "@crownline/core/records/target";
import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { loadTarget } from "../../services/storage/target";

export const useTarget = (): Target | null => {
  const { keyValues, clock } = useRuntime();
  const { data } = useQuery({
    queryKey: ["target"],
    queryFn: () => loadTarget(keyValues, clock.now()),
  });
  return data ?? null;
};
