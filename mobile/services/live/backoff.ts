import { retryWaitMs } from "@crownline/core/protocol/reconnecting";
import type { Clock } from "../../types/system";

/** A deadline, not a timer: timers stop while the screen is off. */
export const createBackoff = (clock: Clock) => {
  let failures = 0;
  let failedAt = 0;
  let waitMs = 0;
  return {
    // The absolute value, so that a clock that is set back holds nothing up.
    isDue: (): boolean => Math.abs(clock.now() - failedAt) >= waitMs,
    fail(): void {
      failedAt = clock.now();
      waitMs = retryWaitMs(++failures);
    },
    reset(): void {
      failures = 0;
      waitMs = 0;
    },
  };
};
