import { createAllowance } from "./allowance";

jest.useFakeTimers();

test("allows ten a second, and saves up no more than ten", () => {
  const allow = createAllowance(10);
  const allowedAfter = (ms) => {
    jest.advanceTimersByTime(ms);
    return Array.from({ length: 50 }, () => allow()).filter(Boolean).length;
  };
  expect([0, 99, 201, 60_000].map(allowedAfter)).toEqual([10, 0, 3, 10]);
});
