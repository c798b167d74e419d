import type { WebSocket } from "ws";
import { type ClockPace, type ClockWish, MAX_SPEED, readClock } from "../clockPace";

/** One forward-only clock for servers and phones. It runs as fast as any open phone asks. */
export const createSharedClock = () => {
  let pace: ClockPace = { realAt: Date.now(), clockAt: Date.now(), speed: 1 };
  const speeds = new Map<WebSocket, number>();

  const adjust = (notBefore = 0) => {
    pace = {
      clockAt: Math.max(readClock(pace), notBefore),
      realAt: Date.now(),
      speed: Math.min(MAX_SPEED, Math.max(1, ...speeds.values())),
    };
    for (const phone of speeds.keys()) phone.send(JSON.stringify(pace));
  };

  return {
    now: () => readClock(pace),
    connect(phone: WebSocket) {
      phone.on("message", (data) => {
        const wish: ClockWish = JSON.parse(String(data));
        speeds.set(phone, wish.speed);
        adjust(wish.notBefore);
      });
      phone.on("close", () => {
        speeds.delete(phone);
        adjust();
      });
    },
  };
};
