import { pilotIdOf, roomIdOf } from "@crownline/core/protocol/keys";
import { SEND_INTERVAL_MS } from "@crownline/core/protocol/limits";
import type { ServerMessageOf } from "@crownline/core/protocol/messages";
import { SECOND_MS, toIso } from "@crownline/core/time";
import type { Clock } from "../../types/system";
import type { Conversation, Line } from "./connection";
import type { Report } from "./reports";

/** Without fixes there is nothing to acknowledge, so the status is repeated to test the line. */
const REPEAT_STATUS_MS = 30 * SECOND_MS;
/** A stalled line delivers them all at once, and the server takes only 10 messages a second. */
const MAX_POINTS_UNDER_WAY = 6;
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

type Needs = {
  clock: Clock;
  writeKey: string;
  /** What the server should know now. */
  report(): (Report & { name: string; bandHeightM: number }) | null;
  /** Makes a time later than that of every status before it, since the latest stands. */
  stamp(t: number): number;
  /** The server has all of the current report. */
  onDelivered(): void;
  onOthers(others: ServerMessageOf<"others">, serverAheadMs: number): void;
  onWatchers(count: number): void;
  onRemoved(): void;
};

/** The server read its clock between question and answer, so a slow line is not taken for an error. */
const clockErrorMs = (serverTime: number, askedAt: number, answeredAt: number): number => {
  const error = serverTime - Math.min(answeredAt, Math.max(askedAt, serverTime));
  return Math.abs(error) > CLOCK_TOLERANCE_MS ? error : 0;
};

/** A pilot's side of one socket: it sends whatever of the report the server has not been told. */
export const startPublishing = (line: Line, needs: Needs): Conversation => {
  const { clock, writeKey } = needs;
  const roomId = roomIdOf(writeKey);
  const pilotId = pilotIdOf(roomId);
  /** The time in the newest unanswered message of each kind. */
  const unanswered = new Map<"join" | "pos" | "status", string>();
  let told: { audience?: string; pointAt?: number; status?: string } = {};
  let spokeAt = clock.now();
  let pointDueAt = -Infinity;
  let pointsUnderWay = 0;
  let serverAheadMs = 0;

  const onServerClock = (t: number) => toIso(t + serverAheadMs);

  const settle = ({ of, t }: ServerMessageOf<"ack" | "error">) => {
    if (of && unanswered.get(of) === t) unanswered.delete(of);
    if (of === "pos") pointsUnderWay--;
    line.confirm();
  };

  const speak = () => {
    const report = needs.report();
    if (!report || unanswered.has("join")) return;
    const { withCrew, groupCode, bandHeightM, name, point, status, statusAt, isLast } = report;
    const now = clock.now();

    const audience = `${withCrew} ${groupCode} ${bandHeightM}`;
    const clockWasSetBack = now < spokeAt - CLOCK_TOLERANCE_MS;
    if (told.audience !== audience || clockWasSetBack) {
      told = { audience };
      spokeAt = now;
      pointDueAt = -Infinity;
      unanswered.set("join", toIso(now));
      return line.send({ type: "join", roomId, writeKey, withCrew, groupCode, bandHeightM });
    }

    const isPointDue = now >= pointDueAt && pointsUnderWay < MAX_POINTS_UNDER_WAY;
    if (point && point.t !== told.pointAt && (isLast || isPointDue)) {
      const t = onServerClock(point.t);
      told.pointAt = point.t;
      spokeAt = now;
      // Ticks come unevenly, so a late one does not put off the next point.
      pointDueAt = (now - pointDueAt < SEND_INTERVAL_MS ? pointDueAt : now) + SEND_INTERVAL_MS;
      pointsUnderWay++;
      unanswered.set("pos", t);
      line.send({ type: "pos", roomId, pilotId, name, ...point, t });
    }

    const standing = `${status} ${statusAt}`;
    if (told.status !== standing || (unanswered.size === 0 && now - spokeAt >= REPEAT_STATUS_MS)) {
      const t = toIso(needs.stamp(now + serverAheadMs));
      told.status = standing;
      spokeAt = now;
      unanswered.set("status", t);
      line.send({ type: "status", t, status, statusAt: onServerClock(statusAt) });
    }

    if (unanswered.size === 0) needs.onDelivered();
  };

  return {
    speak,
    awaitsAnswer: () => unanswered.size > 0,
    hear(message) {
      switch (message.type) {
        case "joined":
          unanswered.delete("join");
          serverAheadMs = clockErrorMs(Date.parse(message.serverTime), spokeAt, clock.now());
          return needs.onWatchers(0);
        case "ack":
          return settle(message);
        case "watchers":
          return needs.onWatchers(message.count);
        case "others":
          // Until a new join is answered, these are from the group that has been left.
          if (!unanswered.has("join")) needs.onOthers(message, serverAheadMs);
          return;
        case "error":
          if (message.code === "room_full") return settle(message);
          if (message.code === "room_removed") needs.onRemoved();
          return line.fail();
      }
    },
  };
};
