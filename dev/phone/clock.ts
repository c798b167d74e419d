import { type ClockPace, type ClockWish, readClock } from "../clockPace";
import { HUB_URL } from "./hubUrl";

const LATEST_KEY = "crownline.dev.clock";

// Remembered, so that a restarted hub does not turn back the time of a flight in progress.
let latest = Number(localStorage.getItem(LATEST_KEY));
let pace: ClockPace = { realAt: 0, clockAt: 0, speed: 1 };
let wishedSpeed = 1;

const socket = new WebSocket(`${HUB_URL.replace("http", "ws")}/dev/clock`);
const sendWish = (notBefore = 0) =>
  socket.send(JSON.stringify({ speed: wishedSpeed, notBefore } satisfies ClockWish));

export const clock = {
  now: () => (latest = Math.max(latest, readClock(pace))),
  ready: new Promise<void>((resolve) => {
    socket.onopen = () => sendWish(latest);
    socket.onmessage = ({ data }) => {
      pace = JSON.parse(data);
      resolve();
    };
  }),
  wishSpeed(speed: number) {
    if (speed === wishedSpeed) return;
    wishedSpeed = speed;
    sendWish();
  },
};

addEventListener("pagehide", () => localStorage.setItem(LATEST_KEY, String(latest)));
