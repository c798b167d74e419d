import { createStore } from "zustand/vanilla";
import { folderTile } from "../../../test/stand-ins/tileFolder";
import { createPoliteFetcher } from "./politeFetcher";

const picture = () => new Response(folderTile("8/127/83"));
const tooMany = (headers) => () => new Response(null, { status: 429, headers });
const silence = (signal) => new Promise((_, reject) => signal.addEventListener("abort", reject));

beforeEach(() => jest.useFakeTimers({ now: 0, doNotFake: ["queueMicrotask", "nextTick"] }));
afterEach(() => jest.useRealTimers());

/** The seconds at which the server is asked, when tiles are wanted at the given seconds. */
const askedAt = async (answers, wantedAt = [0]) => {
  const seconds = [];
  const replies = [];
  const fetchTile = createPoliteFetcher({
    source: async (_, signal) => {
      seconds.push(Date.now() / 1000);
      return (answers.shift() ?? picture)(signal);
    },
    online: createStore(() => true),
    signal: new AbortController().signal,
    onWaiting: () => undefined,
  });
  for (const second of wantedAt) {
    setTimeout(async () => replies.push((await fetchTile("tile")).kind), second * 1000);
  }
  await jest.advanceTimersByTimeAsync(600_000);
  expect(replies).toEqual(wantedAt.map(() => "image"));
  return seconds;
};

test("doubles its wait on each 429, up to a minute", async () => {
  expect(await askedAt(Array(8).fill(tooMany()))).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test("one 429 holds back every request for as long as the server asks", async () => {
  expect(await askedAt([tooMany({ "retry-after": "90" })], [0, 5])).toEqual([0, 90, 90]);
});

test("reads a date in Retry-After on the server's clock", async () => {
  const headers = {
    date: "Sun, 14 Jun 2026 04:30:00 GMT",
    "retry-after": "Sun, 14 Jun 2026 04:32:00 GMT",
  };
  expect(await askedAt([tooMany(headers)])).toEqual([0, 120]);
});

test("drops a request that hangs, and asks again", async () => {
  expect(await askedAt([silence])).toEqual([0, 31]);
});
