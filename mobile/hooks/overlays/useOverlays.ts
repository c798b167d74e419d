import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { listOverlays } from "../../services/storage/overlays";

export const useOverlays = () => {
  const { database } = useRuntime();
  return useQuery({ queryKey: ["overlays"], queryFn: () => listOverlays(database) });
};
