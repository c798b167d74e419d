/**
 * Long work awaits this between steps, with the fraction that is done. That lets the screen draw,
 * and a rejection cancels the work.
 */
export type Progress = (done: number) => Promise<void>;

export class Cancelled extends Error {}

/** The progress of one part of the work, which runs from `from` to `to` of the whole. */
export const stretch =
  (whole: Progress, from: number, to: number): Progress =>
  (done) =>
    whole(from + done * (to - from));
