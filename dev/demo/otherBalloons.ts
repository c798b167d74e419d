import { moveBy } from "@crownline/core/flight/geo";
import { pilotIdOf, roomIdOf } from "@crownline/core/protocol/keys";
import { SEND_INTERVAL_MS } from "@crownline/core/protocol/limits";
import { MINUTE_MS, toIso } from "@crownline/core/time";
import { clock } from "../phone/clock";
import { conditions } from "../phone/conditions";
import { journey, launchPlace } from "../phone/sensors";
import { simulateFlight } from "../simulator/flight";
import { DEMO_GROUP_CODE, MORNING_FLIGHT } from "./morningFlight";

const BALLOONS = [
  {
    name: "Blue Two",
    offset: { eastM: -900, northM: -100 },
    heightsM: [330, 360, 120, 260, 430, 200, 60],
  },
  {
    name: "Harlequin",
    offset: { eastM: 650, northM: -700 },
    heightsM: [140, 520, 380, 150, 90, 300, 60],
  },
];
const HEAD_START_MS = 4 * MINUTE_MS;
// Stays within the server's ten messages a second.
const PULSE_MS = 150;

const fly = (
  { name, offset, heightsM }: (typeof BALLOONS)[number],
  serverUrl: string,
  startedAt: number,
) => {
  const field = launchPlace();
  const track = simulateFlight({
    startAt: startedAt - HEAD_START_MS,
    launch: { ...moveBy(field, offset), altM: field.altM },
    winds: MORNING_FLIGHT.winds.map((wind) => ({
      ...wind,
      fromAltM: wind.fromAltM + field.altM - MORNING_FLIGHT.launch.altM,
    })),
    legs: heightsM.map((heightM) => ({ kind: "fly", seconds: 330, toAltM: field.altM + heightM })),
    seed: offset.eastM,
  });
  // The same balloon after a reload, and a new one on the next flight.
  const writeKey = roomIdOf(`${name} ${startedAt}`);
  const roomId = roomIdOf(writeKey);
  const socket = new WebSocket(`${serverUrl.replace("http", "ws")}/live`);
  const send = (message: object) => socket.send(JSON.stringify(message));
  let sentUntil = clock.now() - HEAD_START_MS;

  socket.onopen = () => {
    send({ type: "join", roomId, writeKey, groupCode: DEMO_GROUP_CODE });
    send({ type: "status", status: "flying", t: toIso(sentUntil) });
  };
  const pulse = setInterval(() => {
    if (socket.readyState !== WebSocket.OPEN || clock.now() - sentUntil < SEND_INTERVAL_MS) return;
    sentUntil = Math.min(clock.now(), sentUntil + 3 * SEND_INTERVAL_MS);
    const point = track.find(({ t }) => t >= sentUntil);
    if (!point) return;
    const { t, lat, lon, altM } = point;
    send({ type: "pos", roomId, pilotId: pilotIdOf(roomId), name, t: toIso(t), lat, lon, altM });
  }, PULSE_MS);

  return () => {
    clearInterval(pulse);
    socket.close();
  };
};

/** Two more balloons fly in the demo group, through the real socket, while the phone is tracking. */
export const runOtherBalloons = (serverUrl: () => string): void => {
  let landAll: (() => void)[] = [];
  const update = () => {
    const { startedAt } = journey.getState();
    if (startedAt === null || !conditions.getState().otherBalloons) {
      for (const land of landAll.splice(0)) land();
    } else if (landAll.length === 0) {
      landAll = BALLOONS.map((balloon) => fly(balloon, serverUrl(), startedAt));
    }
  };
  journey.subscribe(update);
  conditions.subscribe(update);
  update();
};
