import { isWholeImage } from "@crownline/core/map/tileImage";
import { SECOND_MS } from "@crownline/core/time";
import type { TileSource } from "./ports";

export type TileReply =
  | { kind: "image"; bytes: Uint8Array<ArrayBuffer> }
  /** `waitMs` is 0 when the server names no time. */
  | { kind: "slowDown"; waitMs: number }
  | { kind: "noAnswer" | "absent" | "refused" | "faulty" };

const TIMEOUT_MS = 30 * SECOND_MS;

/** Retry-After holds seconds, or a date on the server's clock. */
const waitAskedFor = (headers: Headers): number => {
  const after = headers.get("retry-after") ?? "";
  return (
    Number(after) * SECOND_MS || Date.parse(after) - Date.parse(headers.get("date") ?? "") || 0
  );
};

const judge = async (response: Response): Promise<TileReply> => {
  const { status, headers } = response;
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (status === 429 || status === 503) return { kind: "slowDown", waitMs: waitAskedFor(headers) };
  if (status === 204 || status === 404) return { kind: "absent" };
  if (status >= 400 && status < 500) return { kind: "refused" };
  return status === 200 && isWholeImage(bytes) ? { kind: "image", bytes } : { kind: "faulty" };
};

/** The time limit covers the body too, which is where a fading signal stalls. */
export const requestTile = async (
  source: TileSource,
  url: string,
  signal: AbortSignal,
): Promise<TileReply> => {
  const request = new AbortController();
  const abort = () => request.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal.addEventListener("abort", abort);
  try {
    return await judge(await source(url, request.signal));
  } catch {
    return { kind: "noAnswer" };
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", abort);
  }
};
