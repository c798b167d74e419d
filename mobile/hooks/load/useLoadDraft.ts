import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { findLoadDraft } from "../../services/storage/loads";

/** Not kept once unused, since the form starts from whatever it is given first. */
export const useLoadDraft = () => {
  const { database } = useRuntime();
  return useQuery({ queryKey: ["loadDraft"], queryFn: () => findLoadDraft(database), gcTime: 0 });
};
