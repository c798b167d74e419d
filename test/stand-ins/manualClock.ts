export type ManualClock = { now(): number; set(t: number): void; advance(ms: number): void };

export const createManualClock = (start = Date.parse("2026-06-14T04:30:00Z")): ManualClock => {
  let now = start;
  return {
    now: () => now,
    set: (t) => void (now = t),
    advance: (ms) => void (now += ms),
  };
};
