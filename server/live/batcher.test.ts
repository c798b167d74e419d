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
