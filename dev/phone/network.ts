import { openWebSocket } from "@crownline/mobile/services/live/webSocket";
import type { OpenSocket } from "@crownline/mobile/types/socket";
import { online } from "./conditions";

/** Without signal a socket goes silent for good and stays open, as it does on a phone. */
export const openSocketWithSignal: OpenSocket = (url, events) => {
  let alive = online.getState();
  const unsubscribe = online.subscribe(() => (alive = false));
  const socket = openWebSocket(url, {
    onOpen: () => alive && events.onOpen(),
    onMessage: (text) => alive && events.onMessage(text),
    onClose: () => {
      unsubscribe();
      events.onClose();
    },
  });
  return { send: (text) => alive && socket.send(text), close: () => socket.close() };
};

/** Lets the signal switch cut every request to the servers too. */
export const tieFetchToSignal = (): void => {
  const realFetch = fetch;
  globalThis.fetch = (input, init) => {
    const { origin, protocol } = new URL(
      input instanceof Request ? input.url : input,
      location.href,
    );
    const leavesPhone = protocol.startsWith("http") && origin !== location.origin;
    return leavesPhone && !online.getState()
      ? Promise.reject(new TypeError("Network request failed"))
      : realFetch(input, init);
  };
};
