import { Refusal } from "@crownline/core/formats/refusal";
import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import type { CrashReports } from "../types/system";
import { showProblem } from "../utils/toasts";
import { useRuntime } from "./RuntimeProvider";

declare module "@tanstack/react-query" {
  interface Register {
    /** `overNetwork`: failing is part of life with a weak signal, so it is not reported. */
    queryMeta: { overNetwork?: boolean };
    /** `failure`: what the pilot is told, unless the error is a Refusal with its own words. */
    mutationMeta: { failure?: string };
  }
}

const NOT_SAVED = "That could not be saved. Check the phone's free space and try again.";

const createDataCache = (crashReports: CrashReports) =>
  new QueryClient({
    // The data is on the phone: it needs no signal, and changes only through mutations.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: "always" },
    },
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (!query.meta?.overNetwork) crashReports.report(error, "storage");
      },
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (mutation.options.onError) return;
        if (error instanceof Refusal) return showProblem(error.message);
        crashReports.report(error, "storage");
        showProblem(mutation.meta?.failure ?? NOT_SAVED);
      },
    }),
  });

type Props = { children: ReactNode };

export const DataCacheProvider = ({ children }: Props) => {
  const { crashReports } = useRuntime();
  const [cache] = useState(() => createDataCache(crashReports));
  return <QueryClientProvider client={cache}>{children}</QueryClientProvider>;
};
