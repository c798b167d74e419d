import { SECOND_MS } from "@crownline/core/time";
import { setTimeout as sleep } from "node:timers/promises";
import { createAllowance } from "./allowance";

/** A commit costs as much as twenty points, so a busy server makes fewer and fuller ones. */
const COMMITS_PER_SECOND = 40;
const MAX_BATCH = 2000;
/** Bounds the memory that a stalled database can cost. */
const MAX_WAITING_BATCHES = 25;

type Batcher<Item, Result> = {
  add(item: Item): Promise<Result>;
  /** Finishes what it has been given, and fails whatever comes later. */
  close(): Promise<void>;
};

/**
 * Commits at once when idle. Whatever arrives during a commit goes into the next one.
 * `commit` answers for each item in order, and never rejects; an item with no answer gets `failed`.
 */
export const createBatcher = <Item, Result>(
  commit: (items: Item[]) => Promise<Result[]>,
  failed: Result,
): Batcher<Item, Result> => {
  const waiting: { item: Item; settle(result: Result): void }[] = [];
  const mayCommit = createAllowance(COMMITS_PER_SECOND);
  let running: Promise<void> | null = null;
  let closed = false;

  const run = async () => {
    while (waiting.length > 0) {
      while (!mayCommit()) await sleep(SECOND_MS / COMMITS_PER_SECOND);
      const batch = waiting.splice(0, MAX_BATCH);
      const results = await commit(batch.map(({ item }) => item));
      batch.forEach(({ settle }, place) => settle(results[place] ?? failed));
    }
    running = null;
  };

  return {
    add: (item) =>
      new Promise((settle) => {
        if (closed || waiting.length >= MAX_BATCH * MAX_WAITING_BATCHES) return settle(failed);
        waiting.push({ item, settle });
        running ??= run();
      }),
    async close() {
      closed = true;
      await running;
    },
  };
};
