import { SECOND_MS } from "../time";

const LONGEST_WAIT_MS = 20 * SECOND_MS;

/** Doubles with each failure. The spread keeps a festival's phones from all returning at once. */
export const retryWaitMs = (failures: number): number =>
  Math.min(LONGEST_WAIT_MS, SECOND_MS * 2 ** failures) * (0.5 + Math.random() / 2);

export const socketUrlOf = (serverUrl: string): string =>
  `${serverUrl.replace(/^http/, "ws")}/live`;
