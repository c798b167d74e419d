import { GONE_AFTER_MS, SEND_INTERVAL_MS } from "@crownline/core/protocol/limits";
import { MINUTE_MS, SECOND_MS } from "@crownline/core/time";
import type { Clock } from "../clock";
import type { Peer } from "../live/peer";
import type { Log } from "../logging";
import type { PointWrite, RoomStore, StatusWrite } from "../rooms/store";
import { southToNorth } from "./nearest";
import { addPoint, createPilot, setStatus, type Pilot } from "./pilot";
import { createView, type View } from "./view";

const TICK_MS = 100;
const MEMBERS_A_TICK = 20;
/** A pilot who has had no signal for long keeps their status, though nobody sees them. */
const FORGET_AFTER_MS = 180 * MINUTE_MS;

type Member = { roomId: string; peer: Peer; view: View; dueAt: number };
type Group = {
  pilots: Map<string, Pilot>;
  members: Set<Member>;
  /** When to read the group from the store, or null once that is done. */
  loadAt: number | null;
};

/** Every second up to 200 pilots, then in fewer, fuller messages. */
const intervalFor = ({ members }: Group): number =>
  Math.min(Math.max(SECOND_MS, (members.size / MEMBERS_A_TICK) * TICK_MS), SEND_INTERVAL_MS);

type Needs = { store: Pick<RoomStore, "readGroup">; clock: Clock; log: Log };

/** The groups that have a pilot on this instance, and the sending of `others` to them. */
export const openGroups = ({ store, clock, log }: Needs) => {
  const groups = new Map<string, Group>();

  const pilotIn = ({ pilots }: Group, roomId: string): Pilot => {
    const pilot = pilots.get(roomId) ?? createPilot(roomId);
    pilots.set(roomId, pilot);
    return pilot;
  };

  const apply = (write: PointWrite | StatusWrite): void => {
    const group = write.groupId && groups.get(write.groupId);
    if (!group) return;
    if (write.kind === "pos") addPoint(pilotIn(group, write.roomId), write);
    else setStatus(pilotIn(group, write.roomId), write);
  };

  const load = async (groupId: string, group: Group) => {
    group.loadAt = Infinity;
    try {
      (await store.readGroup(groupId, clock.now() - GONE_AFTER_MS)).forEach(apply);
      if (group.loadAt === Infinity) group.loadAt = null;
    } catch (err) {
      log.warn({ err }, "A group could not be read");
      group.loadAt = performance.now() + SEND_INTERVAL_MS;
    }
  };

  const sendWhatIsDue = (group: Group) => {
    const interval = intervalFor(group);
    // Spreads a crowd that joined together over the interval, so that crews never wait for it.
    const quota = Math.max(MEMBERS_A_TICK, Math.ceil((group.members.size * TICK_MS) / interval));
    const now = performance.now();
    const due = [...group.members].filter(({ dueAt }) => dueAt <= now).slice(0, quota);
    if (due.length === 0) return;

    for (const { roomId } of due) pilotIn(group, roomId);
    const sorted = southToNorth(group.pilots.values());
    for (const member of due) {
      const message = member.view(pilotIn(group, member.roomId), sorted, clock.now());
      if (message) member.peer.send(message);
      member.dueAt = performance.now() + interval;
      // To the back of the queue, so that nobody is passed over for good.
      if (group.members.delete(member)) group.members.add(member);
    }
  };

  const sending = setInterval(() => {
    for (const [groupId, group] of groups) {
      if (group.loadAt === null) sendWhatIsDue(group);
      else if (group.loadAt <= performance.now()) void load(groupId, group);
    }
  }, TICK_MS);

  const forgetting = setInterval(() => {
    for (const { pilots } of groups.values()) {
      for (const [roomId, { newestT, statusT }] of pilots) {
        if (Math.max(newestT, statusT) < clock.now() - FORGET_AFTER_MS) pilots.delete(roomId);
      }
    }
  }, MINUTE_MS);

  return {
    apply,
    /** Returns the function that leaves. */
    join(groupId: string, roomId: string, peer: Peer): () => void {
      const group = groups.get(groupId) ?? { pilots: new Map(), members: new Set(), loadAt: 0 };
      groups.set(groupId, group);
      const member = { roomId, peer, view: createView(), dueAt: 0 };
      group.members.add(member);
      return () => {
        if (group.members.delete(member) && group.members.size === 0) groups.delete(groupId);
      };
    },
    forget(roomId: string): void {
      for (const { pilots } of groups.values()) pilots.delete(roomId);
    },
    reload(): void {
      for (const group of groups.values()) group.loadAt = 0;
    },
    close(): void {
      clearInterval(sending);
      clearInterval(forgetting);
    },
  };
};
