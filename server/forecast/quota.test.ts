import { DAY_MS, MINUTE_MS } from "@crownline/core/time";
import { CALLS_PER_PLACE } from "./openMeteo";
import { clientOf, spendingOn, withinQuota } from "./quota";

/** The calls granted at each step, to clients who ask for 400 new places every time. */
const askAllDay = (clientAt, answered = true) => {
  let spending = [];
  const calls = [];
  for (let now = 0; now < DAY_MS; now += 10 * MINUTE_MS) {
    spending = spending.filter(({ expiresAt }) => expiresAt > now);
    const asks = Array.from({ length: 400 }, (_, index) => ({
      client: clientAt(index),
      forField: false,
    }));
    const granted = withinQuota(asks, { spending, callsPerDay: 10_000, now });
    spending.push(...spendingOn(granted, answered, now));
    calls.push(granted.length * CALLS_PER_PLACE);
  }
  return calls;
};
const sum = (values) => values.reduce((total, value) => total + value);

test("one client gets a quarter of the day's calls", () => {
  expect(sum(askAllDay(() => "one"))).toBeCloseTo(2500, -1);
});

test("all together stay within the free tier's day and minute", () => {
  const calls = askAllDay((index) => `client ${index % 20}`);
  expect(sum(calls)).toBeCloseTo(9800, -1);
  expect(Math.max(...calls)).toBeLessThan(600);
});

test("retrying through an outage does not use up the day", () => {
  const calls = askAllDay(() => "one", false);
  expect(calls.at(-1)).toBe(calls[0]);
});

test("an address is one client however it is written", () => {
  expect(clientOf("::ffff:192.0.2.1")).toBe(clientOf("192.0.2.1"));
  expect(clientOf("192.0.2.2")).not.toBe(clientOf("192.0.2.1"));
});
