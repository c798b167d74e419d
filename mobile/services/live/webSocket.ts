import type { OpenSocket } from "../../types/socket";

export const openWebSocket: OpenSocket = (url, { onOpen, onMessage, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = ({ data }) => onMessage(String(data));
  socket.onclose = onClose;
  // A close follows every error.
  socket.onerror = () => undefined;
  return { send: (text) => socket.send(text), close: () => socket.close() };
};
