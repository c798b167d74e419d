import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";

export const useRequestLocation = () => {
  const { location } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: location.requestAccess,
    onSuccess: (access) => cache.setQueryData(["location", "access"], access),
    meta: { failure: "The phone did not answer. Allow location in its settings." },
  });
};
