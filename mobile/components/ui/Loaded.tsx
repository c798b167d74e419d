import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ActionButton } from "./ActionButton";
import { Loading } from "./Loading";
import { StateCard } from "./StateCard";

type Props<Data> = {
  query: UseQueryResult<Data>;
  /** Completes "Could not open …". */
  what: string;
  children: (data: Data) => ReactNode;
};

/** A query's loading and error states. */
export const Loaded = <Data,>({ query, what, children }: Props<Data>) => {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Loading />;
  return (
    <StateCard
      icon="alert-circle-outline"
      title={`Could not open ${what}`}
      hint="Nothing has been changed. If it happens again, check the phone's free space."
    >
      <ActionButton label="Try again" icon="refresh" onPress={query.refetch} />
    </StateCard>
  );
};
