import { pilotIdOf, roomIdOf } from "@crownline/core/protocol/keys";
import {
  serverMessageSchema,
  type ServerMessage,
  type ServerMessageOf,
} from "@crownline/core/protocol/messages";
import { toIso } from "@crownline/core/time";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { WebSocket } from "ws";

const PATIENCE_MS = 30_000;

/** Resolves to the first truthy result. */
export const until = async <Result>(check: () => Result | Promise<Result>) => {
  const deadline = performance.now() + PATIENCE_MS;
  while (performance.now() < deadline) {
    const result = await check();
    if (result) return result;
    await sleep(5);
  }
  throw new Error(`Never came true: ${check}`);
};

export const newFlightKeys = (writeKey = randomBytes(16).toString("hex")) => {
  const roomId = roomIdOf(writeKey);
  return { writeKey, roomId, pilotId: pilotIdOf(roomId) };
};

/** A socket that keeps all it is sent, each message checked against the protocol. */
export const connectClient = async (serverUrl: string) => {
  const socket = new WebSocket(`${serverUrl}/live`);
  const texts: string[] = [];
  const messages: ServerMessage[] = [];
  const taken = new Set<ServerMessage>();
  socket.on("error", () => undefined);
  socket.on("message", (bytes) => {
    texts.push(String(bytes));
    messages.push(serverMessageSchema.parse(JSON.parse(String(bytes))));
  });
  const closed = new Promise<number>((resolve) => socket.on("close", resolve));
  await once(socket, "open");

  const all = <Type extends ServerMessage["type"]>(...types: Type[]) =>
    messages.filter((message): message is ServerMessageOf<Type> =>
      types.some((type) => type === message.type),
    );
  return {
    socket,
    texts,
    closed,
    all,
    send: (message: unknown) => socket.send(JSON.stringify(message)),
    /** The first message of these types that `next` has not yet given. */
    async next<Type extends ServerMessage["type"]>(...types: Type[]) {
      const message = await until(() => all(...types).find((one) => !taken.has(one)));
      taken.add(message);
      return message;
    },
  };
};

export const connectCrew = async (serverUrl: string, roomId: string) => {
  const client = await connectClient(serverUrl);
  client.send({ type: "join", roomId });
  await client.next("joined");
  return client;
};

type Sharing = { groupCode?: string; bandHeightM?: number; withCrew?: boolean };

export const connectPilot = async (
  serverUrl: string,
  { writeKey: knownKey, ...sharing }: Sharing & { writeKey?: string } = {},
) => {
  const client = await connectClient(serverUrl);
  const { writeKey, roomId, pilotId } = newFlightKeys(knownKey);
  const join = (changed: Sharing) => {
    client.send({ type: "join", roomId, writeKey, ...changed });
    return client.next("joined");
  };
  const position = (t: number, fields = {}) => ({
    ...{ type: "pos", roomId, pilotId, name: "Morning Star" },
    ...{ t: toIso(t), lat: 51.45, lon: -2.6, altM: 420, ...fields },
  });
  /** Sends, and resolves to the acknowledgement or the refusal. */
  const ask = (message: unknown) => {
    client.send(message);
    return client.next("ack", "error");
  };
  await join(sharing);
  return {
    ...client,
    ...{ writeKey, roomId, pilotId, join, position, ask },
    report: (t: number, fields = {}) => ask(position(t, fields)),
    declare: (t: number, status: string, fields = {}) =>
      ask({ type: "status", t: toIso(t), status, ...fields }),
  };
};

export const fetchRoom = async (serverUrl: string, roomId: string, query = "") =>
  (await fetch(`${serverUrl}/rooms/${roomId}${query}`)).json();

export const deleteRoom = (serverUrl: string, roomId: string, key: string) =>
  fetch(`${serverUrl}/rooms/${roomId}`, {
    method: "DELETE",
    headers: { authorization: `Bearer ${key}` },
  });
