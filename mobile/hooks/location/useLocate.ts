import { Refusal } from "@crownline/core/formats/refusal";
import { useMutation } from "@tanstack/react-query";
import { useLocatePilot } from "./useLocatePilot";

/** Finds the pilot, or tells them why not. */
export const useLocate = () => {
  const locatePilot = useLocatePilot();
  return useMutation({
    mutationFn: async () => {
      const position = await locatePilot();
      if (position) return position;
      throw new Refusal("Your position is not known. Check that location is allowed.");
    },
  });
};
