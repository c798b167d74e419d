import { configReplySchema } from "@crownline/core/protocol/replies";
import { SECOND_MS } from "@crownline/core/time";
import ky from "ky";

/** Reads an address as it is typed or pasted, a whole crew link included. Null if it is none. */
export const readServerAddress = (typed: string): string | null => {
  const text = typed.trim();
  const address = text.includes("://") ? text : `https://${text}`;
  if (/\s/.test(text) || !URL.canParse(address)) return null;
  const { protocol, origin, pathname, username } = new URL(address);
  if (!/^https?:$/.test(protocol) || username) return null;
  return origin + pathname.replace(/(\/f\/\w+)?\/*$/, "");
};

export const isCrownlineServer = (serverUrl: string): Promise<boolean> =>
  ky(`${serverUrl}/config`, { retry: 0, timeout: 6 * SECOND_MS })
    .json()
    .then(
      (reply) => configReplySchema.safeParse(reply).success,
      () => false,
    );
