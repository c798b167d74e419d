export type Queue = <Result>(work: () => PromiseLike<Result>) => Promise<Result>;

/** Runs work one piece at a time, in order. A failure reaches its own caller and stops nothing. */
export const createQueue = (): Queue => {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
};
