/** The dev clock read `clockAt` at the real time `realAt`, and has run at `speed` since. */
export type ClockPace = { realAt: number; clockAt: number; speed: number };

/** What a phone asks of the shared clock. */
export type ClockWish = { speed: number; notBefore: number };

export const MAX_SPEED = 30;

export const readClock = ({ realAt, clockAt, speed }: ClockPace): number =>
  Math.round(clockAt + (Date.now() - realAt) * speed);
