/** All callers share one attempt. After a failure, the next call tries again. */
export const onceSuccessful = <Result>(attempt: () => Promise<Result>): (() => Promise<Result>) => {
  let current: Promise<Result> | undefined;
  return () =>
    (current ??= attempt().catch((error: unknown) => {
      current = undefined;
      throw error;
    }));
};
