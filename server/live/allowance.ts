import { SECOND_MS } from "@crownline/core/time";

/** A token bucket on real time. Each call takes a token, or answers false. */
export const createAllowance = (perSecond: number, burst = perSecond): (() => boolean) => {
  let tokens = burst;
  let filledAt = performance.now();
  return () => {
    const now = performance.now();
    tokens = Math.min(burst, tokens + ((now - filledAt) * perSecond) / SECOND_MS);
    filledAt = now;
    if (tokens < 1) return false;
    tokens -= 1;
    return true;
  };
};
