import type { ClientMessage, ServerMessage } from "@crownline/core/protocol/messages";
import { retryWaitMs, socketUrlOf } from "@crownline/core/protocol/reconnecting";
import type { ErrorReply, RoomReply } from "@crownline/core/protocol/replies";
import { SECOND_MS, toIso } from "@crownline/core/time";
import { applyMessage, applyReply, emptyRoom, type Room } from "./room";

/** A dead socket stays open, so a quiet one is asked for a sign of life. */
const ASK_AFTER_MS = 8 * SECOND_MS;
const ANSWER_WITHIN_MS = 15 * SECOND_MS;
const CATCH_UP_WITHIN_MS = 60 * SECOND_MS;

export type Watch = {
  room: Room;
  /** The viewer's own connection. */
  link: "connecting" | "online" | "offline";
  /** The server's time. The viewer's clock only counts the seconds since the server last gave it. */
  now(): number;
};

/** Follows a room over the socket, and fetches what it has missed each time that it joins. */
export const watchRoom = (roomId: string, onChange: () => void): Watch => {
  const room = emptyRoom();
  let serverAheadMs = 0;
  const watch: Watch = { room, link: "connecting", now: () => Date.now() + serverAheadMs };
  let failures = 0;
  let attempt = new AbortController();
  let timer = 0;

  const after = (ms: number, act: () => void) => {
    clearTimeout(timer);
    timer = window.setTimeout(act, ms);
  };

  const fail = () => {
    attempt.abort();
    // One dropped socket is usually back within the second, and not worth a warning.
    if (failures > 0 || !navigator.onLine) watch.link = "offline";
    after(retryWaitMs(failures++), connect);
    onChange();
  };

  const giveUp = () => {
    watch.link = "offline";
    fail();
  };

  const take = (messages: ServerMessage[]) => {
    messages.forEach((message) => applyMessage(room, message));
    failures = 0;
    watch.link = "online";
    if (room.status === "removed") {
      attempt.abort();
      clearTimeout(timer);
    }
    onChange();
  };

  const connect = () => {
    if (room.status === "removed") return;
    attempt.abort();
    const { signal } = (attempt = new AbortController());
    const socket = new WebSocket(socketUrlOf(location.origin));
    const send = (message: ClientMessage) => socket.send(JSON.stringify(message));
    /** What comes during a catch-up waits, so that the newest point never has a hole behind it. */
    let held: ServerMessage[] | null = null;

    const catchUp = async () => {
      const waiting: ServerMessage[] = (held = []);
      const limit = setTimeout(() => signal.aborted || giveUp(), CATCH_UP_WITHIN_MS);
      const newest = room.points.at(-1);
      const query = newest ? `?after=${toIso(newest.t)}` : "";
      const response = await fetch(`/rooms/${roomId}${query}`, { signal });
      const reply = (await response.json()) as RoomReply | ErrorReply;
      clearTimeout(limit);
      if ("points" in reply) applyReply(room, reply);
      else if (response.status !== 404) throw new Error(reply.message);
      held = null;
      take("code" in reply && reply.code === "room_removed" ? [{ type: "removed" }] : []);
      waiting.forEach(hear);
    };

    const hear = (message: ServerMessage) => {
      // A room's status and band height can be fetched only once it has a point.
      const isFirstPoint = message.type === "pos" && room.points.length === 0;
      if (signal.aborted) return;
      if (held) held.push(message);
      else if (message.type === "joined" || isFirstPoint) {
        catchUp().catch(() => signal.aborted || fail());
      } else take([message]);
    };

    const onMessage = ({ data }: MessageEvent<string>) => {
      const message = JSON.parse(data) as ServerMessage;
      if ("serverTime" in message) serverAheadMs = Date.parse(message.serverTime) - Date.now();
      after(ASK_AFTER_MS, () => {
        send({ type: "ping" });
        after(ANSWER_WITHIN_MS, giveUp);
      });
      hear(message);
    };

    socket.addEventListener("open", () => send({ type: "join", roomId }), { signal });
    socket.addEventListener("message", onMessage, { signal });
    socket.addEventListener("close", fail, { signal });
    signal.addEventListener("abort", () => socket.close());
    after(ANSWER_WITHIN_MS, giveUp);
  };

  // A phone that has slept or changed networks holds a socket that only looks open.
  addEventListener("online", connect);
  addEventListener("offline", () => room.status === "removed" || fail());
  document.addEventListener("visibilitychange", () => document.hidden || connect());
  connect();
  return watch;
};
