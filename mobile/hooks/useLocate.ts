import { Refusal } from "@crownline/core/formats/refusal";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../providers/RuntimeProvider";

/** Finds the pilot, asking for the permission if it was never asked for. */
export const useLocate = () => {
  const { location } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      if ((await location.access()) === "notAsked") await location.requestAccess();
      const position = await location.currentPosition();
      if (!position)
        throw new Refusal("Your position is not known. Check that location is allowed.");
      return position;
    },
    onSettled: () => void cache.invalidateQueries({ queryKey: ["location", "access"] }),
  });
};
