import { createBatcher } from "./batcher";

const setUp = () => {
  const commit = jest.fn(async (items) => items.map((item) => item * 10));
  return { commit, batcher: createBatcher(commit, "failed") };
};

test("commits at once when idle, and what arrives meanwhile as one batch", async () => {
  const { commit, batcher } = setUp();
  const results = [1, 2, 3].map(batcher.add);
  expect(commit.mock.calls).toEqual([[[1]]]);
  expect(await Promise.all(results)).toEqual([10, 20, 30]);
  expect(commit.mock.calls).toEqual([[[1]], [[2, 3]]]);
});

test("makes fewer, fuller commits under a steady stream", async () => {
  const { commit, batcher } = setUp();
  const realTime = jest.spyOn(performance, "now").mockReturnValue(performance.now());
  const results = [];
  for (let item = 0; item < 100; item++) {
    results.push(batcher.add(item));
    await new Promise(setImmediate);
  }
  realTime.mockRestore();
  await Promise.all(results);
  expect(commit.mock.calls.map(([items]) => items.length)).toEqual([...Array(40).fill(1), 60]);
});

test("stops queueing behind a commit that never ends", async () => {
  const batcher = createBatcher(() => new Promise(() => undefined), "failed");
  for (let item = 0; item <= 50_000; item++) batcher.add(item);
  expect(await batcher.add(0)).toBe("failed");
});

test("finishes what it has when closed, and takes no more", async () => {
  const { commit, batcher } = setUp();
  const results = [1, 2].map(batcher.add);
  await batcher.close();
  expect(commit).toHaveBeenCalledTimes(2);
  expect(await Promise.all([...results, batcher.add(3)])).toEqual([10, 20, "failed"]);
});
