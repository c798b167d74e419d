import { countWatchers } from "./watchers";

jest.useFakeTimers();

test("counts another instance's viewers for as long as it lives, and no longer", () => {
  const counts = [];
  const crewsOf = (count) => ({ count: () => count, roomIds: () => ["room"] });
  const here = countWatchers({
    crews: crewsOf(1),
    store: { announce: async () => undefined },
    onChange: (_roomId, count) => counts.push(count),
  });
  const there = countWatchers({
    crews: crewsOf(2),
    store: { announce: async (news) => news.forEach(here.hear) },
    onChange() {},
  });

  there.changedHere("room");
  jest.advanceTimersByTime(600_000);
  expect(counts).toEqual([3]);
  there.close();
  jest.advanceTimersByTime(60_000);
  expect(counts).toEqual([3, 1]);
});
