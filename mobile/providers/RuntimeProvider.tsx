import { createContext, type ReactNode, use } from "react";
import type { Runtime } from "../services/runtime";

const RuntimeContext = createContext<Runtime | null>(null);

type Props = { runtime: Runtime; children: ReactNode };

export const RuntimeProvider = ({ runtime, children }: Props) => (
  <RuntimeContext value={runtime}>{children}</RuntimeContext>
);

export const useRuntime = (): Runtime => {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("No RuntimeProvider is mounted.");
  return runtime;
};
