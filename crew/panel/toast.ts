import { SECOND_MS } from "@crownline/core/time";
import { write } from "../dom";

const SHOWN_MS = 8 * SECOND_MS;

let timer = 0;

export const showToast = (text: string): void => {
  write("toast", text);
  clearTimeout(timer);
  timer = window.setTimeout(() => write("toast", ""), SHOWN_MS);
};
