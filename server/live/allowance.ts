import { SECOND_MS } from "@crownline/core/time";

/** A token bucket on real time. Each call takes its tokens, or none and answers false. */
export const createAllowance = (perSecond: number, burst = perSecond) => {
  let tokens = burst;
  let filledAt = performance.now();
  return (wanted = 1): boolean => {
    const now = performance.now();
    tokens = Math.min(burst, tokens + ((now - filledAt) * perSecond) / SECOND_MS);
    filledAt = now;
    if (tokens < wanted) return false;
    tokens -= wanted;
    return true;
  };
};
