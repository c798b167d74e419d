/** Dates points and ages them. Rate limits and timers use real time instead. */
export type Clock = { now(): number };
