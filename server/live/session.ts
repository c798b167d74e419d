import { isGroupCode, normaliseGroupCode } from "@crownline/core/protocol/groupCode";
import { pilotIdOf, roomIdOf } from "@crownline/core/protocol/keys";
import { MAX_FUTURE_MS, MAX_MESSAGES_PER_SECOND } from "@crownline/core/protocol/limits";
import type { ClientMessageOf } from "@crownline/core/protocol/messages";
import type { ErrorReply } from "@crownline/core/protocol/replies";
import { toIso } from "@crownline/core/time";
import { hash } from "node:crypto";
import type { Clock } from "../clock";
import { refusal } from "../refusals";
import type { Audience, PointWrite, RoomWrite, StatusWrite } from "../rooms/store";
import { createAllowance } from "./allowance";
import type { Hub } from "./hub";
import { encode, type Peer } from "./peer";
import { readMessage } from "./readMessage";

/** A socket that keeps earning refusals, faster than it may send at all, is closed after these. */
const REFUSAL_BURST = 200;
/** Each room costs a row for weeks and a place in its group for hours. A phone needs one a socket. */
const NEW_ROOMS = { perSecond: 1 / 600, burst: 4 };

type Report = ClientMessageOf<"pos" | "status">;
type Role = { audience: Audience; pilotId: string } | "crew" | null;

const groupIdOf = (code: string): string | null =>
  code === "" ? null : hash("sha256", normaliseGroupCode(code)).slice(0, 32);

/** PostgreSQL refuses a NUL and half a surrogate pair, and with them the whole batch. */
const storable = (name: string): string => name.replace(/[\p{Cc}\p{Cs}]/gu, "");

const toWrite = (report: Report, audience: Audience): PointWrite | StatusWrite => {
  const { roomId, forCrew, groupId } = audience;
  const t = Date.parse(report.t);
  if (report.type === "status") {
    const statusAt = Math.min(t, Date.parse(report.statusAt ?? report.t));
    return { kind: "status", roomId, forCrew, groupId, t, status: report.status, statusAt };
  }
  const { lat, lon, altM, vSpeedMs = null } = report;
  const name = storable(report.name);
  return { kind: "pos", roomId, forCrew, groupId, t, lat, lon, altM, vSpeedMs, name };
};

/** One socket's conversation: who it has proved to be, and what it may therefore do. */
export const openSession = (peer: Peer, { hub, clock }: { hub: Hub; clock: Clock }) => {
  const maySend = createAllowance(MAX_MESSAGES_PER_SECOND);
  const mayBeRefused = createAllowance(MAX_MESSAGES_PER_SECOND, REFUSAL_BURST);
  const mayOpenRoom = createAllowance(NEW_ROOMS.perSecond, NEW_ROOMS.burst);
  let openedRoomId: string | null = null;
  let role: Role = null;
  let leaveRoom: (() => void) | null = null;

  const leave = () => {
    leaveRoom?.();
    leaveRoom = null;
    role = null;
  };

  const refuse = (message: ReturnType<typeof readMessage>, reason: ErrorReply) => {
    const about = "t" in message ? { of: message.type, t: message.t } : {};
    peer.send(encode({ type: "error", ...reason, ...about }));
    const isJoin = message.type === "unreadable" ? message.isJoin : message.type === "join";
    if (isJoin || !mayBeRefused()) {
      leave();
      peer.close();
    }
  };

  const commit = async (message: Report | ClientMessageOf<"join">, write: RoomWrite) => {
    const outcome = await hub.commit(write);
    if (outcome === "stored" || outcome === "outdated") return true;
    refuse(message, refusal(outcome));
    return false;
  };

  const answer = (type: "joined" | "pong") =>
    peer.send(encode({ type, serverTime: toIso(clock.now()) }));

  const join = async (message: ClientMessageOf<"join">) => {
    const { roomId, writeKey, groupCode = "", withCrew = true } = message;
    leave();
    if (writeKey === undefined) {
      role = "crew";
      answer("joined");
      leaveRoom = hub.addViewer(roomId, peer);
      return;
    }
    if (roomIdOf(writeKey) !== roomId) return refuse(message, refusal("bad_key"));
    if (groupCode && !isGroupCode(groupCode)) return refuse(message, refusal("bad_group_code"));
    if (roomId !== openedRoomId && !mayOpenRoom()) {
      return refuse(message, refusal("too_fast", "Open a new socket for a new flight."));
    }
    openedRoomId = roomId;

    // The role is taken before the commit, so that a position can follow its join without waiting.
    const audience = { roomId, forCrew: withCrew, groupId: groupIdOf(groupCode) };
    const pilot = (role = { audience, pilotId: pilotIdOf(roomId) });
    const bandHeightM = withCrew ? (message.bandHeightM ?? null) : null;
    if (!(await commit(message, { kind: "join", roomId, bandHeightM }))) return;
    answer("joined");
    if (role === pilot) leaveRoom = hub.addPilot(audience, peer);
  };

  const publish = async (report: Report) => {
    if (role === null) return refuse(report, refusal("not_joined"));
    if (role === "crew") return refuse(report, refusal("read_only"));
    const { audience, pilotId } = role;
    const isOwn =
      report.type === "status" || (report.roomId === audience.roomId && report.pilotId === pilotId);
    if (!isOwn) return refuse(report, refusal("wrong_room"));
    const write = toWrite(report, audience);
    if (write.t > clock.now() + MAX_FUTURE_MS) return refuse(report, refusal("future_time"));
    if (await commit(report, write)) {
      peer.send(encode({ type: "ack", of: report.type, t: report.t }));
    }
  };

  return {
    receive(bytes: Buffer): void {
      const message = readMessage(bytes);
      if (!maySend()) refuse(message, refusal("too_fast"));
      else if (message.type === "unreadable") refuse(message, message.reason);
      else if (message.type === "ping") answer("pong");
      else if (message.type === "join") void join(message);
      else void publish(message);
    },
    hasJoined: (): boolean => role !== null,
    leave,
  };
};
