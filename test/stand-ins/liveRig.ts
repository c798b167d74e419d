import type { ClientMessage } from "@crownline/core/protocol/messages";
import { SECOND_MS } from "@crownline/core/time";
import { type Leg, simulateFlight } from "@crownline/dev/simulator/flight";
import { openLiveLink } from "@crownline/mobile/services/live/liveLink";
import type { Sharing } from "@crownline/mobile/services/live/types";
import { openWebSocket } from "@crownline/mobile/services/live/webSocket";
import type { LiveSocket, OpenSocket } from "@crownline/mobile/types/socket";
import { randomBytes } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { WebSocket } from "ws";
import { createStore } from "zustand/vanilla";
import { until } from "../server/clients";
import { createManualClock } from "./manualClock";
import { openRecorderRig } from "./recorderRig";
import { startStandInServer } from "./server";

// Node 20 has none of its own.
Object.assign(globalThis, { WebSocket });

export const CREW_ONLY: Sharing = { withCrew: true, groupCode: "" };
export const NOBODY: Sharing = { withCrew: false, groupCode: "" };

export const TAKE_OFF: Leg[] = [
  { kind: "stand", seconds: 30 },
  { kind: "fly", seconds: 240, toAltM: 400 },
];
export const DESCEND: Leg = { kind: "fly", seconds: 240, toAltM: 100 };
export const stand = (seconds: number): Leg => ({ kind: "stand", seconds });

/** What a crew link leads to. */
export const roomAt = async (crewUrl: string | null) =>
  (await fetch(String(crewUrl).replace("/f/", "/rooms/"))).json();

/** A stand-in server, and phones with the real recorder and live link. No timer drives them. */
export const openLiveRig = async () => {
  const clock = createManualClock();
  const closers: (() => unknown)[] = [];

  const startServer = async (serverClock: { now(): number } = clock) => {
    const tileUrl = "http://127.0.0.1/{z}/{x}/{y}.png";
    const started = await startStandInServer({ tileUrl, clock: serverClock });
    closers.push(started.close);
    return started;
  };
  const server = await startServer();

  const openPhone = async (lasting: Parameters<typeof openRecorderRig>[0] = {}) => {
    const rig = await openRecorderRig({ clock, ...lasting });
    const online = createStore<boolean>(() => true);
    const sockets: LiveSocket[] = [];
    const sent: ClientMessage[] = [];
    const heard: { type: string }[] = [];
    let isAlive = true;

    const openSocket: OpenSocket = (url, { onOpen, onMessage, onClose }) => {
      const socket = openWebSocket(url, {
        onOpen: () => isAlive && onOpen(),
        onMessage: (text) => isAlive && heard.push(JSON.parse(text)) && onMessage(text),
        onClose: () => isAlive && heard.push({ type: "close" }) && onClose(),
      });
      sockets.push(socket);
      return { ...socket, send: (text) => sent.push(JSON.parse(text)) && socket.send(text) };
    };
    const kill = async () => {
      isAlive = false;
      sockets.forEach((socket) => socket.close());
      // The next start takes over this connection, so no transaction may be left open on it.
      await rig.database.run(async () => undefined);
    };
    closers.unshift(kill);

    const serverUrl = () => rig.settings.getState().serverUrl ?? server.url;
    const live = await openLiveLink({ ...rig, online, openSocket, randomBytes, serverUrl });
    const state = live.state.getState;

    /** Carries on from the latest point. */
    const readingsFor = (...legs: Leg[]) =>
      simulateFlight({
        startAt: rig.clock.now(),
        launch: rig.recorder.recording.getState()?.latest ?? { lat: 51.4, lon: -2.6, altM: 100 },
        winds: [{ fromAltM: 0, towardsDeg: 45, speedMs: 4 }],
        gpsNoiseM: 0,
        legs,
      });

    /** Lets time pass without fixes, slowly enough for the server's limit on messages. */
    const tickUntil = (check: () => unknown) =>
      until(async () => {
        live.tick();
        await sleep(20);
        return (await check()) || rig.clock.advance(SECOND_MS / 2);
      });

    return {
      ...{ ...rig, live, state, online, sockets, sent, heard, kill, readingsFor, tickUntil },
      /** The live link gets no tick meanwhile, so that minutes of flight take no real time. */
      record: (...legs: Leg[]) => rig.feed(readingsFor(...legs)),
      sentPositions: () => sent.filter(({ type }) => type === "pos"),
      untilConnection: (wanted: string) => tickUntil(() => state().connection === wanted),
      untilStatus: (crewUrl: string | null, wanted: string) =>
        tickUntil(async () => (await roomAt(crewUrl)).status === wanted),
      async takeOff(sharing: Sharing) {
        const flightId = await rig.recorder.start({ balloon: null, passengers: 0 });
        await rig.feed(readingsFor(...TAKE_OFF));
        await live.share(sharing);
        return { flightId, crewUrl: state().crewUrl };
      },
    };
  };

  return {
    ...{ clock, server, startServer, openPhone },
    async close() {
      for (const close of closers) await close();
    },
  };
};
