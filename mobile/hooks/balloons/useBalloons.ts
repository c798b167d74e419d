import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { listBalloons } from "../../services/storage/balloons";

export const useBalloons = () => {
  const { database } = useRuntime();
  return useQuery({ queryKey: ["balloons"], queryFn: () => listBalloons(database) });
};
